import type { Random } from '@/rules/random';

import type { ChallengeRules } from '../challenge';
import { drawDistinct, spacedOptions } from '../dealing';
import { workOut, type Operator, type Sum } from './sums';

const PLUS_OR_MINUS: Operator[] = ['+', '−'];

/** A dividend and a divisor that leave no remainder. */
function exactDivision(quotient: number, divisor: number): number[] {
  return [quotient * divisor, divisor];
}

/** One kind of sum for each level, in level order. */
const KINDS = {
  digits: ({ int }) => ({ operands: [int(2, 9), int(2, 9)], operators: ['+'] }),
  small: ({ int, pick }) => ({ operands: [int(6, 20), int(2, 9)], operators: [pick(PLUS_OR_MINUS)] }),
  tensAndDigit: ({ int, pick }) => ({ operands: [int(25, 99), int(3, 9)], operators: [pick(PLUS_OR_MINUS)] }),
  tables: ({ int }) => ({ operands: [int(3, 12), int(3, 9)], operators: ['×'] }),
  tens: ({ int, pick }) => ({ operands: [int(23, 99), int(13, 69)], operators: [pick(PLUS_OR_MINUS)] }),
  tensTimesDigit: ({ int }) => ({ operands: [int(13, 39), int(3, 7)], operators: ['×'] }),
  larger: ({ int, pick }) =>
    pick<Sum>([
      { operands: [int(41, 89), int(4, 9)], operators: ['×'] },
      { operands: exactDivision(int(31, 89), int(3, 9)), operators: ['÷'] },
    ]),
  productAndTerm: ({ int, pick }) => ({
    operands: [int(6, 15), int(4, 9), int(11, 49)],
    operators: ['×', pick(PLUS_OR_MINUS)],
  }),
  quotientAndTerm: ({ int }) => ({
    operands: [...exactDivision(int(12, 39), int(3, 9)), int(21, 79)],
    operators: ['÷', '+'],
  }),
  twoProducts: ({ int }) => ({
    operands: [int(6, 16), int(3, 9), int(6, 16), int(3, 9)],
    operators: ['×', '+', '×'],
  }),
} satisfies Record<string, (random: Random) => Sum>;

export interface NumericParams {
  kind: keyof typeof KINDS;
  /** The gap between options. At 10, they share their last digit, so it gives nothing away. */
  step: number;
}

export interface NumericTrial extends Sum {
  answer: number;
  options: number[];
}

/** 3 × 4 and 4 × 3 are the same sum to a player. */
function identity({ operands, operators }: Sum): string {
  return `${[...operands].sort()} ${operators}`;
}

export const numericRules: ChallengeRules<NumericParams, NumericTrial, number> = {
  levels: (Object.keys(KINDS) as NumericParams['kind'][]).map((kind, index) => ({
    trials: 15,
    timeLimitMs: index < 7 ? 10_000 : 15_000,
    params: { kind, step: index < 2 ? 1 : 10 },
  })),

  generateTrials({ trials, params: { kind, step } }, { random }) {
    const draw = (): NumericTrial | null => {
      const sum: Sum = KINDS[kind](random);
      const [{ result: answer }] = workOut(sum).slice(-1);
      return answer > 3 * step ? { ...sum, answer, options: spacedOptions(answer, step, random) } : null;
    };
    return drawDistinct(trials, draw, identity);
  },

  judge: (trial, answer) => answer === trial.answer,
};
