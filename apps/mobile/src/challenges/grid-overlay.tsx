import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { MARK_LOOKS, type Mark } from '@/components/ui/choice-button';
import { usePalette } from '@/theme/scheme';

import { getCellPosition } from './cell-position';
import { CELL_PERCENT } from './square-grid';

/** The distance between cell centres, in the overlay's units. */
export const CELL_PITCH = 100;

const MARK_PATHS = { right: 'm-7,0l5,5l9,-10', wrong: 'm-6,-6l12,12m0,-12l-12,12' };

export function getCellCenter(cell: number, side: number): [x: number, y: number] {
  const { row, column } = getCellPosition(cell, side);
  return [(column - 0.5) * CELL_PITCH, (row - 0.5) * CELL_PITCH];
}

/** A drawing over a sibling `SquareGrid`. Showing it renders none of the cells again. */
export function GridOverlay({ side, children }: { side: number; children: ReactNode }): ReactNode {
  const size = side * CELL_PITCH;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${size} ${size}`} style={styles.overlay}>
      {children}
    </Svg>
  );
}

/** Rings a cell in a `GridOverlay`, with a tick or a cross on its corner. */
export function CellMark({ cell, side, mark }: { cell: number; side: number; mark: Mark }): ReactNode {
  const palette = usePalette();
  const color = palette[MARK_LOOKS[mark].color];
  const [x, y] = getCellCenter(cell, side);
  const [badgeX, badgeY] = [x + 33, y - 33];
  return (
    <>
      <Rect
        x={x - CELL_PERCENT / 2}
        y={y - CELL_PERCENT / 2}
        width={CELL_PERCENT}
        height={CELL_PERCENT}
        rx={21}
        fill={color}
        fillOpacity={0.14}
        stroke={color}
        strokeWidth={5}
      />
      <Circle cx={badgeX} cy={badgeY} r={17} fill={color} />
      <Path
        d={`M${badgeX},${badgeY}${MARK_PATHS[mark]}`}
        fill="none"
        stroke={palette.card}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
