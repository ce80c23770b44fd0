import type { ViewStyle } from 'react-native';

/** `gradient` is a CSS `linear-gradient()` or `radial-gradient()`. */
export function getGradientStyle(gradient: string): ViewStyle {
  return { experimental_backgroundImage: gradient };
}
