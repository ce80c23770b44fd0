import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** A whole number from `min` to `max`, both included. */
  int(min: number, max: number): number;
  pick<T>(items: readonly T[]): T;
  shuffle<T>(items: readonly T[]): T[];
  /** `count` items from different places, in random order. */
  sample<T>(items: readonly T[], count: number): T[];
}

export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds open with nearly the same numbers; a jump separates them.
  generator.jump();

  const int = (min: number, max: number): number => uniformInt(generator, min, max);

  function sample<T>(items: readonly T[], count: number): T[] {
    const pool = [...items];
    for (let place = 0; place < Math.min(count, pool.length); place += 1) {
      const drawn = int(place, pool.length - 1);
      [pool[place], pool[drawn]] = [pool[drawn], pool[place]];
    }
    return pool.slice(0, count);
  }

  return {
    int,
    sample,
    pick: (items) => items[int(0, items.length - 1)],
    shuffle: (items) => sample(items, items.length),
  };
}
