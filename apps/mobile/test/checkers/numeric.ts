import assert from 'node:assert/strict';

import type { NumericTrial } from '@/challenges/numeric/rules';

import { evaluateTokens, findSolutions } from '../equations';
import type { Checker } from './checker';
import { BLIND_OPTION_STRATEGIES, checkOptions, minimizeCost, pickMatching } from './number-options';

/** The form that each level introduces. The last one applies to all higher levels. */
const LEVEL_FORMS = [
  /^\d\+\d(\+\d)?$/,
  /^1\d[+−]\d$/,
  /^\d\d[+−](\d|1[1-4])$/,
  /^\d×\d$/,
  /^\d\d[+−]\d\d$/,
  /^\d\d×\d$/,
  /^\d{2,3}[×÷]\d$/,
  /^\d+×\d[+−]\d+$/,
  /^\d+÷\d\+\d+$/,
  /^\d+×\d\+\d+×\d$/,
  ...Array(2).fill(/^\d\d×\d[+−]\d\d×\d$/),
  ...Array(2).fill(/^\d\d×\d\d$/),
  /^\d{3}×\d\d$/,
];

const DIGITS = [2, 3, 4, 5, 6, 7, 8, 9];

function listTokens(operands: (number | string)[], operators: string[]) {
  const tokens = [operands[0]];
  operators.forEach((operator, index) => tokens.push(operator, operands[index + 1]));
  return tokens;
}

function writeEquation({ operands, operators, unknownIndex, result }: NumericTrial): string {
  const visibleOperands = operands.map((operand, index) => (index === unknownIndex ? '?' : operand));
  return `${listTokens(visibleOperands, operators).join('')}=${unknownIndex === null ? '?' : result}`;
}

/** Picks the option that best fits the equation after `approximate` has replaced each visible number. */
function estimateWith(approximate: (operand: number, index: number) => number) {
  return minimizeCost<NumericTrial>((option, { operands, operators, unknownIndex, result }) => {
    const values = operands.map((operand, index) =>
      index === unknownIndex ? option : approximate(operand, index),
    );
    return Math.abs(
      evaluateTokens(listTokens(values, operators)) -
        (unknownIndex === null ? option : approximate(result, operands.length)),
    );
  });
}

const roundToTens = (value: number) => 10 * Math.round(value / 10);

export const numericChecker: Checker<NumericTrial, number> = {
  check(session, { level, judge }) {
    assert.equal(new Set(session.map(writeEquation)).size, 15, 'expected 15 distinct sums');
    assert.equal(
      session.filter(({ unknownIndex }) => unknownIndex !== null).length,
      4,
      'expected 4 missing operands',
    );
    const forms = LEVEL_FORMS.slice(0, level);
    const sums = session.map(({ operands, operators }) => listTokens(operands, operators).join(''));
    assert(sums.filter((sum) => forms.at(-1).test(sum)).length >= 11, "expected 11 sums of the level's form");
    session.forEach((trial, index) => {
      const { operands, operators, result } = trial;
      assert(
        forms.some((form) => form.test(sums[index])),
        `${sums[index]} belongs to a higher level`,
      );
      assert(operators[0] !== '÷' || operands[0] % operands[1] === 0, `${sums[index]} leaves a remainder`);
      assert(result > 0, `${sums[index]} is not positive`);
      const solutions = findSolutions(writeEquation(trial), trial.options);
      assert.equal(solutions.length, 1, `${sums[index]} has ${solutions.length} solutions`);
      checkOptions(trial, solutions[0], judge);
    });
  },
  blind: {
    ...BLIND_OPTION_STRATEGIES,
    'a product of the times tables': pickMatching((option) =>
      DIGITS.some((digit) => DIGITS.includes(option / digit)),
    ),
    'a single digit': pickMatching((option) => option < 10),
  },
  shortcuts: {
    'read the second operand as 5': estimateWith((operand, index) => (index === 1 ? 5 : operand)),
    'read the second operand as 8': estimateWith((operand, index) => (index === 1 ? 8 : operand)),
    'round every operand to tens': estimateWith((operand) => Math.max(1, roundToTens(operand))),
    'round operands above 10 to tens': estimateWith((operand) =>
      operand > 10 ? roundToTens(operand) : operand,
    ),
    'compute only the last digit': pickMatching((option, { answer }) => option % 10 === answer % 10),
    'compute only the parity': pickMatching((option, { answer }) => option % 2 === answer % 2),
    'a multiple of the single-digit operand': pickMatching(
      (option, { operands, unknownIndex }) =>
        unknownIndex === null && operands[1] < 10 && option % operands[1] === 0,
    ),
  },
  getPuzzleKey: ({ operands, operators, answer }) => `${operands.toSorted()} ${operators} ${answer}`,
  // On single-digit facts these two strategies are the whole calculation, not a shortcut.
  exceptions: [
    { name: 'round operands above 10 to tens', levels: [1, 4], limit: 1 },
    { name: 'compute only the last digit', levels: [1, 2, 4], limit: 1 },
  ],
};
