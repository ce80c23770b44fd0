import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { PALETTES, radius, space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import type { SpeedTrial } from './rules';
import { SignalShape } from './signal-shape';

export function SpeedPicture({ trial }: PictureProps<SpeedTrial, 'tap'>): ReactNode {
  return (
    <View accessible style={[layout.centered, styles.background]}>
      <SignalShape signal={trial.signal} size={64} />
    </View>
  );
}

const styles = StyleSheet.create({
  // It covers its frame's padding, since the signals need the dark page in both themes.
  background: {
    height: 112,
    margin: -space.md,
    borderRadius: radius.sm,
    backgroundColor: PALETTES.dark.page,
  },
});
