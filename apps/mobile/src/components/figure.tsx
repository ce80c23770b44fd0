import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Card } from './ui/card';
import { Text } from './ui/text';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
  testID?: string;
}

/** A card with one number. Two share a `layout.wrap` row. */
export function Figure({ label, value, color, testID }: FigureProps): ReactNode {
  return (
    <Card style={styles.half}>
      <View accessible>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="heading" color={color} testID={testID}>
          {value}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
