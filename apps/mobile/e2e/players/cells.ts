import type { Phone } from '../phone';

/** Taps cells of the board in turn, after one look at where they are. */
export async function tapCells(phone: Phone, cells: number[]) {
  const centres = await phone.id(/^cell-/).evaluateAll((board) => {
    for (const corner of [board[board.length - 1], board[0]]) corner.scrollIntoView({ block: 'nearest' });
    return board
      .map((cell) => cell.getBoundingClientRect())
      .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 }));
  });
  for (const cell of cells) await phone.page.mouse.click(centres[cell].x, centres[cell].y);
}

/** The place of the one look that no other cell shares, or -1. */
export function oddOneOut(looks: unknown[]) {
  return looks.findIndex((look) => looks.indexOf(look) === looks.lastIndexOf(look));
}
