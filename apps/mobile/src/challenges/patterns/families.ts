import { range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

import type { OptionOffsets } from '../number-options';
import type { SeriesRule, SeriesStep } from './series';

interface SeriesDraw {
  rule: SeriesRule;
  termCount: 6 | 7;
  /**
   * Always even, so that parity excludes no option. Small where a wrong rule gives nearly the answer;
   * multiples of 4, 10 or a factor where the terms' remainders or last digits repeat.
   */
  offsets: OptionOffsets;
}

const SIGNS = [1, -1];
const CLOSE_OFFSETS: OptionOffsets[] = [
  [2, 4],
  [4, 8],
];

const createAddition = (addend: number): SeriesStep => ({ factor: 1, addend });
const createScaling = (factor: number): SeriesStep => ({ factor, addend: 0 });
const createRule = (start: number, ...steps: SeriesStep[]): SeriesRule => ({
  starts: [start],
  stride: 1,
  steps,
});

function interleaveRules(first: SeriesRule, second: SeriesRule): SeriesRule {
  return { starts: [...first.starts, ...second.starts], stride: 2, steps: [...first.steps, ...second.steps] };
}

/** Few geometric series have six terms under 1,000, so they are listed and equally likely. */
const GEOMETRIC_DRAWS: Omit<SeriesDraw, 'termCount'>[] = [
  ...range(30).map((index) => ({
    rule: createRule(2 + index, createScaling(2)),
    offsets: [40, 80] as const,
  })),
  ...range(4).map((index) => ({
    rule: createRule(1 + index, createScaling(3)),
    offsets: [60, 120] as const,
  })),
  ...range(9).map((index) => ({
    rule: createRule(64 * (7 + index), createScaling(1 / 2)),
    offsets: [2, 4] as const,
  })),
];

/** One family for each of levels 1 to 10, in order, followed by the families of Endless. */
export const SERIES_GENERATORS = {
  smallStep: ({ int }) => {
    const gap = int(3, 9);
    return {
      rule: createRule(int(1, 20), createAddition(gap)),
      termCount: 6,
      offsets: gap > 4 ? [4, 8] : [2, 4],
    };
  },
  largeStep: ({ int, pick }) => ({
    rule: pick([
      createRule(int(2, 40), createAddition(int(11, 19))),
      createRule(int(100, 160), createAddition(-int(11, 17))),
    ]),
    termCount: 6,
    offsets: [pick([4, 10]), 20],
  }),
  geometric: ({ pick }) => ({ ...pick(GEOMETRIC_DRAWS), termCount: 6 }),
  alternating: ({ int, pick, sample }) => {
    const [first, second] = sample([2, 3, 4, 5, 6, 7, 8, 9, 11, 12], 2);
    const rule = createRule(int(2, 40), createAddition(first), createAddition(second * pick(SIGNS)));
    return { rule, termCount: 6, offsets: [2, 4] };
  },
  growingGap: ({ int }) => {
    const [gap, growth] = [int(1, 7), int(2, 5)];
    const steps = range(6).map((index) => createAddition(gap + index * growth));
    return { rule: createRule(int(2, 20), ...steps), termCount: 6, offsets: [2, 4] };
  },
  interleaved: ({ int, pick, sample }) => {
    const [first, second] = sample([3, 4, 5, 6, 7, 8, 9], 2).map((gap) =>
      createRule(int(2, 60), createAddition(gap * pick(SIGNS))),
    );
    return { rule: interleaveRules(first, second), termCount: 7, offsets: pick(CLOSE_OFFSETS) };
  },
  sumOfTwo: ({ int, pick }) => ({
    rule: { starts: [int(1, 12), int(2, 15)], stride: 1, steps: [] },
    termCount: 6,
    offsets: [4, pick([10, 20])],
  }),
  doubleAndAdd: ({ int, pick }) => ({
    rule: createRule(int(2, 14), { factor: 2, addend: int(3, 9) * pick(SIGNS) }),
    termCount: 6,
    offsets: [4, pick([10, 20])],
  }),
  multiplyThenAdd: ({ int }) => {
    const factor = int(2, 3);
    const rule = createRule(int(1, 9), createScaling(factor), createAddition(int(1, 9)));
    return { rule, termCount: 7, offsets: [4 * factor, 20 * factor] };
  },
  interleavedRatio: ({ int, pick }) => {
    const linear = createRule(int(11, 90), createAddition(int(6, 17) * pick(SIGNS)));
    const geometric = createRule(int(2, 12), createScaling(int(2, 3)));
    if (int(1, 3) === 1) return { rule: interleaveRules(geometric, linear), termCount: 7, offsets: [4, 8] };
    // The second series shows three terms, too few to distinguish doubling from a growing gap.
    const factor = int(3, 5);
    const rule = interleaveRules(pick([linear, geometric]), createRule(int(2, 12), createScaling(factor)));
    return { rule, termCount: 7, offsets: [4 * factor, 20 * factor] };
  },
  threeSteps: ({ int, pick, sample }) => {
    const steps = sample(range(17), 3).map((index) => createAddition((3 + index) * pick(SIGNS)));
    return { rule: createRule(int(10, 70), ...steps), termCount: 7, offsets: pick(CLOSE_OFFSETS) };
  },
  sumOfThree: ({ int, pick }) => ({
    rule: { starts: [int(1, 9), int(1, 9), int(2, 12)], stride: 1, steps: [] },
    termCount: 7,
    offsets: [4, pick([10, 20])],
  }),
  acceleratingGap: ({ int, pick }) => {
    const [gap, growth, acceleration] = [int(1, 7), int(1, 5), int(1, 4)];
    const steps = range(7).map((index) =>
      createAddition(gap + growth * index + (acceleration * index * (index - 1)) / 2),
    );
    return { rule: createRule(int(1, 12), ...steps), termCount: 7, offsets: pick(CLOSE_OFFSETS) };
  },
} satisfies Record<string, (random: Random) => SeriesDraw>;

export type SeriesFamily = keyof typeof SERIES_GENERATORS;

export const SERIES_FAMILIES = Object.keys(SERIES_GENERATORS) as SeriesFamily[];
