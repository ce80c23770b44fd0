import { range } from '@/rules/arithmetic';

import type { ItemId } from './items';

/** `a`, `b` and `c` are the slot indexes of the clue's items. `slotIndex` is the one that the clue names. */
type Predicate = (a: number, b: number, c: number, slotCount: number, slotIndex?: number) => boolean;

const PREDICATES = {
  before: (a, b) => a < b,
  after: (a, b) => a > b,
  directlyBefore: (a, b) => a === b - 1,
  directlyAfter: (a, b) => a === b + 1,
  at: (a, _b, _c, _slotCount, slotIndex) => a === slotIndex,
  notAt: (a, _b, _c, _slotCount, slotIndex) => a !== slotIndex,
  atEnd: (a, _b, _c, slotCount) => a === 0 || a === slotCount - 1,
  nextTo: (a, b) => Math.abs(a - b) === 1,
  between: (a, b, c) => (a - b) * (a - c) < 0,
  notNextTo: (a, b) => Math.abs(a - b) > 1,
  oneBetween: (a, b) => Math.abs(a - b) === 2,
} satisfies Record<string, Predicate>;

export type ClueKind = keyof typeof PREDICATES;

/** The number of items in a clue, where it is not 2. */
const ARITIES: Partial<Record<ClueKind, number>> = { at: 1, notAt: 1, atEnd: 1, between: 3 };

interface Relation {
  kind: ClueKind;
  slotIndex?: number;
}

export interface OrderClue<Item = ItemId> extends Relation {
  /** The subject first. */
  items: Item[];
}

/** Returns whether `clue` holds with its first, second and third item in slots `a`, `b` and `c`. */
export function testClue(clue: Relation, slotCount: number, a: number, b: number, c: number): boolean {
  return PREDICATES[clue.kind](a, b, c, slotCount, clue.slotIndex);
}

/** Returns each tuple of slot indexes, one for each item of `clue`, that satisfies it. */
export function listAssignments(clue: Relation, slotCount: number): number[][] {
  let tuples: number[][] = [[]];
  for (let count = 0; count < (ARITIES[clue.kind] ?? 2); count += 1)
    tuples = tuples.flatMap((tuple) => range(slotCount).map((slotIndex) => [...tuple, slotIndex]));
  return tuples.filter(([a, b, c]) => testClue(clue, slotCount, a, b, c));
}

export function isBrokenBy(clue: OrderClue, order: ItemId[]): boolean {
  const [a, b, c] = clue.items.map((item) => order.indexOf(item));
  return !testClue(clue, order.length, a, b, c);
}
