import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { GAME_COLORS, PALETTES } from '@/theme/tokens';

import { countMaxDigits, DIGIT_WIDTH_EM, getNumberTextStyle } from '../number-metrics';
import { localizeSigns } from '../signs';
import type { PatternsTrial } from './rules';
import { expandSeries, formatSeriesStep, listGaps, type SeriesLink } from './series';
import { getLinkArc, HALF_HEIGHT_EM, layOutTiles, TILE_HEIGHT_EM } from './series-layout';

// The board has the same colours in both themes.
const LIGHT_COLOR = PALETTES.light.onCover;
const DARK_COLOR = GAME_COLORS.patterns.lip;
const MAX_LABEL_WIDTH_EM = 1.66;
const LABEL_PADDING_EM = 0.5;
const MAX_LABEL_SIZE_EM = 0.72;

/** How much of the solution is drawn: nothing, the gaps, the steps between the given terms, or all of it. */
export type SeriesDetail = 'terms' | 'gaps' | 'steps' | 'solution';

function listLinks({ terms, rule }: PatternsTrial, detail: SeriesDetail): SeriesLink[] {
  if (detail === 'terms') return [];
  if (detail === 'gaps') return listGaps(terms, rule.stride);
  return expandSeries(rule, terms.length + (detail === 'solution' ? 1 : 0)).links;
}

interface TileProps {
  text: string;
  left: number;
  width: number;
  em: number;
  isUnknown?: boolean;
}

function Tile({ text, left, width, em, isUnknown }: TileProps): ReactNode {
  const [color, backgroundColor] = isUnknown ? [LIGHT_COLOR, DARK_COLOR] : [DARK_COLOR, LIGHT_COLOR];
  const bounds = { left: left * em, width: width * em, height: TILE_HEIGHT_EM * em };
  return (
    <View style={[layout.centered, styles.absolute, bounds, { borderRadius: em / 2, backgroundColor }]}>
      <Text bold align="center" style={[getNumberTextStyle(em), { color }]}>
        {text}
      </Text>
    </View>
  );
}

/** A step with two parts, such as "×2−7", takes two lines, so that neighbouring labels do not touch. */
function LinkLabel({ text, x, y, em }: { text: string; x: number; y: number; em: number }): ReactNode {
  const lines = text.split(/(?=[+−])/);
  const widthPerFontSize = Math.max(...lines.map((line) => line.length)) * DIGIT_WIDTH_EM + LABEL_PADDING_EM;
  const fontSize = em * Math.min(MAX_LABEL_SIZE_EM, MAX_LABEL_WIDTH_EM / widthPerFontSize);
  const lineHeight = fontSize * 1.1;
  const width = widthPerFontSize * fontSize;
  const height = lines.length * lineHeight + fontSize / 4;
  const bounds = { left: x * em - width / 2, top: (HALF_HEIGHT_EM + y) * em - height / 2, width, height };
  return (
    <View style={[layout.centered, styles.absolute, styles.label, bounds, { borderRadius: em / 2.5 }]}>
      <Text bold color="onCover" align="center" style={{ fontSize, lineHeight }}>
        {lines.join('\n')}
      </Text>
    </View>
  );
}

interface SeriesDiagramProps {
  trial: PatternsTrial;
  detail: SeriesDetail;
  width: number;
  maxFontSize: number;
  testID?: string;
}

/** A series as one row of tiles that fits `width`. The last tile is the number to find. */
export function SeriesDiagram({ trial, detail, width, maxFontSize, testID }: SeriesDiagramProps): ReactNode {
  const { language } = useLocale();
  const { terms, options, answer } = trial;
  // The last tile fits any option, so that its width does not reveal the answer.
  const { tiles, rowWidth } = layOutTiles([
    ...terms.map((term) => String(term).length),
    countMaxDigits(options),
  ]);
  const em = Math.min(maxFontSize, width / rowWidth);
  const arcs = listLinks(trial, detail).map((link) => ({
    ...getLinkArc(link, tiles),
    text: localizeSigns(formatSeriesStep(link), language),
  }));
  return (
    <View style={{ width: rowWidth * em, height: 2 * HALF_HEIGHT_EM * em }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
        <Svg width="100%" height="100%" viewBox={`0 ${-HALF_HEIGHT_EM} ${rowWidth} ${2 * HALF_HEIGHT_EM}`}>
          <Path
            d={arcs.map(({ path }) => path).join('')}
            fill="none"
            stroke={DARK_COLOR}
            strokeWidth={0.09}
          />
        </Svg>
        <Tile
          {...tiles[terms.length]}
          text={detail === 'solution' ? String(answer) : '?'}
          em={em}
          isUnknown
        />
        {arcs.map(({ text, x, y }, index) => (
          <LinkLabel key={index} text={text} x={x} y={y} em={em} />
        ))}
      </View>
      <View
        testID={testID}
        accessible
        role="img"
        aria-label={terms.join(', ')}
        style={[StyleSheet.absoluteFill, styles.layer]}
      >
        {terms.map((term, index) => (
          <Tile key={index} {...tiles[index]} text={String(term)} em={em} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'center' },
  absolute: { position: 'absolute' },
  label: { backgroundColor: DARK_COLOR },
});
