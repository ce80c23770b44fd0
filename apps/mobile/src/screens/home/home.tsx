import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Page } from '@/components/page';
import { Grid } from '@/components/ui/grid';
import { Text } from '@/components/ui/text';
import { useColumnCount } from '@/components/use-column-count';
import { CATEGORY_IDS } from '@/rules/categories';
import { highestUnlocked, playedIn } from '@/rules/levels';
import { countCategoryStars } from '@/rules/stars';
import { selectIsPremium } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { selectLevels } from '@/state/records';

import { CircuitCard } from '../circuit/circuit-card';
import { useToday } from '../use-today';
import { CategoryTile } from './category-tile';
import { ContinueCard } from './continue-card';
import { StreakChip } from './streak-chip';
import { TodayCard } from './today-card';

function getMinRowOffset(rowIndex: number): number {
  return 400 + 150 * rowIndex;
}

function CategoryGrid(): ReactNode {
  const levels = useAppSelector(selectLevels);
  const isPremium = useAppSelector(selectIsPremium);
  const columnCount = useColumnCount([4, 2]);
  return (
    <Grid columnCount={columnCount} getMinRowOffset={getMinRowOffset}>
      {CATEGORY_IDS.map((categoryId) => (
        <CategoryTile
          key={categoryId}
          categoryId={categoryId}
          highestLevel={highestUnlocked(levels, categoryId)}
          starCount={countCategoryStars(levels, categoryId)}
          isUntried={playedIn(levels, categoryId).length === 0}
          isPremium={isPremium}
        />
      ))}
    </Grid>
  );
}

export function Home(): ReactNode {
  const today = useToday();
  return (
    <Page inTabs>
      <View style={layout.spread}>
        <Text role="heading" variant="title">
          Eightwits
        </Text>
        <StreakChip today={today} />
      </View>
      <TodayCard today={today} />
      <ContinueCard />
      <CircuitCard today={today} />
      <CategoryGrid />
    </Page>
  );
}
