import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useLocale } from '@/i18n/use-locale';
import { useAppSelector } from '@/state/hooks';
import { selectRank } from '@/state/stats';

import { useToday } from '../use-today';

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const { number } = useLocale();
  const today = useToday();
  const points = useAppSelector((state) => state.records.dailyPoints[today] ?? 0);
  const { id, next, fraction } = useAppSelector(selectRank);
  const isNarrow = useIsNarrow();
  const rankSide = isNarrow ? 'start' : 'end';
  return (
    <Card>
      <View style={!isNarrow && layout.row}>
        <View accessible style={layout.grow}>
          <Text variant="caption" color="muted">
            {t('home.todaysPoints')}
          </Text>
          <Text testID="points-today" variant="title">
            {number(points)}
          </Text>
        </View>
        <View accessible style={layout.shrink}>
          <Text variant="label" align={rankSide}>
            {t(`ranks.${id}`)}
          </Text>
          <Text variant="caption" color="muted" align={rankSide}>
            {next
              ? t('home.toNextRank', { points: next.pointsToGo, rank: t(`ranks.${next.id}`) })
              : t('home.topRank')}
          </Text>
        </View>
      </View>
      <ProgressBar fraction={fraction} />
    </Card>
  );
}
