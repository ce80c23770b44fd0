import type { ItemId } from './items';

/** Each takes the places of the clue's items, then the place that the clue names. Places count from 0. */
const TESTS = {
  before: (a, b) => a < b,
  after: (a, b) => a > b,
  directlyBefore: (a, b) => a === b - 1,
  directlyAfter: (a, b) => a === b + 1,
  at: (a, _b, _c, place) => a === place,
  notAt: (a, _b, _c, place) => a !== place,
  nextTo: (a, b) => Math.abs(a - b) === 1,
  between: (a, b, c) => (a - b) * (a - c) < 0,
  notNextTo: (a, b) => Math.abs(a - b) > 1,
} satisfies Record<string, (a: number, b: number, c: number, place?: number) => boolean>;

export type ClueKind = keyof typeof TESTS;

export interface OrderClue<Item = ItemId> {
  kind: ClueKind;
  /** The subject first. */
  items: Item[];
  place?: number;
}

/** `places[item]` is where that item stands. */
export function holdsFor({ kind, items, place }: OrderClue<number>, places: number[]): boolean {
  return TESTS[kind](places[items[0]], places[items[1] ?? 0], places[items[2] ?? 0], place);
}

export function isBrokenBy({ kind, items, place }: OrderClue, order: ItemId[]): boolean {
  const [a, b, c] = items.map((item) => order.indexOf(item));
  return !TESTS[kind](a, b, c, place);
}
