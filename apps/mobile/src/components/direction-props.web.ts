import type { ViewProps } from 'react-native';

import type { DirectionOptions } from './direction-props';

export const SWAPS_TEXT_ALIGN = false;

/** A view with `dir` re-renders every view inside it, so only a change of direction gets one. */
export function getDirectionProps({
  direction,
  isInherited,
  style,
}: DirectionOptions): ViewProps & { dir?: string } {
  return { dir: isInherited ? undefined : direction, style };
}
