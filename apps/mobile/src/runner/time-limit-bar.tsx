import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useFlowDirection } from '@/components/flow';
import { layout } from '@/components/layout';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { withOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { radius, space, type ColorName } from '@/theme/tokens';

import type { Run } from './run';
import { useDeferredRunState, useRunState } from './use-run';

const WARNING_FRACTION = 0.3;
const MAX_WARNING_MS = 5000;
const UPDATE_INTERVAL_MS = 250;

interface TimeLimitBarProps {
  run: Run;
  limitMs: number;
  hue: ColorName;
}

/** Shows the remaining time of one trial. It carries information, so it moves with Reduce Motion too. */
export function TimeLimitBar({ run, limitMs, hue }: TimeLimitBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const transformOrigin = useFlowDirection() === 'rtl' ? 'right' : 'left';
  const hasStarted = useRunState(
    run,
    ({ status, moment }) => status === 'running' && moment.phase === 'answer',
  );
  const isJudged = useDeferredRunState(run, ({ verdict }) => verdict !== null);
  const isRunning = hasStarted && !isJudged;
  const [seconds, setSeconds] = useState(Math.ceil(limitMs / 1000));
  const [isNearEnd, setIsNearEnd] = useState(false);
  const fraction = useSharedValue(1);

  useEffect(() => {
    if (!isRunning) return;
    const getRemainingMs = (): number => Math.max(0, limitMs - run.getPhaseElapsedMs());
    fraction.set(
      withTiming(0, { duration: getRemainingMs(), easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    const interval = setInterval(() => {
      setSeconds(Math.ceil(getRemainingMs() / 1000));
      setIsNearEnd(getRemainingMs() <= Math.min(MAX_WARNING_MS, limitMs * WARNING_FRACTION));
    }, UPDATE_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      cancelAnimation(fraction);
    };
  }, [isRunning, run, limitMs, fraction]);

  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }));
  const color = isNearEnd ? 'bad' : hue;
  const trackColor = withOpacity(isNearEnd ? palette.bad : palette.muted, 0.22);
  return (
    <View accessible role="timer" style={[StyleSheet.absoluteFill, layout.row, styles.row]}>
      <Icon icon={isNearEnd ? 'alarm-clock' : 'timer'} color={color} size={20} />
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View
          style={[layout.fill, { backgroundColor: palette[color], transformOrigin }, scaleStyle]}
        />
      </View>
      <View style={[styles.seconds, isNearEnd && { backgroundColor: palette.bad }]}>
        <Text
          testID="time-left"
          variant="caption"
          bold
          align="center"
          color={isNearEnd ? 'onBrand' : hue}
          maxScale={1.2}
        >
          {t('common.seconds', { seconds })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  track: { flex: 1, height: 10, borderRadius: radius.pill, overflow: 'hidden' },
  seconds: { minWidth: 40, paddingHorizontal: space.xs, borderRadius: radius.pill },
});
