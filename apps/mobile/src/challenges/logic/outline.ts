import { range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

import { holdsFor, type ClueKind, type OrderClue } from './clues';

/** A puzzle before its items are named: each item is the number of its right place. */
export type Outline = OrderClue<number>[];

const permutationCache: number[][][] = [[[]]];

function permutations(size: number): number[][] {
  return (permutationCache[size] ??= permutations(size - 1).flatMap((shorter) =>
    range(size).map((at) => [...shorter.slice(0, at), size - 1, ...shorter.slice(at)]),
  ));
}

function trueClue(kind: ClueKind, size: number, random: Random): OrderClue<number> {
  const solution = range(size);
  const clue =
    kind === 'at' || kind === 'notAt'
      ? { kind, items: [random.pick(solution)], place: random.pick(solution) }
      : { kind, items: random.sample(solution, kind === 'between' ? 3 : 2) };
  return holdsFor(clue, solution) ? clue : trueClue(kind, size, random);
}

/** Adds true clues, starting with one of the `opening` kind, until one order fits. At most one pins an item. */
export function drawOutline(size: number, kinds: ClueKind[], opening: ClueKind, random: Random): Outline {
  /** Clues that leave only one of the `fitting` orders, with none to spare. */
  function narrow(fitting: number[][], kind: ClueKind, allowed: ClueKind[]): Outline {
    if (fitting.length === 1) return [];
    const clue = trueClue(kind, size, random);
    const stillAllowed = kind === 'at' ? allowed.filter((other) => other !== 'at') : allowed;
    const stillFitting = fitting.filter((places) => holdsFor(clue, places));
    const later = narrow(stillFitting, random.pick(stillAllowed), stillAllowed);
    const needed = fitting.some(
      (places) => !holdsFor(clue, places) && later.every((other) => holdsFor(other, places)),
    );
    return needed ? [clue, ...later] : later;
  }
  return random.shuffle(narrow(permutations(size), opening, kinds));
}

/**
 * The habits that would solve this puzzle without reasoning: a fixed rearrangement of the items as they are first
 * mentioned, or placing the pinned item and copying the rest forwards or backwards.
 */
export function shortcutsThrough(outline: Outline, size: number): string[] {
  const mentioned = [...new Set([...outline.flatMap((clue) => clue.items), ...range(size)])];
  const pinned = outline.find((clue) => clue.kind === 'at')?.place;
  const loose = mentioned.filter((item) => item !== pinned);
  const rises = new Set(loose.slice(1).map((item, index) => item > loose[index]));
  const rearrangement = mentioned.join();
  return rises.size === 1 ? [rearrangement, rises.has(true) ? 'forwards' : 'backwards'] : [rearrangement];
}
