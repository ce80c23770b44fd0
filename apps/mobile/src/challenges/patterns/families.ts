import { range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

import type { Move, SeriesRule } from './series';

const add = (plus: number): Move => ({ times: 1, plus });
const multiply = (times: number): Move => ({ times, plus: 0 });
const chain = (start: number, ...moves: Move[]): SeriesRule => ({ starts: [start], stride: 1, moves });

function woven(...strands: SeriesRule[]): SeriesRule {
  return {
    starts: strands.flatMap(({ starts }) => starts),
    stride: 2,
    moves: strands.flatMap(({ moves }) => moves),
  };
}

const SIGNS = [1, -1];

/** One family of rules for each level, in level order. */
export const SERIES_FAMILIES = {
  smallStep: ({ int }) => chain(int(1, 20), add(int(2, 7))),
  largeStep: ({ int, pick }) =>
    pick([chain(int(2, 40), add(int(11, 19))), chain(int(70, 130), add(-int(8, 17)))]),
  ratio: ({ int, pick }) =>
    pick([2, 2, 2, 3]) === 2 ? chain(int(2, 15), multiply(2)) : chain(int(1, 3), multiply(3)),
  alternating: ({ int, pick, sample }) => {
    const [first, second] = sample([2, 3, 4, 5, 6, 7, 8, 9, 11, 12], 2);
    return chain(int(2, 40), add(first), add(second * pick(SIGNS)));
  },
  growingGap: ({ int }) => {
    const [gap, growth] = [int(1, 7), int(1, 4)];
    return chain(int(2, 20), ...range(6).map((index) => add(gap + index * growth)));
  },
  interleaved: ({ int, pick, sample }) =>
    woven(...sample([2, 3, 4, 5, 6, 7, 8, 9], 2).map((gap) => chain(int(2, 60), add(gap * pick(SIGNS))))),
  sumOfTwo: ({ int }) => ({ starts: [int(1, 12), int(2, 15)], stride: 1, moves: [] }),
  doubleAndAdd: ({ int, pick }) => chain(int(2, 12), { times: 2, plus: int(1, 5) * pick(SIGNS) }),
  multiplyThenAdd: ({ int }) => chain(int(1, 9), multiply(int(2, 3)), add(int(1, 9))),
  interleavedRatio: ({ int, pick }) => {
    const stepping = chain(int(11, 90), add(int(6, 17) * pick(SIGNS)));
    const leading = chain(int(2, 12), multiply(int(2, 3)));
    // The second strand shows three terms, too few to tell doubling from a growing gap.
    const following = chain(int(2, 12), multiply(int(3, 5)));
    return pick([woven(stepping, following), woven(leading, following), woven(leading, stepping)]);
  },
} satisfies Record<string, (random: Random) => SeriesRule>;

export type SeriesFamily = keyof typeof SERIES_FAMILIES;

export const FAMILIES_BY_LEVEL = Object.keys(SERIES_FAMILIES) as SeriesFamily[];

const SEVEN_TERMS: SeriesFamily[] = ['interleaved', 'multiplyThenAdd', 'interleavedRatio'];

export function termsShown(family: SeriesFamily): number {
  return SEVEN_TERMS.includes(family) ? 7 : 6;
}
