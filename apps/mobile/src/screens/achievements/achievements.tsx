import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Page } from '@/components/page';
import { Grid } from '@/components/ui/grid';
import { Text } from '@/components/ui/text';
import { useColumnCount } from '@/components/use-column-count';
import { useTranslation } from '@/i18n/use-translation';
import { ACHIEVEMENT_IDS, getGoalProgress } from '@/rules/achievements';
import { getAchievementDate } from '@/rules/records';
import { useAppSelector } from '@/state/hooks';

import { useToday } from '../use-today';
import { AchievementCard } from './achievement-card';

function getMinRowOffset(rowIndex: number): number {
  return 52 + 180 * rowIndex;
}

export function Achievements(): ReactNode {
  const { t } = useTranslation();
  const records = useAppSelector((state) => state.records);
  const today = useToday();
  const columnCount = useColumnCount([3, 2]);
  return (
    <Page inTabs>
      <View style={layout.spread}>
        <Text role="heading" variant="title">
          {t('tabs.achievements')}
        </Text>
        <Text variant="caption" color="muted">
          {t('achievements.earnedOf', {
            earned: Object.keys(records.achievements).length,
            total: ACHIEVEMENT_IDS.length,
          })}
        </Text>
      </View>
      <Grid columnCount={columnCount} getMinRowOffset={getMinRowOffset}>
        {ACHIEVEMENT_IDS.map((id) => (
          <AchievementCard
            key={id}
            id={id}
            earnedOn={getAchievementDate(records, id)}
            current={getGoalProgress(id, { ...records, today })}
          />
        ))}
      </Grid>
    </Page>
  );
}
