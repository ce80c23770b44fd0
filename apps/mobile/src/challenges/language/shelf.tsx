import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { usePalette } from '@/theme/scheme';

/** More books than an item has words, so that the odd one points at no answer. */
const UPRIGHT_HEIGHTS = [58, 66, 54, 62, 66, 58];

function Book({ height, odd, transform }: { height: number; odd?: boolean; transform: string }): ReactNode {
  const palette = usePalette();
  return (
    <G transform={transform}>
      <Rect y={-height} width={18} height={height} rx={4} fill={palette.language} opacity={odd ? 1 : 0.35} />
      {[9 - height, 15 - height, -11].map((y) => (
        <Rect key={y} x={4} y={y} width={10} height={3} rx={1.5} fill={palette.card} />
      ))}
    </G>
  );
}

/** An ornament: a row of books with one that does not match. It takes what height is left over. */
export function Bookshelf(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.room}>
      <Svg width="100%" height="100%" viewBox="0 0 180 74" style={StyleSheet.absoluteFill}>
        {UPRIGHT_HEIGHTS.map((height, at) => (
          <Book key={at} height={height} transform={`translate(${10 + at * 21} 68)`} />
        ))}
        <Book odd height={64} transform="translate(151 69) rotate(-16)" />
        <Rect y={70} width={180} height={4} rx={2} fill={palette.language} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignSelf: 'stretch', maxHeight: 88 },
});
