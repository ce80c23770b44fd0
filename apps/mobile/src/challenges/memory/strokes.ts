import { range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

import { getCellPosition } from '../cell-position';

const DIRECTIONS = [-1, 0, 1]
  .flatMap((rowStep) => [-1, 0, 1].map((columnStep) => ({ rowStep, columnStep })))
  .filter(({ rowStep, columnStep }) => rowStep !== 0 || columnStep !== 0);

/** If strokes avoided all earlier lights, the end of a long sequence would follow by elimination. */
const RECENT_LIGHT_COUNT = 10;

const strokeCache: Record<string, number[][]> = {};

/** Returns every straight line of `length` adjacent tiles, in both directions. */
function listStrokes(length: number, side: number): number[][] {
  const isOnBoard = (start: number, step: number): boolean => {
    const end = start + step * (length - 1);
    return end >= 1 && end <= side;
  };
  return (strokeCache[`${length} ${side}`] ??= range(side * side).flatMap((firstTile) => {
    const { row, column } = getCellPosition(firstTile, side);
    return DIRECTIONS.filter(
      ({ rowStep, columnStep }) => isOnBoard(row, rowStep) && isOnBoard(column, columnStep),
    ).map(({ rowStep, columnStep }) =>
      range(length).map((index) => firstTile + index * (rowStep * side + columnStep)),
    );
  }));
}

function countSharedTiles(stroke: number[], tiles: number[]): number {
  return stroke.reduce((count, tile) => (tiles.includes(tile) ? count + 1 : count), 0);
}

/**
 * Returns one straight stroke for each of `strokeLengths`, in random order. No tile lights twice in a row, and
 * each stroke crosses recent lights as little as it can, so that the path stays readable.
 */
export function generateStrokes(strokeLengths: number[], side: number, random: Random): number[][] {
  const strokes: number[][] = [];
  let recentLights: number[] = [];
  for (const length of random.shuffle(strokeLengths)) {
    const lastLight = recentLights.at(-1);
    const candidates = listStrokes(length, side).filter((candidate) => candidate[0] !== lastLight);
    const overlaps = candidates.map((candidate) => countSharedTiles(candidate, recentLights));
    const minOverlap = Math.min(...overlaps);
    const stroke = random.pick(candidates.filter((_, index) => overlaps[index] === minOverlap));
    strokes.push(stroke);
    recentLights = [...recentLights, ...stroke].slice(-RECENT_LIGHT_COUNT);
  }
  return strokes;
}
