import { orderings } from '../../test/orderings';
import type { Phone } from '../phone';
import type { Player } from './player';

/** What each phrase means, given the places of the sentence's names and then any place that it states. */
const MEANINGS: Record<string, (...places: number[]) => boolean> = {
  'is somewhere before': (a, b) => a < b,
  'is somewhere after': (a, b) => a > b,
  'is directly before': (a, b) => b - a === 1,
  'is directly after': (a, b) => a - b === 1,
  'is in place': (a, place) => a === place,
  'is not in place': (a, place) => a !== place,
  'is directly next to': (a, b) => Math.abs(a - b) === 1,
  'is not directly next to': (a, b) => Math.abs(a - b) !== 1,
  'is somewhere between': (a, b, c) => Math.min(b, c) < a && a < Math.max(b, c),
};

function understand(sentence: string, names: string[]) {
  const [, meaning] = Object.entries(MEANINGS).find(([phrase]) => sentence.includes(phrase));
  const mentions = sentence.match(/\w+/g).filter((word) => names.includes(word) || Number(word));
  return (order: string[]) => meaning(...mentions.map((word) => Number(word) || order.indexOf(word) + 1));
}

/** Plays from the accessibility tree alone. */
export const logic: Player = async (phone, right) => {
  const [above, below] = (await phone.button('Undo').locator('../..').ariaSnapshot()).split('button "Undo"');
  const names = [...below.matchAll(/button "(\w+)"/g)].map(([, name]) => name);
  const clues = [...above.matchAll(/listitem: (.+)/g)].map(([, sentence]) => understand(sentence, names));
  const fitting = orderings(names).filter((order) => clues.every((holds) => holds(order)));
  if (fitting.length !== 1) throw new Error(`${fitting.length} orders fit:\n${above}`);
  for (const name of right ? fitting[0] : fitting[0].toReversed()) await phone.tap(phone.button(name));
};

export async function logicBlunder(phone: Phone) {
  for (const item of await phone.id(/^option-/).all()) await phone.tap(item);
}
