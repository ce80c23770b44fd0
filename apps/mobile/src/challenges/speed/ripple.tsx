import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { radius, SIGNAL_HUES } from '@/theme/tokens';

/** A ring that expands from `size` and fades out. */
export function Ripple({ size }: { size: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 280, easing: Easing.out(Easing.quad) }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + 0.6 * progress.get() }],
  }));
  return <Animated.View style={[styles.ring, { width: size, height: size }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderRadius: radius.pill, borderWidth: 3, borderColor: SIGNAL_HUES.cyan },
});
