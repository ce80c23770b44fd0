import { createContext, use, type ReactNode } from 'react';
import { Platform, View, type TextStyle, type ViewProps } from 'react-native';

type Direction = 'ltr' | 'rtl';

export type Alignment = 'start' | 'center' | 'end';

const DirectionContext = createContext<Direction | null>(null);

/** Sets the reading direction of what it holds. Sums, series and boards are `ltr` in every language. */
export function Flow({ direction, style, ...props }: ViewProps & { direction: Direction }): ReactNode {
  // In a browser, a view with `dir` re-renders every view inside it, so only a change of direction gets one.
  const dir = use(DirectionContext) === direction ? undefined : direction;
  const directed = Platform.OS === 'web' ? { dir, style } : { style: [{ direction }, style] };
  return (
    <DirectionContext value={direction}>
      <View {...props} {...directed} />
    </DirectionContext>
  );
}

export function useFlowDirection(): Direction {
  return use(DirectionContext) ?? 'ltr';
}

export function useTextFlow(align: Alignment): TextStyle {
  const writingDirection = useFlowDirection();
  if (align === 'center') return { writingDirection, textAlign: 'center' };
  // Phones swap left and right inside a right-to-left view; browsers don't.
  const swapped = Platform.OS === 'web' && writingDirection === 'rtl';
  return { writingDirection, textAlign: (align === 'start') === swapped ? 'right' : 'left' };
}
