import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from '@/rules/arithmetic';
import { space } from '@/theme/tokens';

import { Deferred } from '../deferred';
import { layout } from '../layout';

interface GridProps {
  columnCount: number;
  /** See `Deferred`. Without it, every row mounts at once. */
  getMinRowOffset?(rowIndex: number): number;
  children: ReactNode[];
}

/** Rows of equal columns, spaced by the parent's gap. A child with `flexGrow: 1` takes its row's height. */
export function Grid({ columnCount, getMinRowOffset, children }: GridProps): ReactNode {
  return range(Math.ceil(children.length / columnCount)).map((rowIndex) => (
    <Deferred key={rowIndex} minOffset={getMinRowOffset?.(rowIndex) ?? 0}>
      <View style={styles.row}>
        {range(columnCount).map((columnIndex) => (
          <View key={columnIndex} style={layout.fill}>
            {children[rowIndex * columnCount + columnIndex]}
          </View>
        ))}
      </View>
    </Deferred>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
});
