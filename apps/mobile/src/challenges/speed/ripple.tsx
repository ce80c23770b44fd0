import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { radius } from '@/theme/tokens';

/** A ring that spreads from `size` and fades away. */
export function Ripple({ size, color }: { size: number; color: string }): ReactNode {
  const spread = useSharedValue(0);
  useEffect(() => {
    spread.set(withTiming(1, { duration: 340, easing: Easing.out(Easing.quad) }));
  }, [spread]);
  const spreading = useAnimatedStyle(() => ({
    opacity: 1 - spread.get(),
    transform: [{ scale: 1 + 0.6 * spread.get() }],
  }));
  return (
    <Animated.View style={[styles.ring, { width: size, height: size, borderColor: color }, spreading]} />
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderRadius: radius.pill, borderWidth: 3 },
});
