import { range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

import { listAssignments, testClue, type ClueKind, type OrderClue } from './clues';
import type { ItemId } from './items';
import { minimizeList } from './minimize';

interface CandidateClue {
  /** Its items are their indexes in the solution. */
  clue: OrderClue<number>;
  /** The permutations that satisfy `clue`, as one bit for each. Computed on first use. */
  bitset?: bigint;
}

const permutationCache: number[][][] = [[[]]];
const candidateCache: Record<string, CandidateClue[]> = {};

/** Each permutation has the slot index of each item. */
function listPermutations(size: number): number[][] {
  return (permutationCache[size] ??= listPermutations(size - 1).flatMap((shorter) =>
    range(size).map((index) => [...shorter.slice(0, index), size - 1, ...shorter.slice(index)]),
  ));
}

/** Returns every clue of `kind` that is true of the solution. */
function listCandidates(kind: ClueKind, size: number): CandidateClue[] {
  const namesSlot = kind === 'at' || kind === 'notAt';
  return (candidateCache[kind + size] ??= (
    namesSlot ? range(size).map((slotIndex) => ({ kind, slotIndex })) : [{ kind }]
  ).flatMap((relation) =>
    listAssignments(relation, size).map((items) => ({ clue: { ...relation, items } })),
  ));
}

function computeBitset(clue: OrderClue<number>, size: number): bigint {
  const [a, b = a, c = a] = clue.items;
  const bits = listPermutations(size).map((slots) =>
    testClue(clue, size, slots[a], slots[b], slots[c]) ? '1' : '0',
  );
  return BigInt(`0b${bits.join('')}`);
}

function hasOneSolution(candidates: CandidateClue[], size: number): boolean {
  let intersection = -1n;
  for (const candidate of candidates)
    intersection &= candidate.bitset ??= computeBitset(candidate.clue, size);
  // Clears the lowest bit, which leaves 0 if it was the only one.
  return (intersection & (intersection - 1n)) === 0n;
}

/**
 * Generates clues that only `order` satisfies, starting with one of `firstKind`.
 * No clue is redundant, and at most one is of the kind `at`.
 */
export function generateClues(
  order: ItemId[],
  kinds: ClueKind[],
  firstKind: ClueKind,
  random: Random,
): OrderClue[] {
  const size = order.length;
  const selected: CandidateClue[] = [];
  let allowedKinds = kinds;
  for (let kind = firstKind; !hasOneSolution(selected, size); kind = random.pick(allowedKinds)) {
    selected.push(random.pick(listCandidates(kind, size)));
    if (kind === 'at') allowedKinds = kinds.filter((other) => other !== 'at');
  }
  return random
    .shuffle(minimizeList(selected, (subset) => hasOneSolution(subset, size)))
    .map(({ clue }) => ({ ...clue, items: clue.items.map((index) => order[index]) }));
}
