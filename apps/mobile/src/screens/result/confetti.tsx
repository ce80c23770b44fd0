import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { range } from '@/rules/arithmetic';
import { GOLD } from '@/theme/tokens';

const COLORS = [GOLD, '#FFFFFF', '#4FD8C4', '#FF8FBC', '#67D8FF'];
const PIECE_COUNT = 22;
const BURST_MS = 900;

/** Horizontal padding that keeps text clear of the pieces. */
export const CONFETTI_INSET = '9%';

// Pieces alternate between the two margins. The prime multipliers scatter them without a random source.
const PIECE_STYLES = range(PIECE_COUNT).map((index): ViewStyle => ({
  position: 'absolute',
  top: `${(92 * index) / PIECE_COUNT + 3}%`,
  [index % 2 === 0 ? 'start' : 'end']: `${((index * 7) % 11) - 3}%`,
  width: 6,
  height: index % 3 === 0 ? 6 : 11,
  borderRadius: 2,
  backgroundColor: COLORS[index % COLORS.length],
  transform: [{ rotate: `${(index * 47) % 180}deg` }],
}));

/** Bursts from its parent's centre and comes to rest in the margins. */
export function MarginConfetti(): ReactNode {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const burst = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: -60 * (1 - progress.get() ** 3) }, { scale: 0.2 + 0.8 * progress.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.layer, burst]}>
      {PIECE_STYLES.map((style, index) => (
        <View key={index} style={style} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
