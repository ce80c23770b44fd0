import { createTranslator } from '@/i18n/translator';
import { range } from '@/rules/arithmetic';

import { generateLevelTrials } from '../../../../test/level-trials';
import { patternsRules } from '../rules';
import { describeSeries, getPatternsTip } from '../wording';

const { t } = createTranslator('en');
const trials = range(13).flatMap((index) => generateLevelTrials(patternsRules, index + 1, 3));

// Each function applies a sentence to the terms, latest first, and to the numbers that the sentence states.
test.each([
  [/^Add (\d+) each time/, ([a], n) => a + n],
  [/^Subtract (\d+) each time/, ([a], n) => a - n],
  [/^Multiply by (\d+) each time/, ([a], n) => a * n],
  [/^Halve/, ([a]) => a / 2],
  [/second is next, and it adds (\d+)/, ([, b], n) => b + n],
  [/second is next, and it subtracts (\d+)/, ([, b], n) => b - n],
  [/second is next, and it multiplies by (\d+)/, ([, b], n) => b * n],
  [/: add (\d+), then add (\d+)/, ([, b], m, n) => b + m + n],
  [/: add (\d+), then subtract (\d+)/, ([, b], m, n) => b + m - n],
  [/grows by (\d+) each time/, ([a, b], n) => a + (a - b) + n],
  [/sum of the two before/, ([a, b]) => a + b],
  [/double the number and add (\d+)/, ([a], n) => 2 * a + n],
  [/double the number and subtract (\d+)/, ([a], n) => 2 * a - n],
  [/: multiply by (\d+), then add (\d+)/, ([, b], m, n) => (b + n) * m],
  [/three steps repeat/, ([a, , c, d]) => a + (c - d)],
  [/sum of the three before/, ([a, b, c]) => a + b + c],
  [/grows by \d+, then by (\d+), then by (\d+)/, ([a, b], m, n) => a + (a - b) + n + 3 * (n - m)],
])('the explanation %s leads to the answer', (sentence, applySentence) => {
  expect.hasAssertions();
  for (const trial of trials) {
    const numbers = describeSeries(trial, t).match(sentence)?.slice(1).map(Number);
    if (numbers) expect(applySentence(trial.terms.toReversed(), ...numbers)).toBe(trial.answer);
  }
});

test.each([
  [
    'interleaved smallStep interleaved interleavedRatio',
    '3 of your 4 misses were two series in one.',
    'every second',
  ],
  ['smallStep geometric largeStep', '2 of your 3 misses had the same step throughout.', 'easiest pair'],
  [
    'geometric geometric largeStep',
    '2 of your 3 misses were series that multiply or halve.',
    'how many times',
  ],
  ['alternating multiplyThenAdd sumOfTwo', '2 of your 3 misses had steps that take turns.', 'start over'],
  ['growingGap acceleratingGap sumOfTwo', '2 of your 3 misses had growing gaps.', 'each one grows'],
  ['sumOfTwo sumOfThree interleaved', '2 of your 3 misses were sums of earlier numbers.', 'add up'],
  [
    'smallStep doubleAndAdd geometric',
    '1 of your 3 misses was a series that roughly doubles.',
    'Double a number',
  ],
])('the tip for misses of %s is "%s"', (families, finding, advice) => {
  const misses = families.split(' ').map((family) => ({ trial: { family } }));
  expect(getPatternsTip(misses, t)).toEqual({ finding, advice: expect.stringContaining(advice) });
});

test('the tip counts the timeouts if they are most of the misses', () => {
  const misses = [null, 8, null].map((answer) => ({ trial: { family: 'geometric' }, answer }));
  expect(getPatternsTip(misses, t).finding).toBe('2 of your 3 misses ran out of time.');
});
