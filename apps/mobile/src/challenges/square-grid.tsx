import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { range } from '@/rules/arithmetic';

/** A cell's width, as a percentage of the distance between cell centres. */
export const CELL_PERCENT = 88;

/** The gaps are what the cells leave, so they shrink when a cell reaches its minimum touch size. */
export function getCellStyle(side: number): ViewStyle {
  return {
    width: `${CELL_PERCENT / side}%`,
    height: `${CELL_PERCENT}%`,
    borderRadius: '24%',
    // The lip lies in the gap.
    marginBottom: 0,
  };
}

interface SquareGridProps {
  side: number;
  /** In reading order, each styled with `getCellStyle`. */
  cells: ReactNode[];
}

/** Fills a square parent. */
export function SquareGrid({ side, cells }: SquareGridProps): ReactNode {
  return (
    <Flow direction="ltr" style={layout.fill}>
      {range(side).map((row) => (
        <View key={row} style={styles.row}>
          {cells.slice(row * side, (row + 1) * side)}
        </View>
      ))}
    </Flow>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});
