import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { RankEmblem } from '@/components/ui/emblem';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import type { DayKey } from '@/rules/dates';
import { useAppSelector } from '@/state/hooks';
import { selectRank, selectDailyPoints } from '@/state/records';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { formatRankGoal } from '../rank-goal';
import { WeekStrip } from './week-strip';

export function TodayCard({ today }: { today: DayKey }): ReactNode {
  const { t } = useTranslation();
  const { number } = useLocale();
  const dailyPoints = useAppSelector(selectDailyPoints);
  const rank = useAppSelector(selectRank);
  const isNarrow = useIsNarrow();
  const { isCompact, sizeScale } = useWindowClass();
  return (
    <Card style={styles.card}>
      <View style={!isNarrow && styles.columns}>
        <View accessible style={!isNarrow && styles.points}>
          <Text variant="caption" color="muted">
            {t('home.todaysPoints')}
          </Text>
          <Text testID="points-today" variant="title">
            {number(dailyPoints[today] ?? 0)}
          </Text>
        </View>
        <View accessible style={!isNarrow && layout.fill}>
          <Text variant="label">{t(`ranks.${rank.id}`)}</Text>
          <Text variant="caption" color="muted" style={styles.goal}>
            {formatRankGoal(t, rank)}
          </Text>
          <ProgressBar fraction={rank.fraction} />
        </View>
        {!isNarrow && <RankEmblem rankId={rank.id} size={(isCompact ? 40 : 56) * sizeScale} />}
      </View>
      <WeekStrip today={today} dailyPoints={dailyPoints} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  points: { minWidth: '36%', maxWidth: '42%' },
  goal: { marginBottom: space.xs },
});
