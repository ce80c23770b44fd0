import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { usePalette } from '@/theme/scheme';

import type { SortingCard } from './cards';

/** Each path is about 40 units wide and centred on the origin. */
const OUTLINES: Record<SortingCard['shape'], string> = {
  square: 'M-18-18H18V18H-18Z',
  circle: 'M-20 0A20 20 0 0 0 20 0A20 20 0 0 0-20 0Z',
  triangle: 'M0-19L21 18H-21Z',
  star: 'M0-20L6.8-7.3L20.9-4.8L10.9 5.6L12.9 19.8L0 13.5L-12.9 19.8L-10.9 5.6L-20.9-4.8L-6.8-7.3Z',
};

/** Each path is clipped to the shape's outline. */
const FILL_PATHS: Record<SortingCard['fill'], string | null> = {
  striped: [-12, -6, 0, 6, 12].map((y) => `M-22 ${y - 1.25}h44v2.5h-44Z`).join(''),
  half: 'M-22-22H0V22H-22Z',
  empty: null,
  solid: 'M-22-22H22V22H-22Z',
};

/** Fixed arrangements, as on a die, so that a count is recognized without counting. */
const ARRANGEMENTS: Record<SortingCard['count'], { scale: number; positions: string[] }> = {
  1: { scale: 1.6, positions: ['0 0'] },
  2: { scale: 1.1, positions: ['0 -27', '0 27'] },
  3: { scale: 0.96, positions: ['0 -23', '-24 23', '24 23'] },
  4: { scale: 0.96, positions: ['-24 -24', '24 -24', '-24 24', '24 24'] },
};

/** The symbols of `card`, as large as fits their parent. */
export function CardSymbols({ card }: { card: SortingCard }): ReactNode {
  const color = usePalette().flexibility;
  const clipId = useId();
  const outline = OUTLINES[card.shape];
  const fillPath = FILL_PATHS[card.fill];
  const { scale, positions } = ARRANGEMENTS[card.count];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-54 -54 108 108">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={outline} />
          </ClipPath>
        </Defs>
        {positions.map((position) => (
          <G key={position} transform={`translate(${position}) scale(${scale})`}>
            {fillPath && <Path d={fillPath} fill={color} clipPath={`url(#${clipId})`} />}
            <Path d={outline} fill="none" stroke={color} strokeWidth={3} strokeLinejoin="round" />
          </G>
        ))}
      </Svg>
    </View>
  );
}
