import type { ViewStyle } from 'react-native';

import type { Signal } from './rules';

// A square whose side is this fraction of a circle's diameter has the circle's area.
const SQUARE_SIDE_RATIO = 0.886;

export function getSignalOutline(signal: Signal, size: number): ViewStyle {
  const side = Math.round(signal === 'cyan' ? size : size * SQUARE_SIDE_RATIO);
  return { width: side, height: side, borderRadius: side / (signal === 'cyan' ? 2 : 10) };
}
