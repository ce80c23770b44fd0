import { seededRandom } from '@/rules/random';

import { numericRules } from '../rules';
import { workOut, writeSum } from '../sums';
import { easierSteps } from '../working';

const lines = (steps) => steps.map((step) => `${writeSum(step)} = ${step.result}`);

test('products are worked before their sum', () => {
  expect(lines(workOut({ operands: [6, 7, 8, 9], operators: ['×', '+', '×'] }))).toEqual([
    '6 × 7 = 42',
    '8 × 9 = 72',
    '42 + 72 = 114',
  ]);
});

test.each([
  [8, '+', 5, ['8 + 2 = 10', '10 + 3 = 13']],
  [3, '+', 4, []],
  [52, '−', 7, ['52 − 2 = 50', '50 − 5 = 45']],
  [81, '−', 36, ['81 − 30 = 51', '51 − 6 = 45']],
  [47, '×', 6, ['40 × 6 = 240', '7 × 6 = 42', '240 + 42 = 282']],
  [258, '÷', 6, ['240 ÷ 6 = 40', '18 ÷ 6 = 3', '40 + 3 = 43']],
])('%i %s %i is split at a round number', (left, operator, right, expected) => {
  expect(lines(easierSteps(workOut({ operands: [left, right], operators: [operator] })[0]))).toEqual(
    expected,
  );
});

test('the working of every dealt sum ends on its answer', () => {
  const trials = numericRules.levels
    .slice(0, 7)
    .flatMap((level) =>
      [1, 2, 3, 4, 5].flatMap((seed) =>
        numericRules.generateTrials(level, { random: seededRandom(seed), language: 'en' }),
      ),
    );
  const astray = trials.filter(
    (trial) => (easierSteps(workOut(trial)[0]).at(-1)?.result ?? trial.answer) !== trial.answer,
  );
  expect(astray).toEqual([]);
});
