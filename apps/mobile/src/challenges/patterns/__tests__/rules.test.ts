import { range } from '@/rules/arithmetic';

import { patternsChecker } from '../../../../test/checkers/patterns';
import { generateLevelTrials } from '../../../../test/level-trials';
import { readSeries } from '../../../../test/series-library';
import { hasRival } from '../rivals';
import { patternsRules } from '../rules';

test.each([
  { terms: [1, 2, 4], nextTerms: [7, 8] },
  { terms: [6, 10, 16, 26, 42], nextTerms: [66, 68] },
  { terms: [50, 3, 45, 6, 40, 12, 35], nextTerms: [21, 24] },
])('rejects $terms, which can continue with any of $nextTerms', ({ terms, nextTerms }) => {
  expect(readSeries(terms).nextTerms).toEqual(expect.arrayContaining(nextTerms));
  expect(nextTerms.map((next) => hasRival(terms, next))).toEqual([true, true]);
});

test('accepts a series once another term excludes the second rule', () => {
  expect(hasRival([6, 10, 16, 26, 42, 68], 110)).toBe(false);
  expect(readSeries([6, 10, 16, 26, 42, 68]).nextTerms).toEqual([110]);
});

test('allows 20 s for a series, and 30 s from level 6', () => {
  expect(patternsRules.levels.map((level) => level.timeLimitMs / 1000)).toEqual([
    20, 20, 20, 20, 20, 30, 30, 30, 30, 30,
  ]);
});

test('the time limit of Endless falls to 2 s', () => {
  const timeLimitsMs = [11, 15, 25, 100].map((level) => patternsRules.getEndlessLevel(level).timeLimitMs);
  expect(timeLimitsMs).toEqual([30_000, 20_000, 7000, 2000]);
});

test('level 3 doubles, triples and halves', () => {
  const trials = generateLevelTrials(patternsRules, 3, 10).filter(({ family }) => family === 'geometric');
  expect(new Set(trials.map(({ terms }) => terms[1] / terms[0]))).toEqual(new Set([2, 3, 0.5]));
});

describe('the checker rejects', () => {
  const createTrial = (terms, answer) => ({ terms, answer, options: range(4).map((rank) => answer + rank) });
  const validTrials = generateLevelTrials(patternsRules, 2, 1).slice(1);

  test.each([
    ['continues with 66 or 68', createTrial([6, 10, 16, 26, 42], 68)],
    ['continues with nothing', createTrial([3, 17, 4, 90, 41, 8], 12)],
    ['out of range', createTrial([40, 30, 20, 10, 0, -10], -20)],
    ['belongs to another level', createTrial([3, 6, 12, 24, 48, 96], 192)],
    ['has the wrong length', createTrial([10, 22, 34, 46], 58)],
    ['1 series from earlier levels', createTrial([2, 4, 6, 8, 10, 12], 14)],
    ['a series repeats', validTrials[0]],
    ['82', createTrial([10, 22, 34, 46, 58, 70], 81)],
  ])('%s', (message, invalidTrial) => {
    const context = { level: 2, language: 'en', judge: patternsRules.judge };
    expect(() => patternsChecker.check([invalidTrial, ...validTrials], context)).toThrow(message);
  });
});
