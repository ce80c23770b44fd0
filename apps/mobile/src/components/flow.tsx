import { createContext, use, type ReactNode } from 'react';
import { View, type TextStyle, type ViewProps } from 'react-native';

import { getDirectionProps, SWAPS_TEXT_ALIGN } from './direction-props';

type Direction = 'ltr' | 'rtl';

export type Alignment = 'start' | 'center' | 'end';

const DirectionContext = createContext<Direction | null>(null);

/** Sets the reading direction of what it holds. Sums, series and boards are `ltr` in every language. */
export function Flow({ direction, style, ...props }: ViewProps & { direction: Direction }): ReactNode {
  const isInherited = use(DirectionContext) === direction;
  return (
    <DirectionContext value={direction}>
      <View {...props} {...getDirectionProps({ direction, isInherited, style })} />
    </DirectionContext>
  );
}

export function useFlowDirection(): Direction {
  return use(DirectionContext) ?? 'ltr';
}

export function useTextFlow(align: Alignment): TextStyle {
  const writingDirection = useFlowDirection();
  if (align === 'center') return { writingDirection, textAlign: 'center' };
  const startsOnRight = !SWAPS_TEXT_ALIGN && writingDirection === 'rtl';
  return { writingDirection, textAlign: (align === 'start') === startsOnRight ? 'right' : 'left' };
}
