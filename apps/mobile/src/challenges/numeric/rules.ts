import { TOP_LEVEL } from '@/rules/categories';
import type { Random } from '@/rules/random';

import type { ChallengeRules, LevelConfig } from '../challenge';
import { drawDistinct } from '../dealing';
import { createOptions } from '../number-options';
import { computeResult, type Equation, type Expression } from './expressions';
import { ADJACENT_OFFSETS, ONES_AND_TENS_OFFSETS, SUM_GENERATORS, type SumKind } from './kinds';
import { listWorkingSteps } from './working';

const TRIAL_COUNT = 15;
const MISSING_OPERAND_COUNT = 4;
const ENDLESS_LEVELS_PER_KIND = 2;
const ENDLESS_TIME_FACTOR = 0.95;
const MIN_TIME_LIMIT_MS = 2000;

export interface NumericParams {
  kind: Exclude<SumKind, 'threeDigits'>;
  /** The session has one sum for each entry. All its other sums are of `kind`. */
  extraKinds: SumKind[];
}

export interface NumericTrial extends Equation {
  answer: number;
  options: number[];
}

const LEVEL_PARAMS: NumericParams[] = [
  { kind: 'digits', extraKinds: ['threeDigits', 'threeDigits', 'threeDigits', 'threeDigits'] },
  { kind: 'small', extraKinds: ['digits', 'threeDigits'] },
  { kind: 'twoDigitPlusSmall', extraKinds: [] },
  { kind: 'tables', extraKinds: ['small', 'twoDigitPlusSmall', 'twoDigitPlusSmall', 'twoDigitPlusSmall'] },
  { kind: 'twoDigitPlusTwoDigit', extraKinds: ['twoDigitPlusSmall', 'tables'] },
  { kind: 'twoDigitTimesDigit', extraKinds: ['tables', 'twoDigitPlusTwoDigit'] },
  { kind: 'largeProductOrQuotient', extraKinds: ['twoDigitPlusTwoDigit', 'twoDigitTimesDigit'] },
  { kind: 'productAndTerm', extraKinds: ['twoDigitTimesDigit', 'largeProductOrQuotient'] },
  { kind: 'quotientAndTerm', extraKinds: ['largeProductOrQuotient', 'productAndTerm'] },
  { kind: 'twoProducts', extraKinds: ['productAndTerm', 'quotientAndTerm'] },
];

const ENDLESS_KINDS = ['twoLargeProducts', 'twoDigitTimesTwoDigit', 'threeDigitTimesTwoDigit'] as const;

/** A long sum hides its last operand. A short one hides one of its longest, which has the most possible values. */
function pickUnknownIndex({ operands }: Expression, random: Random): number {
  if (operands.length > 2) return operands.length - 1;
  return String(operands[0]).length > String(operands[1]).length ? 0 : random.int(0, 1);
}

/** Returns null if the sum is unusable: it has a round operand, or its result or answer is too small. */
function drawTrial(kind: SumKind, hidesOperand: boolean, random: Random): NumericTrial | null {
  const { offsets, ...expression } = SUM_GENERATORS[kind](random);
  const result = computeResult(expression);
  if (result < 2 || expression.operands.some((operand) => operand % 10 === 0)) return null;
  const unknownIndex = hidesOperand ? pickUnknownIndex(expression, random) : null;
  const answer = unknownIndex === null ? result : expression.operands[unknownIndex];
  const operandOffsets = answer < 20 ? ADJACENT_OFFSETS : ONES_AND_TENS_OFFSETS;
  const options = createOptions(answer, hidesOperand ? operandOffsets : offsets, random);
  return options && { ...expression, result, unknownIndex, answer, options };
}

/** Ignores the order of the operands, because 3 × 4 and 4 × 3 are the same sum to a player. */
function getPuzzleKey({ operands, operators, answer }: NumericTrial): string {
  return `${[...operands].sort()} ${operators} ${answer}`;
}

function getEndlessLevel(level: number): LevelConfig<NumericParams> {
  const index = level - TOP_LEVEL - 1;
  const kindIndex = Math.min(Math.floor(index / ENDLESS_LEVELS_PER_KIND), ENDLESS_KINDS.length - 1);
  return {
    trials: TRIAL_COUNT,
    timeLimitMs: Math.max(1000 * Math.round(15 * ENDLESS_TIME_FACTOR ** index), MIN_TIME_LIMIT_MS),
    params: { kind: ENDLESS_KINDS[kindIndex], extraKinds: [] },
  };
}

export const numericRules: ChallengeRules<NumericParams, NumericTrial, number> = {
  levels: LEVEL_PARAMS.map((params, index) => ({
    trials: TRIAL_COUNT,
    timeLimitMs: index < 7 ? 10_000 : 15_000,
    params,
  })),
  getEndlessLevel,

  generateTrials({ trials, params: { kind, extraKinds } }, { random }) {
    const session = drawDistinct(
      trials,
      (index) => drawTrial(extraKinds[index] ?? kind, index >= trials - MISSING_OPERAND_COUNT, random),
      getPuzzleKey,
    );
    return random.shuffle(session);
  },

  judge: (trial, answer) => answer === trial.answer,
  getPuzzleKey,
  countHints: (trial) => listWorkingSteps(trial).length,
  selectExamples: (session) => session.filter(({ unknownIndex }) => unknownIndex === null).slice(0, 1),
};
