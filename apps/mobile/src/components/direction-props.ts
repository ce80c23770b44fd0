import type { ViewProps } from 'react-native';

/** Whether the platform swaps `textAlign: 'left'` and `'right'` inside a right-to-left view. */
export const SWAPS_TEXT_ALIGN = true;

export interface DirectionOptions extends Pick<ViewProps, 'style'> {
  direction: 'ltr' | 'rtl';
  /** Whether the enclosing `Flow` has the same direction. */
  isInherited: boolean;
}

export function getDirectionProps({ direction, style }: DirectionOptions): ViewProps {
  return { style: [{ direction }, style] };
}
