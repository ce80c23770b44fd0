import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { usePalette } from '@/theme/scheme';

import type { SortingCard } from './cards';

/** Each is about 40 wide, round the origin. */
const OUTLINES: Record<SortingCard['shape'], string> = {
  square: 'M-18-18H18V18H-18Z',
  circle: 'M-20 0A20 20 0 0 0 20 0A20 20 0 0 0-20 0Z',
  triangle: 'M0-19L21 18H-21Z',
  star: 'M0-20L6.8-7.3L20.9-4.8L10.9 5.6L12.9 19.8L0 13.5L-12.9 19.8L-10.9 5.6L-20.9-4.8L-6.8-7.3Z',
};

/** The ink of each fill, which is cut to the outline. */
const INKS: Record<SortingCard['fill'], string | null> = {
  striped: [-12, -6, 0, 6, 12].map((y) => `M-22 ${y - 1.25}h44v2.5h-44Z`).join(''),
  half: 'M-22-22H0V22H-22Z',
  empty: null,
  solid: 'M-22-22H22V22H-22Z',
};

/** Fixed figures, so that a count is seen at a glance. */
const FIGURES: Record<SortingCard['count'], { scale: number; spots: string[] }> = {
  1: { scale: 1.6, spots: ['0 0'] },
  2: { scale: 1.1, spots: ['0 -27', '0 27'] },
  3: { scale: 0.96, spots: ['0 -23', '-24 23', '24 23'] },
  4: { scale: 0.96, spots: ['-24 -24', '24 -24', '-24 24', '24 24'] },
};

/** What is printed on a card, as large as fits its parent with `margin` to spare. */
export function CardSymbols({ card, margin = 0 }: { card: SortingCard; margin?: number }): ReactNode {
  const color = usePalette().flexibility;
  const clipId = useId();
  const outline = OUTLINES[card.shape];
  const ink = INKS[card.fill];
  const { scale, spots } = FIGURES[card.count];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { margin }]}>
      <Svg width="100%" height="100%" viewBox="-54 -54 108 108">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={outline} />
          </ClipPath>
        </Defs>
        {spots.map((spot) => (
          <G key={spot} transform={`translate(${spot}) scale(${scale})`}>
            {ink && <Path d={ink} fill={color} clipPath={`url(#${clipId})`} />}
            <Path d={outline} fill="none" stroke={color} strokeWidth={3} strokeLinejoin="round" />
          </G>
        ))}
      </Svg>
    </View>
  );
}
