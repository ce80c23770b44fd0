import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { usePalette } from '@/theme/scheme';

import { getCellPosition } from '../square-grid';
import { lightsFollowed, type MemoryTrial } from './rules';

/** From one tile's centre to the next, in the drawing's units. */
const PITCH = 60;
const BOW = 0.25;

function centreOf(tile: number, side: number): [number, number] {
  const { row, column } = getCellPosition(tile, side);
  return [(column - 0.5) * PITCH, (row - 0.5) * PITCH];
}

/** A jump bows out, so that it passes beside the tiles on its way and never hides a stroke. */
function jump(from: number, to: number, side: number): string {
  const [fromX, fromY] = centreOf(from, side);
  const [toX, toY] = centreOf(to, side);
  const bend = [(fromX + toX) / 2 + (toY - fromY) * BOW, (fromY + toY) / 2 - (toX - fromX) * BOW];
  return `M${fromX},${fromY}Q${bend} ${toX},${toY}`;
}

/** The way that the lights went: solid strokes, dotted jumps between them, and the player's wrong step. */
export function Trail({ trial, taps }: { trial: MemoryTrial; taps: number[] }): ReactNode {
  const palette = usePalette();
  const { side, strokes } = trial;
  const followed = lightsFollowed(trial, taps);
  const lines = strokes.map((stroke) => `M${stroke.map((tile) => centreOf(tile, side)).join('L')}`);
  const jumps = strokes.slice(1).map(([first], before) => jump(strokes[before].at(-1)!, first, side));
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${side * PITCH} ${side * PITCH}`}>
      <G fill="none" strokeLinecap="round">
        <Path d={jumps.join('')} stroke={palette.memory} strokeWidth={2} strokeDasharray="0.1 4.5" />
        <Path d={lines.join('')} stroke={palette.memory} strokeWidth={4} />
        {followed > 0 && followed < taps.length && (
          <Path
            d={jump(taps[followed - 1], taps[followed], side)}
            stroke={palette.bad}
            strokeWidth={2.5}
            strokeDasharray="5 5"
          />
        )}
      </G>
    </Svg>
  );
}
