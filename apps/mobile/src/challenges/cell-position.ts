/** Returns the row and column of `cell` on a square board, counted from 1 as a player would. */
export function getCellPosition(cell: number, side: number): { row: number; column: number } {
  return { row: Math.floor(cell / side) + 1, column: (cell % side) + 1 };
}
