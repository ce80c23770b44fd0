import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { radius, type ColorName } from '@/theme/tokens';

/** A thin bar. Screen readers skip it, so say its value in words nearby. */
export function Meter({ fraction, color = 'brand' }: { fraction: number; color?: ColorName }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={[meterStyles.bar, { backgroundColor: palette.line }]}>
      <View style={[meterStyles.bar, { backgroundColor: palette[color], width: `${fraction * 100}%` }]} />
    </View>
  );
}

export const meterStyles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});
