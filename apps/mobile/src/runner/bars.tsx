import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { layout } from '@/components/layout';
import { progressBarStyles } from '@/components/ui/progress-bar';
import { usePalette } from '@/theme/scheme';
import { radius, type ColorName } from '@/theme/tokens';

export function TrialBar({ fraction, hue }: { fraction: number; hue: ColorName }): ReactNode {
  const palette = usePalette();
  const filled = useAnimatedStyle(() => ({ width: withTiming(`${fraction * 100}%`, { duration: 200 }) }));
  return (
    <View aria-hidden style={[layout.fill, progressBarStyles.bar, { backgroundColor: palette.line }]}>
      <Animated.View style={[progressBarStyles.bar, { backgroundColor: palette[hue] }, filled]} />
    </View>
  );
}

/** Shows the time left. The run keeps the time; this only pictures it, with Reduce Motion on too. */
export function Fuse({ limitMs, spentMs }: { limitMs: number; spentMs: number }): ReactNode {
  const palette = usePalette();
  const left = useSharedValue(1 - spentMs / limitMs);
  useEffect(() => {
    left.set(
      withTiming(0, { duration: limitMs - spentMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [left, limitMs, spentMs]);
  const burning = useAnimatedStyle(() => ({ transform: [{ scaleX: left.get() }] }));
  return <Animated.View aria-hidden style={[styles.fuse, { backgroundColor: palette.muted }, burning]} />;
}

const styles = StyleSheet.create({
  fuse: { position: 'absolute', bottom: 0, width: '100%', height: 3, borderRadius: radius.pill },
});
