import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { range } from '@/rules/arithmetic';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';

const SQUARE = 28;
const SQUARES = 40;
const SIDE = SQUARE * SQUARES;

const RULING = range(SQUARES)
  .map((line) => (line + 0.5) * SQUARE)
  .map((at) => `M${at} 0v${SIDE}M0 ${at}h${SIDE}`)
  .join('');

/** Rules its parent like a page of an exercise book. */
export function SquaredPaper(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path d={RULING} stroke={withOpacity(palette.numeric)} />
      </Svg>
    </View>
  );
}
