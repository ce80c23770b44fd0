import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Panel } from './panel';
import { Txt } from './txt';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
  testID?: string;
}

/** A card with one number. Two share a `layout.wrap` row. */
export function Figure({ label, value, color, testID }: FigureProps): ReactNode {
  return (
    <Panel style={styles.half}>
      <View accessible>
        <Txt variant="caption" color="muted">
          {label}
        </Txt>
        <Txt variant="heading" color={color} testID={testID}>
          {value}
        </Txt>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
