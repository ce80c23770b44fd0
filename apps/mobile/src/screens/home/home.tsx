import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Page } from '@/components/page';
import { Text } from '@/components/ui/text';
import { CATEGORY_IDS } from '@/rules/categories';

import { CircuitCard } from '../circuit/circuit-card';
import { CategoryTile } from './category-tile';
import { ContinueCard } from './continue-card';
import { StreakChip } from './streak-chip';
import { TodayCard } from './today-card';

export function Home(): ReactNode {
  return (
    <Page inTabs>
      <View style={layout.spread}>
        <Text role="heading" variant="title">
          Eightwits
        </Text>
        <StreakChip />
      </View>
      <TodayCard />
      <ContinueCard />
      <CircuitCard />
      <View style={layout.wrap}>
        {CATEGORY_IDS.map((categoryId) => (
          <CategoryTile key={categoryId} categoryId={categoryId} />
        ))}
      </View>
    </Page>
  );
}
