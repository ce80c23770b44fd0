import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGradientStyle } from '@/components/ui/gradient';
import { mixColors, withOpacity } from '@/theme/colors';
import { GAME_COLORS, PALETTES } from '@/theme/tokens';

const { light, base } = GAME_COLORS.patterns;

function formatDiscGradient(center: string, color: string, opacity: number): string {
  return `radial-gradient(circle at ${center}, ${withOpacity(color, opacity)} 34%, ${withOpacity(color, 0)} 34.3%)`;
}

const GRADIENTS = [
  formatDiscGradient('86% 10px', PALETTES.light.onCover, 0.16),
  formatDiscGradient('30px 110%', base, 0.2),
  `linear-gradient(200deg, ${light}, ${mixColors(light, base, 0.55)})`,
];
const BACKGROUND_STYLE = { backgroundColor: light, ...getGradientStyle(GRADIENTS.join(', ')) };

/** Covers its parent with the gradient and the discs of the game's cover. No text is drawn directly on it. */
export function SeriesBackground(): ReactNode {
  return <View style={[StyleSheet.absoluteFill, BACKGROUND_STYLE]} />;
}
