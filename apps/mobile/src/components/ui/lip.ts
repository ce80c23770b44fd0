import type { ViewStyle } from 'react-native';

export const LIP_HEIGHT = 4;

/** Raises a control on a lip of `color`, or sinks it while pressed. Pressing causes no layout. */
export function getLipStyle(color: string, isPressed: boolean, height = LIP_HEIGHT): ViewStyle {
  return isPressed
    ? { marginBottom: height, transform: [{ translateY: height }] }
    : { marginBottom: height, boxShadow: [{ offsetX: 0, offsetY: height, color }] };
}
