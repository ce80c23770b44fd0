import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { radius, type ColorName } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Screen readers skip it, so adjacent text must give its value. */
export function ProgressBar({ fraction, color = 'brand' }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={[progressBarStyles.bar, { backgroundColor: palette.line }]}>
      <View
        style={[progressBarStyles.bar, { backgroundColor: palette[color], width: `${fraction * 100}%` }]}
      />
    </View>
  );
}

export const progressBarStyles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});
