import { range } from '@/rules/arithmetic';

import { getCellPosition } from '../cell-position';
import type { AttentionTrial } from './rules';

interface Quadrant {
  name: `${'top' | 'bottom'}${'Left' | 'Right'}`;
  cells: number[];
}

/** Returns the quadrant that contains the odd cell. On a grid with an odd side, quadrants overlap. */
export function getTargetQuadrant({ side, oddCell }: AttentionTrial): Quadrant {
  const size = Math.ceil(side / 2);
  const { row, column } = getCellPosition(oddCell, side);
  const [isTop, isLeft] = [row <= size, column <= size];
  const firstCell = (isTop ? 0 : side - size) * side + (isLeft ? 0 : side - size);
  return {
    name: `${isTop ? 'top' : 'bottom'}${isLeft ? 'Left' : 'Right'}`,
    cells: range(size * size).map((index) => firstCell + Math.floor(index / size) * side + (index % size)),
  };
}
