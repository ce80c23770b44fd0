import { range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

const OPTION_COUNT = 4;

/** Draws until it has `count` items with different keys. `draw` may return null to be asked again. */
export function drawDistinct<T>(
  count: number,
  draw: (index: number) => T | null,
  keyOf: (item: T) => string,
): T[] {
  const drawn = new Map<string, T>();
  while (drawn.size < count) {
    const item = draw(drawn.size);
    if (item !== null && !drawn.has(keyOf(item))) drawn.set(keyOf(item), item);
  }
  return [...drawn.values()];
}

/**
 * Four evenly spaced numbers in shuffled places. The answer is as likely to be the lowest as any other, so the
 * options alone say nothing. An answer of three steps or more keeps them all from going negative.
 */
export function spacedOptions(answer: number, step: number, random: Random): number[] {
  const lowest = answer - step * random.int(0, OPTION_COUNT - 1);
  return random.shuffle(range(OPTION_COUNT).map((rank) => lowest + rank * step));
}
