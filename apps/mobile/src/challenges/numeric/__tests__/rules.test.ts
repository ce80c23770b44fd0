import { numericChecker } from '../../../../test/checkers/numeric';
import { generateLevelTrials } from '../../../../test/level-trials';
import { numericRules } from '../rules';

test('the times tables of level 4 end at 9 × 9', () => {
  const products = generateLevelTrials(numericRules, 4, 30).filter(({ operators }) => operators[0] === '×');
  expect(Math.max(...products.flatMap(({ operands }) => operands))).toBe(9);
});

test('the example of How to play asks for a result', () => {
  const session = [{ unknownIndex: 0 }, { unknownIndex: null }, { unknownIndex: null }];
  expect(numericRules.selectExamples(session)).toEqual([{ unknownIndex: null }]);
});

test('the time limit of Endless falls to 2 s', () => {
  const timeLimitsMs = [11, 15, 25, 100].map((level) => numericRules.getEndlessLevel(level).timeLimitMs);
  expect(timeLimitsMs).toEqual([15_000, 12_000, 7000, 2000]);
});

test('the checker rejects a wrong answer key', () => {
  const [first, ...others] = generateLevelTrials(numericRules, 5, 1);
  const corrupted = { ...first, answer: first.options.find((option) => option !== first.answer) };
  const context = { level: 5, language: 'en', judge: numericRules.judge };
  expect(() => numericChecker.check([corrupted, ...others], context)).toThrow(String(first.answer));
});
