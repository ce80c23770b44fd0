import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getCoverBackground } from '@/components/ui/cover';
import { range } from '@/rules/arithmetic';
import { usePalette } from '@/theme/scheme';
import { COLUMN_WIDTH } from '@/theme/tokens';

const CELL_SIZE = 30;

const GRID_PATH = range(COLUMN_WIDTH / CELL_SIZE)
  .map((index) => (index + 0.5) * CELL_SIZE)
  .map((offset) => `M${offset} 0v${COLUMN_WIDTH}M0 ${offset}h${COLUMN_WIDTH}`)
  .join('');

/** Covers its parent with the game's gradient and a faint grid. */
export function SquaredPaper(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, getCoverBackground('numeric')]}>
      <Svg width="100%" height="100%">
        <Path d={GRID_PATH} stroke={palette.onCover} strokeOpacity={0.08} />
      </Svg>
    </View>
  );
}
