import type { ReactNode } from 'react';

import { range } from '@/rules/arithmetic';

import { SquareGrid } from '../square-grid';
import { LightTile, type TileInput } from './tile';

interface LightBoardProps {
  side: number;
  litTiles: (number | undefined)[];
  input?: TileInput;
}

export function LightBoard({ side, litTiles, input }: LightBoardProps): ReactNode {
  // Keyed by column, so that every tile stays mounted in its row when the board grows.
  const tiles = range(side * side).map((tile) => (
    <LightTile key={tile % side} tile={tile} side={side} isLit={litTiles.includes(tile)} input={input} />
  ));
  return <SquareGrid side={side} cells={tiles} />;
}
