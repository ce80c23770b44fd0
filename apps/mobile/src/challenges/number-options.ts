import type { Random } from '@/rules/random';

/** The options are a, a + d, a + e and a + d + e, so a shortcut that resolves only `d` or only `e` leaves two. */
export type OptionOffsets = readonly [d: number, e: number];

/**
 * Returns four shuffled options, among which `answer` is equally likely at each rank.
 * Returns null if `answer` is too small to be the highest of four positive options.
 */
export function createOptions(answer: number, [d, e]: OptionOffsets, random: Random): number[] | null {
  if (answer <= d + e) return null;
  const offsets = [0, d, e, d + e];
  const lowest = answer - random.pick(offsets);
  return random.shuffle(offsets.map((offset) => lowest + offset));
}
