import { listAssignments, type OrderClue } from './clues';
import type { ItemId } from './items';
import { minimizeList } from './minimize';

/** For each item index, a bitmask of the slots that the item can still be in. */
export type Domains = number[];

/** A clue, as it applies to one of its items. */
export interface Constraint {
  clue: OrderClue;
  itemIndex: number;
  /** The indexes of all the clue's items. */
  operands: number[];
  /** The assignments that satisfy the clue, as one slot bit for each operand. */
  tuples: number[][];
}

export interface Placement {
  /** `onlySlot`: the item has one slot left. `onlyItem`: the slot has one item left. */
  rule: 'onlySlot' | 'onlyItem';
  itemIndex: number;
  slotBit: number;
}

const tupleCache: Record<string, number[][]> = {};

function listTuples(clue: OrderClue, slotCount: number): number[][] {
  return (tupleCache[`${clue.kind},${clue.slotIndex},${slotCount}`] ??= listAssignments(clue, slotCount).map(
    (tuple) => tuple.map((index) => 1 << index),
  ));
}

export function listConstraints(clues: OrderClue[], items: ItemId[]): Constraint[] {
  return clues.flatMap((clue) => {
    const operands = clue.items.map((item) => items.indexOf(item));
    const tuples = listTuples(clue, items.length);
    return operands.map((itemIndex) => ({ clue, itemIndex, operands, tuples }));
  });
}

function getLowestBit(mask: number): number {
  return mask & -mask;
}

function countBits(mask: number): number {
  return mask === 0 ? 0 : 1 + countBits(mask & (mask - 1));
}

/** Returns the slots of the constraint's item for which the other items can still satisfy the clue. */
export function getSupportedSlots(domains: Domains, { itemIndex, operands, tuples }: Constraint): number {
  const operandIndex = operands.indexOf(itemIndex);
  let mask = 0;
  for (const tuple of tuples) {
    let index = 0;
    while (index < tuple.length && tuple[index] & domains[operands[index]]) index += 1;
    if (index === tuple.length) mask |= tuple[operandIndex];
  }
  return mask;
}

export function setDomain(domains: Domains, itemIndex: number, mask: number): Domains {
  const next = domains.slice();
  next[itemIndex] = mask;
  return next;
}

export function applyConstraint(domains: Domains, constraint: Constraint): Domains {
  return setDomain(domains, constraint.itemIndex, getSupportedSlots(domains, constraint));
}

export function applyPlacement(domains: Domains, { itemIndex, slotBit }: Placement): Domains {
  return domains.map((mask, index) => (index === itemIndex ? slotBit : mask & ~slotBit));
}

export function findPlacement(domains: Domains, unplacedIndexes: number[]): Placement | null {
  let seenSlots = 0;
  let sharedSlots = 0;
  for (const itemIndex of unplacedIndexes) {
    const mask = domains[itemIndex];
    if (mask === getLowestBit(mask)) return { rule: 'onlySlot', itemIndex, slotBit: mask };
    sharedSlots |= seenSlots & mask;
    seenSlots |= mask;
  }
  const slotBit = getLowestBit(seenSlots & ~sharedSlots);
  return slotBit
    ? { rule: 'onlyItem', itemIndex: domains.findIndex((mask) => mask & slotBit), slotBit }
    : null;
}

/** Returns the constraints that exclude a slot, starting with those that leave the fewest. */
function listEffectiveConstraints(domains: Domains, constraints: Constraint[]): Constraint[] {
  return constraints
    .map((constraint) => ({ constraint, mask: getSupportedSlots(domains, constraint) }))
    .filter(({ constraint, mask }) => mask !== domains[constraint.itemIndex])
    .sort((a, b) => countBits(a.mask) - countBits(b.mask))
    .map(({ constraint }) => constraint);
}

/** Returns a minimal sequence of constraints that forces a placement. It is empty if propagation stalls. */
export function findChain(
  initialDomains: Domains,
  unplacedIndexes: number[],
  constraints: Constraint[],
): Constraint[] {
  const chain: Constraint[] = [];
  let queue: Constraint[] = [];
  let domains = initialDomains;
  while (!findPlacement(domains, unplacedIndexes)) {
    if (queue.length === 0) queue = listEffectiveConstraints(domains, constraints);
    const constraint = queue.shift();
    if (!constraint) return [];
    chain.push(constraint);
    domains = applyConstraint(domains, constraint);
  }
  return minimizeList(
    chain,
    (subset) => findPlacement(subset.reduce(applyConstraint, initialDomains), unplacedIndexes) !== null,
  );
}
