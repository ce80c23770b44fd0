import { range } from '@/rules/arithmetic';

import { parseEquation } from '../../../../test/equations';
import { generateLevelTrials } from '../../../../test/level-trials';
import { writeWithResult } from '../expressions';
import { numericRules } from '../rules';
import { listWorkingSteps } from '../working';

const trials = range(15).flatMap((index) => generateLevelTrials(numericRules, index + 1, 30));

test.each([
  ['5 + 8 = ?', 13, '8 + 2 = 10, 10 + 3 = 13'],
  ['3 + 4 = ?', 7, '4 + 2 = 6, 6 + 1 = 7'],
  ['43 + 5 = ?', 48, '3 + 5 = 8, 40 + 8 = 48'],
  ['52 − 7 = ?', 45, '52 − 2 = 50, 50 − 5 = 45'],
  ['81 − 36 = ?', 45, '81 − 30 = 51, 51 − 6 = 45'],
  ['7 × 8 = ?', 56, '5 × 7 = 35, 3 × 7 = 21, 35 + 21 = 56'],
  ['47 × 6 = ?', 282, '40 × 6 = 240, 7 × 6 = 42, 240 + 42 = 282'],
  ['258 ÷ 6 = ?', 43, '240 ÷ 6 = 40, 18 ÷ 6 = 3, 40 + 3 = 43'],
  ['6 × 7 + 8 × 9 = ?', 114, '6 × 7 = 42, 8 × 9 = 72, 42 + 72 = 114'],
  ['? × 7 = 56', 8, '56 ÷ 7 = 8'],
  ['? − 23 = 41', 64, '41 + 23 = 64'],
  ['83 − ? = 41', 42, '83 − 41 = 42'],
  ['? ÷ 6 = 43', 258, '43 × 6 = 258'],
  ['9 × 7 − ? = 38', 25, '9 × 7 = 63, 63 − 38 = 25'],
  ['6 × 7 + 8 × ? = 114', 9, '6 × 7 = 42, 114 − 42 = 72, 72 ÷ 8 = 9'],
])('works out %s as %i', (equation, answer, expected) => {
  expect(listWorkingSteps(parseEquation(equation, answer)).map(writeWithResult).join(', ')).toBe(expected);
});

test('the working of every generated sum ends on its answer', () => {
  expect(trials.filter((trial) => listWorkingSteps(trial).at(-1).result !== trial.answer)).toEqual([]);
});

test('no working has a negative or fractional number', () => {
  const values = trials.flatMap(listWorkingSteps).flatMap(({ operands, result }) => [...operands, result]);
  expect(values.filter((value) => value < 0 || !Number.isInteger(value))).toEqual([]);
});
