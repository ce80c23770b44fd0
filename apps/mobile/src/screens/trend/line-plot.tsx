import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { space, type ColorName } from '@/theme/tokens';

// Room for a dot, and for half a line of the scale's text.
const MARGIN = 8;
const MOST_DOTS = 30;

interface LinePlotProps {
  /** Oldest first; at least one. */
  values: number[];
  /** The scale's ends. By default, the lowest and highest value, which must then differ. */
  scale?: [number, number];
  height: number;
  hue: ColorName;
  write(value: number): string;
}

export function LinePlot({ values, scale, height, hue, write }: LinePlotProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const [bottom, top] = scale ?? [lowest, highest];
  const last = values.length - 1;
  const spots = values.map((value, index) => ({
    x: `${last === 0 ? 50 : 2 + (96 * index) / last}%`,
    y: MARGIN + (height - 2 * MARGIN) * ((top - value) / (top - bottom)),
  }));
  const inWords = t('trends.chart', {
    first: write(values[0]),
    last: write(values[last]),
    lowest: write(lowest),
    highest: write(highest),
  });

  return (
    <Flow direction="ltr" accessible role="img" aria-label={inWords} style={[styles.plot, { height }]}>
      <View style={layout.fill}>
        <Svg width="100%" height={height}>
          {[MARGIN, height - MARGIN].map((y) => (
            <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={palette.line} />
          ))}
          {spots.slice(1).map(({ x, y }, before) => (
            <Line
              key={x}
              x1={spots[before].x}
              y1={spots[before].y}
              x2={x}
              y2={y}
              stroke={palette[hue]}
              strokeWidth={2}
              strokeLinecap="round"
            />
          ))}
          {spots.slice(values.length > MOST_DOTS ? last : 0).map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={3.5} fill={palette[hue]} />
          ))}
        </Svg>
      </View>
      <View style={styles.scale}>
        {[top, bottom].map((end, index) => (
          <Text key={index} variant="micro" color="muted" align="end" maxScale={1.2}>
            {write(end)}
          </Text>
        ))}
      </View>
    </Flow>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: space.sm },
  scale: { minWidth: 40, justifyContent: 'space-between' },
});
