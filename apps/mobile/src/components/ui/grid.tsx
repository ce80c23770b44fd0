import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from '@/rules/arithmetic';
import { space } from '@/theme/tokens';

import { layout } from '../layout';

/** Rows of equal columns, spaced by the parent's gap. A child with `flexGrow: 1` takes its row's height. */
export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode[] }): ReactNode {
  return range(Math.ceil(children.length / columnCount)).map((rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {range(columnCount).map((columnIndex) => (
        <View key={columnIndex} style={layout.fill}>
          {children[rowIndex * columnCount + columnIndex]}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
});
