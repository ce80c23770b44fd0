import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Flow, useFlowDirection } from '@/components/flow';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import type { DayKey } from '@/rules/dates';
import { withOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { COLUMN_WIDTH, space, type ColorName } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

// Room for the last point's dot, and for half a line of the axis labels.
const MARGIN = 8;
// The page's and the card's padding, and the axis labels. The drawing stretches to absorb any difference.
const SURROUNDING_WIDTH = 100;

interface LinePlotProps {
  /** In order of play; at least two. */
  values: number[];
  /** Each value's horizontal position, from 0 to 1. By default they are evenly spaced. */
  positions?: number[];
  /** The bottom and the top of the vertical axis, which must differ. */
  domain: [number, number];
  /** The line is dashed up to this index. */
  solidFromIndex?: number;
  /** Labels for the ends of the horizontal axis. */
  dates?: [DayKey, DayKey];
  height: number;
  color: ColorName;
  formatValue(value: number): string;
}

function DateAxis({ dates }: { dates: DayKey[] }): ReactNode {
  const { date } = useLocale();
  const textDirection = useFlowDirection();
  return (
    <Flow direction="ltr" style={layout.spread}>
      {[...new Set(dates)].map((day) => (
        <Flow key={day} direction={textDirection}>
          <Text variant="micro" color="muted" maxScale={1.2}>
            {date(day, 'full')}
          </Text>
        </Flow>
      ))}
    </Flow>
  );
}

export function LinePlot({
  values,
  positions,
  domain: [bottom, top],
  solidFromIndex = 0,
  dates,
  height,
  color,
  formatValue,
}: LinePlotProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const width = Math.min(useWindowClass().width, COLUMN_WIDTH) - SURROUNDING_WIDTH;
  const lastIndex = values.length - 1;
  const points = values.map((value, index) => [
    MARGIN + (width - 2 * MARGIN) * (positions?.[index] ?? index / lastIndex),
    MARGIN + (height - 2 * MARGIN) * ((top - value) / (top - bottom)),
  ]);
  const [lastX, lastY] = points[lastIndex];
  const gridPath = [MARGIN, height / 2, height - MARGIN].map((y) => `M0,${y}H${width}`).join('');
  const areaPath = `M${points.join('L')}V${height - MARGIN}H${MARGIN}Z`;
  const lineProps = {
    fill: 'none',
    stroke: palette[color],
    strokeWidth: 2.5,
    strokeLinejoin: 'round',
  } as const;
  const description = t('trends.chart', {
    first: formatValue(values[0]),
    last: formatValue(values[lastIndex]),
    lowest: formatValue(Math.min(...values)),
    highest: formatValue(Math.max(...values)),
  });

  return (
    <View>
      <Flow direction="ltr" accessible role="img" aria-label={description} style={[styles.plot, { height }]}>
        <View style={layout.fill}>
          <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
            <Path d={gridPath} stroke={palette.line} />
            <Path d={areaPath} fill={withOpacity(palette[color])} />
            {solidFromIndex > 0 && (
              <Path
                {...lineProps}
                d={`M${points.slice(0, solidFromIndex + 1).join('L')}`}
                strokeDasharray="4 4"
              />
            )}
            <Path {...lineProps} d={`M${points.slice(solidFromIndex).join('L')}`} />
            <Circle cx={lastX} cy={lastY} r={5} fill={palette[color]} stroke={palette.card} strokeWidth={2} />
          </Svg>
        </View>
        <View style={styles.axis}>
          {[top, bottom].map((value) => (
            <Text key={value} variant="micro" color="muted" align="end" maxScale={1.2}>
              {formatValue(value)}
            </Text>
          ))}
        </View>
      </Flow>
      {dates && <DateAxis dates={dates} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: space.sm },
  axis: { minWidth: 28, justifyContent: 'space-between' },
});
