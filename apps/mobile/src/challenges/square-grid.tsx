import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { layout } from '@/components/layout';
import { range } from '@/rules/arithmetic';

import { SquareFit } from './square-fit';

/** A cell's row and column, counted from 1 as a player would. */
export function placeOf(cell: number, side: number): { row: number; column: number } {
  return { row: Math.floor(cell / side) + 1, column: (cell % side) + 1 };
}

interface SquareGridProps {
  side: number;
  gap: number;
  /** In reading order. Each has `flex: 1`. */
  cells: ReactNode[];
  /** Lies over the cells and takes their touches. It overhangs by half a gap, so it divides evenly among them. */
  children?: ReactNode;
}

export function SquareGrid({ side, gap, cells, children }: SquareGridProps): ReactNode {
  return (
    <SquareFit>
      <View style={[layout.fill, { gap }]}>
        {range(side).map((row) => (
          <View key={row} style={[styles.row, { gap }]}>
            {cells.slice(row * side, (row + 1) * side)}
          </View>
        ))}
      </View>
      {children && <View style={[StyleSheet.absoluteFill, { margin: -gap / 2 }]}>{children}</View>}
    </SquareFit>
  );
}

interface OverCellProps {
  cell: number;
  side: number;
  children: ReactNode;
}

/** Places a child of `SquareGrid` over one cell. */
export function OverCell({ cell, side, children }: OverCellProps): ReactNode {
  const { row, column } = placeOf(cell, side);
  const span = (cells: number): DimensionValue => `${(100 * cells) / side}%`;
  const frame = { top: span(row - 1), start: span(column - 1), width: span(1), height: span(1) };
  return <View style={[styles.over, frame]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  over: { position: 'absolute', justifyContent: 'center' },
});
