import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGradientStyle } from '@/components/ui/gradient';
import { mixColors, withOpacity } from '@/theme/colors';
import { GAME_COLORS, PALETTES, radius } from '@/theme/tokens';

const { light, base } = GAME_COLORS.patterns;

/** Covers its parent with the gradient and the discs of the game's cover. No text is drawn directly on it. */
export function SeriesBackground(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.gradient]}>
      <View style={[styles.disc, styles.topDisc]} />
      <View style={[styles.disc, styles.bottomDisc]} />
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: {
    backgroundColor: light,
    ...getGradientStyle(`linear-gradient(200deg, ${light}, ${mixColors(light, base, 0.55)})`),
  },
  disc: { position: 'absolute', width: 240, height: 240, borderRadius: radius.pill },
  topDisc: { top: -110, right: -70, backgroundColor: withOpacity(PALETTES.light.onCover, 0.16) },
  bottomDisc: { bottom: -150, left: -90, backgroundColor: withOpacity(base, 0.2) },
});
