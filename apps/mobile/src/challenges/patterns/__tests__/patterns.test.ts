import { translatorFor } from '@/i18n/translator';
import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { patterns } from '..';
import { patternsChecker } from '../../../../test/checkers/patterns';
import { readSeries } from '../../../../test/series-library';
import { hasRival } from '../rivals';
import { unfold, writeMove } from '../series';

const { t } = translatorFor('en');
const deal = (level, seed = 1) =>
  patterns.generateTrials(patterns.levels[level - 1], { random: seededRandom(seed), language: 'en' });
const dealt = range(200).flatMap((seed) => deal(1 + (seed % 10), seed));

describe('dealing', () => {
  test.each([
    [
      [1, 2, 4],
      [7, 8],
    ],
    [
      [6, 10, 16, 26, 42],
      [66, 68],
    ],
    [
      [50, 3, 45, 6, 40, 12, 35],
      [21, 24],
    ],
  ])('case 4: %j is refused, as it can go on as any of %j', (terms, nextTerms) => {
    expect(readSeries(terms).nextTerms).toEqual(expect.arrayContaining(nextTerms));
    expect(nextTerms.map((next) => hasRival(terms, next))).toEqual([true, true]);
  });

  test('one more term settles a rivalry', () => {
    expect(hasRival([6, 10, 16, 26, 42, 68], 110)).toBe(false);
    expect(readSeries([6, 10, 16, 26, 42, 68]).nextTerms).toEqual([110]);
  });

  test('case 6: the answer falls evenly on each place and each rank', () => {
    for (const index of range(4)) {
      const atPlace = dealt.filter(({ options, answer }) => options[index] === answer);
      const atRank = dealt.filter(
        ({ options, answer }) => options.filter((option) => option < answer).length === index,
      );
      expect(Math.abs(atPlace.length / dealt.length - 0.25)).toBeLessThan(0.03);
      expect(Math.abs(atRank.length / dealt.length - 0.25)).toBeLessThan(0.03);
    }
  });

  test('every level has its time limit and a summary of its own', () => {
    expect(patterns.levels.map((level) => level.timeLimitMs / 1000)).toEqual([
      20, 20, 20, 20, 20, 30, 30, 30, 30, 30,
    ]);
    expect(new Set(patterns.levels.map((level) => patterns.summarize(level, t))).size).toBe(10);
  });
});

describe('the explanation', () => {
  // Each sentence, followed as a player would: from the terms, latest first, and the numbers that it states.
  const SENTENCES = [
    [/^Add (\d+) each time/, ([a], n) => a + n],
    [/^Subtract (\d+) each time/, ([a], n) => a - n],
    [/^Multiply by (\d+) each time/, ([a], n) => a * n],
    [/second is next, and it adds (\d+)/, ([, b], n) => b + n],
    [/second is next, and it subtracts (\d+)/, ([, b], n) => b - n],
    [/second is next, and it multiplies by (\d+)/, ([, b], n) => b * n],
    [/: add (\d+), then add (\d+)/, ([, b], m, n) => b + m + n],
    [/: add (\d+), then subtract (\d+)/, ([, b], m, n) => b + m - n],
    [/grows by (\d+)/, ([a, b], n) => a + (a - b) + n],
    [/sum of the two before/, ([a, b]) => a + b],
    [/double the number and add (\d+)/, ([a], n) => 2 * a + n],
    [/double the number and subtract (\d+)/, ([a], n) => 2 * a - n],
    [/: multiply by (\d+), then add (\d+)/, ([, b], m, n) => (b + n) * m],
  ];

  test.each(SENTENCES)('%s leads to the answer', (sentence, follow) => {
    expect.hasAssertions();
    for (const trial of dealt.slice(0, 300)) {
      const { why, right } = patterns.explain(trial, null, t);
      const stated = why[0].match(sentence)?.slice(1).map(Number);
      if (stated) expect(String(follow(trial.terms.toReversed(), ...stated))).toBe(right);
    }
  });

  test("gives the player's answer, or none when time ran out", () => {
    expect([0, null].map((answer) => patterns.explain(dealt[0], answer, t).given)).toEqual(['0', null]);
  });

  test.each([
    [{ starts: [3], stride: 1, moves: [{ times: 2, plus: -1 }] }, '3×2−1=5 5×2−1=9 9×2−1=17'],
    [{ starts: [2, 5], stride: 1, moves: [] }, '5+2=7 7+5=12'],
    [
      {
        starts: [9, 2],
        stride: 2,
        moves: [
          { times: 1, plus: 4 },
          { times: 3, plus: 0 },
        ],
      },
      '9+4=13 2×3=6',
    ],
  ])('labels the steps between terms (%#)', (rule, steps) => {
    const { terms, hops } = unfold(rule, 4);
    expect(hops.map((hop) => `${terms[hop.from]}${writeMove(hop)}=${terms[hop.to]}`).join(' ')).toBe(steps);
  });
});

describe('the checker rejects', () => {
  const series = (terms, answer) => ({ terms, answer, options: range(4).map((rank) => answer + rank) });
  const [, ...rest] = deal(2);

  test.each([
    ['goes on as 66 or 68', series([6, 10, 16, 26, 42], 68)],
    ['goes on as nothing', series([3, 17, 4, 90, 41, 8], 12)],
    ['out of range', series([40, 30, 20, 10, 0, -10], -20)],
    ['belongs to another level', series([3, 6, 12, 24, 48, 96], 192)],
    ['has the wrong length', series([10, 22, 34, 46], 58)],
    ['1 series from earlier levels', series([2, 4, 6, 8, 10, 12], 14)],
    ['a series repeats', rest[0]],
    ['82', series([10, 22, 34, 46, 58, 70], 81)],
  ])('%s', (message, spoiled) => {
    const context = { level: 2, language: 'en', judge: patterns.judge };
    expect(() => patternsChecker.check([spoiled, ...rest], context)).toThrow(message);
  });
});
