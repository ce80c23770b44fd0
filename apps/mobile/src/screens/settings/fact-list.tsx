import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

/** The figures that a dialog's action applies to, as `Fact` rows. */
export function FactList({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.list, { backgroundColor: usePalette().page }]}>{children}</View>;
}

export function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={[layout.spread, styles.fact]}>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.md, borderRadius: radius.sm },
  fact: { rowGap: 0 },
  label: { maxWidth: '100%' },
  // Keeps a value in its column when it wraps to a line of its own.
  value: { marginStart: 'auto' },
});
