import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

interface AppearProps extends Pick<ViewProps, 'style' | 'children'> {
  fromScale?: number;
  fromOpacity?: number;
  delayMs?: number;
  durationMs?: number;
}

/** Eases its children in when it mounts. They can be touched from the first frame. */
export function Appear({
  fromScale = 0.9,
  fromOpacity = 0,
  delayMs = 0,
  durationMs = 240,
  style,
  children,
}: AppearProps): ReactNode {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs })));
  }, [progress, delayMs, durationMs]);
  const eased = useAnimatedStyle(() => ({
    opacity: fromOpacity + (1 - fromOpacity) * progress.get(),
    transform: [{ scale: fromScale + (1 - fromScale) * progress.get() }],
  }));
  return <Animated.View style={[style, eased]}>{children}</Animated.View>;
}
