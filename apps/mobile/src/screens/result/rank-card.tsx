import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { RankEmblem } from '@/components/ui/emblem';
import { progressBarStyles } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import { getRank } from '@/rules/ranks';
import { usePalette } from '@/theme/scheme';
import { GOLD, space } from '@/theme/tokens';

import { formatRankGoal } from '../rank-goal';

const FILL_MS = 900;

/** Progress within the current rank, with `earnedPoints` growing in gold. `totalPoints` includes them. */
export function RankCard({
  totalPoints,
  earnedPoints,
}: {
  totalPoints: number;
  earnedPoints: number;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const rank = getRank(totalPoints);
  const previousFraction = getRank(totalPoints - earnedPoints).fraction;
  const earnedPercent = 100 * (rank.fraction - previousFraction);

  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: FILL_MS }));
  }, [progress]);
  const earnedWidth = useAnimatedStyle(() => ({ width: `${earnedPercent * progress.get()}%` }));

  return (
    <Card accessible style={[layout.row, styles.card]}>
      {!isNarrow && <RankEmblem rankId={rank.id} size={44} />}
      <View style={styles.details}>
        <View style={layout.spread}>
          <Text variant="label">{t(`ranks.${rank.id}`)}</Text>
          <Text variant="caption" color="muted">
            {formatRankGoal(t, rank)}
          </Text>
        </View>
        <View style={[progressBarStyles.bar, styles.bar, { backgroundColor: palette.line }]}>
          <View style={{ width: `${100 * previousFraction}%`, backgroundColor: palette.brand }} />
          <Animated.View style={[styles.earned, earnedWidth]} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  details: { flex: 1, gap: space.xs },
  bar: { height: 8, flexDirection: 'row' },
  earned: { backgroundColor: GOLD },
});
