import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { MARK_LOOKS, MarkBadge, type Mark } from '@/components/ui/choice-button';
import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { range } from '@/rules/arithmetic';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { radius, space } from '@/theme/tokens';

import { SquareFit } from './square-fit';

/** A cell's row and column, counted from 1 as a player would. */
export function getCellPosition(cell: number, side: number): { row: number; column: number } {
  return { row: Math.floor(cell / side) + 1, column: (cell % side) + 1 };
}

interface SquareGridProps {
  side: number;
  gap: number;
  /** In reading order. Each has `flex: 1`. */
  cells: ReactNode[];
  /** Lies over the cells. It overhangs by half a gap, so it divides evenly among them. */
  children?: ReactNode;
}

export function SquareGrid({ side, gap, cells, children }: SquareGridProps): ReactNode {
  // Two Flows, since in a browser one that renders again does so with every view in it.
  return (
    <SquareFit>
      <Flow direction="ltr" style={[layout.fill, { gap }]}>
        {range(side).map((row) => (
          <View key={row} style={[styles.row, { gap }]}>
            {cells.slice(row * side, (row + 1) * side)}
          </View>
        ))}
      </Flow>
      {children && (
        <Flow direction="ltr" style={[StyleSheet.absoluteFill, { margin: -gap / 2, pointerEvents: 'none' }]}>
          {children}
        </Flow>
      )}
    </SquareFit>
  );
}

interface CellPlace {
  cell: number;
  side: number;
}

/** Places a child of `SquareGrid` over one cell. */
export function OverCell({ cell, side, children }: CellPlace & { children: ReactNode }): ReactNode {
  const { row, column } = getCellPosition(cell, side);
  const span = (cells: number): DimensionValue => `${(100 * cells) / side}%`;
  const frame = { top: span(row - 1), start: span(column - 1), width: span(1), height: span(1) };
  return <View style={[styles.over, frame]}>{children}</View>;
}

/** Rings a cell as right or wrong. The badge stands well out, so it hides nothing in a small cell. */
export function CellRing({ mark, ...place }: CellPlace & { mark: Mark }): ReactNode {
  const color = usePalette()[MARK_LOOKS[mark].color];
  return (
    <OverCell {...place}>
      <View style={[styles.ring, { borderColor: color, backgroundColor: withOpacity(color) }]} />
      <View style={styles.corner}>
        <MarkBadge mark={mark} />
      </View>
    </OverCell>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  over: { position: 'absolute', justifyContent: 'center' },
  ring: { flex: 1, margin: 2, borderWidth: 3, borderRadius: radius.sm },
  corner: { position: 'absolute', top: -space.xs, end: -space.xs },
});
