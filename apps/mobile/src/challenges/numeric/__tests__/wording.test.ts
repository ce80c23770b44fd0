import { createTranslator } from '@/i18n/translator';
import { range } from '@/rules/arithmetic';

import { parseEquation } from '../../../../test/equations';
import { numericRules } from '../rules';
import { describeSumHint, explainSum, getNumericTip } from '../wording';

const { t } = createTranslator('en');

function listHints(equation, answer, language = 'en') {
  const trial = parseEquation(equation, answer);
  return range(numericRules.countHints(trial)).map((index) =>
    describeSumHint(trial, index + 1, language, t).replaceAll('\u00A0', ' '),
  );
}

describe('hints', () => {
  test('pose one step at a time, and leave the last unsolved', () => {
    expect(listHints('47 × 6 = ?', 282)).toEqual([
      'Start with 40 × 6.',
      '40 × 6 = 240. Now work out 7 × 6.',
      '7 × 6 = 42. Now work out 240 + 42.',
    ]);
  });

  test("pose the inverse of a missing operand, in the language's signs", () => {
    expect(listHints('? × 7 = 56', 8, 'de')).toEqual(['Work backwards: what is 56 : 7?']);
  });

  test('isolate a sum from right-to-left text', () => {
    expect(listHints('52 − 7 = ?', 45, 'ar')[0]).toContain('\u206652 − 2\u2069');
  });
});

test.each([
  [
    '9 × 7 − 25 = ?',
    38,
    48,
    ['Multiply and divide before you add or subtract.', 'Your answer was 10 too high.'],
  ],
  ['2 + 3 + 4 = ?', 9, 8, ['Your answer was 1 too low.']],
  ['? × 7 = 56', 8, null, ['Work backwards from the result to find a missing number.']],
])('explains %s, which is %i, after the answer %p', (equation, answer, given, expected) => {
  expect(explainSum(parseEquation(equation, answer), given, t).why).toEqual(expected);
});

describe('the tip', () => {
  const createMiss = (equation, answer, given) => ({ trial: parseEquation(equation, answer), answer: given });

  test.each([
    ['were off by exactly 10', 'cross a ten', createMiss('47 + 38 = ?', 85, 75)],
    ['were additions', 'Start from the larger', createMiss('47 + 38 = ?', 85, 84)],
    ['were subtractions', 'Subtract in parts', createMiss('17 − 7 = ?', 10, 11)],
    ['were multiplications', 'Split the larger', createMiss('47 × 6 = ?', 282, 272)],
    ['had a missing number', 'Work backwards', createMiss('? × 7 = 56', 8, 9)],
    ['took more than one step', 'Finish one step', createMiss('9 × 7 − 25 = ?', 38, 48)],
  ])('finds that 2 of 3 misses %s', (finding, advice, miss) => {
    expect(getNumericTip([miss, createMiss('258 ÷ 6 = ?', 43, 44), miss], t)).toEqual({
      finding: `2 of your 3 misses ${finding}.`,
      advice: expect.stringContaining(advice),
    });
  });

  test('counts the timeouts if they are most of the misses', () => {
    const misses = [null, 8, null].map((given) => createMiss('4 + 3 = ?', 7, given));
    expect(getNumericTip(misses, t).finding).toBe('2 of your 3 misses ran out of time.');
  });

  test('names the harder kind of sum on a tie', () => {
    const misses = [createMiss('4 + 3 = ?', 7, 8), createMiss('258 ÷ 6 = ?', 43, 44)];
    expect(getNumericTip(misses, t).finding).toBe('1 of your 2 misses was a division.');
  });
});
