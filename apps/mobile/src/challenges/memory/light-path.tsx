import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { G, Path } from 'react-native-svg';

import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { GAME_COLORS, PALETTES, radius } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { getCellPosition } from '../cell-position';
import { CELL_PITCH, CellMark, getCellCenter, GridOverlay } from '../grid-overlay';
import { countCorrectTaps, type MemoryTrial } from './rules';

const LINE_COLOR = PALETTES.light.card;
const OUTLINE_COLOR = GAME_COLORS.memory.dark;
// The outline keeps the line visible on lit and unlit tiles in both themes.
const LINE_LAYERS = [
  { color: OUTLINE_COLOR, width: 10 },
  { color: LINE_COLOR, width: 7 },
];

/** A jump past other tiles is curved, so that it doesn't cross their centres or hide a stroke. */
function getJumpPath(fromTile: number, toTile: number, side: number): string {
  const [fromX, fromY] = getCellCenter(fromTile, side);
  const [toX, toY] = getCellCenter(toTile, side);
  const [dx, dy] = [toX - fromX, toY - fromY];
  const curvature = Math.hypot(dx, dy) < 2 * CELL_PITCH ? 0 : 0.25;
  return `M${fromX},${fromY}q${dx / 2 + dy * curvature},${dy / 2 - dx * curvature} ${dx},${dy}`;
}

/** Shows on `tile` its positions in `lights`, counted from 1. */
function TileNumbers({ tile, side, lights }: { tile: number; side: number; lights: number[] }): ReactNode {
  const { isCompact, sizeScale } = useWindowClass();
  const { row, column } = getCellPosition(tile, side);
  const toPercent = (cellCount: number): DimensionValue => `${(100 * cellCount) / side}%`;
  const frame = {
    top: toPercent(row - 1),
    start: toPercent(column - 1),
    width: toPercent(1),
    height: toPercent(1),
  };
  const diameter = (isCompact ? 24 : 30) * sizeScale;
  const numbers = lights.flatMap((light, index) => (light === tile ? [index + 1] : []));
  return (
    <View style={[styles.numbers, frame]}>
      {numbers.map((number) => (
        <View key={number} style={[layout.centered, styles.disc, { width: diameter, height: diameter }]}>
          <Text variant={isCompact ? 'micro' : 'label'} bold maxScale={1} style={styles.number}>
            {number}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface LightPathProps {
  trial: MemoryTrial;
  /** How many lights the path covers, from the first. */
  lightCount: number;
  /** If they end in a wrong tap, its tile and the expected one are marked. */
  taps: number[];
}

/** Draws the sequence over a sibling board: solid strokes, dotted jumps between them, and numbers. */
export function LightPath({ trial, lightCount, taps }: LightPathProps): ReactNode {
  const { side, strokes } = trial;
  const lights = strokes.flat();
  const drawnLights = lights.slice(0, lightCount);
  const startsStroke = strokes.flatMap((stroke) => stroke.map((_, index) => index === 0));
  const strokePath = drawnLights
    .map((tile, index) => `${startsStroke[index] ? 'M' : 'L'}${getCellCenter(tile, side)}`)
    .join('');
  const jumpPath = drawnLights
    .map((tile, index) =>
      index > 0 && startsStroke[index] ? getJumpPath(lights[index - 1], tile, side) : '',
    )
    .join('');
  const correctCount = countCorrectTaps(trial, taps);
  return (
    <Flow direction="ltr" aria-hidden style={StyleSheet.absoluteFill}>
      <GridOverlay side={side}>
        {LINE_LAYERS.map(({ color, width }) => (
          <G key={color} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round">
            <Path d={jumpPath} strokeWidth={width - 2} strokeDasharray="0.1 14" />
            <Path d={strokePath} />
          </G>
        ))}
        {correctCount < taps.length && (
          <>
            <CellMark cell={taps[correctCount]} side={side} mark="wrong" />
            <CellMark cell={lights[correctCount]} side={side} mark="right" />
          </>
        )}
      </GridOverlay>
      {[...new Set(drawnLights)].map((tile) => (
        <TileNumbers key={tile} tile={tile} side={side} lights={drawnLights} />
      ))}
    </Flow>
  );
}

const styles = StyleSheet.create({
  numbers: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
  disc: {
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: OUTLINE_COLOR,
    backgroundColor: LINE_COLOR,
  },
  number: { color: OUTLINE_COLOR },
});
