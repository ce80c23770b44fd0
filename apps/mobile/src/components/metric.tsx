import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { layout } from './layout';
import { Card } from './ui/card';
import { Text } from './ui/text';
import { useIsNarrow } from './use-is-narrow';

interface MetricProps {
  label: string;
  value: string;
  note?: string;
  isRecord?: boolean;
  testID: string;
}

export function Metric({ label, value, note, isRecord, testID }: MetricProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View accessible style={!isNarrow && layout.fill}>
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
      <Text testID={testID} variant="heading" align="center">
        {value}
      </Text>
      {note !== undefined && (
        <Text variant="micro" bold={isRecord} color={isRecord ? 'good' : 'muted'} align="center">
          {note}
        </Text>
      )}
    </View>
  );
}

/** A card of equal `Metric` columns, which stack in a narrow window. */
export function MetricRow({ children }: { children: ReactNode }): ReactNode {
  const isNarrow = useIsNarrow();
  return <Card style={!isNarrow && styles.columns}>{children}</Card>;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xs, paddingVertical: space.md, paddingHorizontal: space.xs },
});
