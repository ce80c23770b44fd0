import type { Phone } from '../phone';
import { oddOneOut, tapCells } from './cells';
import type { Player } from './player';

export const attention: Player = async (phone, right) => {
  const outlines = await phone
    .id(/^cell-/)
    .evaluateAll((cells) => cells.map((cell) => cell.querySelector('path')?.getAttribute('d')));
  const turned = oddOneOut(outlines);
  await tapCells(phone, [right ? turned : (turned + 2) % outlines.length]);
};

export async function attentionBlunder(phone: Phone) {
  await phone.tap(phone.id('cell-0'));
}
