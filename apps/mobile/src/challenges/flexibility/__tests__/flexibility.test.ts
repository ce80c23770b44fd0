import { translatorFor } from '@/i18n/translator';
import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { flexibility } from '..';
import { flexibilityChecker } from '../../../../test/checkers/flexibility';
import type { FlexibilityTrial } from '../rules';

const { t } = translatorFor('en');
const trial: FlexibilityTrial = {
  card: { shape: 'star', count: 3, fill: 'striped' },
  rule: 'shape',
  kind: 'repeat',
};
const deal = (level: number, seed = 1) =>
  flexibility.generateTrials(flexibility.levels[level - 1], { random: seededRandom(seed), language: 'en' });

test('each level has its own time limit and summary', () => {
  const summaries = flexibility.levels.map((level) => flexibility.summarize(level, t));
  expect(flexibility.levels.map(({ timeLimitMs }) => timeLimitMs! / 1000)).toEqual([
    5, 4, 3.5, 3, 3, 2.6, 2.4, 2.1, 2.1, 1.9,
  ]);
  expect(new Set(summaries).size).toBe(10);
  expect(summaries[0]).toBe('2 rules · Switch every 6 cards · 5\u00a0s');
  expect(summaries[9]).toBe('3 rules · Switch every card · 1.9\u00a0s');
});

test('the first rule and each switch get a beat, which Relaxed pace lengthens', () => {
  expect(flexibility.getSteps!(trial, false)).toEqual([]);
  expect(flexibility.getSteps!({ ...trial, kind: 'first' }, false)).toEqual([{ ms: 900, cue: 'switch' }]);
  expect(flexibility.getSteps!({ ...trial, kind: 'switch' }, true)).toEqual([{ ms: 1800, cue: 'switch' }]);
});

test('with three rules, either of the others may come next', () => {
  const switches = range(5)
    .map((seed) => deal(10, seed))
    .flatMap((session) => session.slice(1).map(({ rule }, before) => `${session[before].rule} ${rule}`));
  expect(new Set(switches).size).toBe(6);
});

test('the example shows a switch', () => {
  const example = flexibility.selectExamples!(deal(1));
  expect(example.map(({ kind }) => kind)).toEqual(['first', 'switch']);
  expect(example[0].rule).not.toBe(example[1].rule);
});

describe('the measure', () => {
  const attempt = (kind: FlexibilityTrial['kind'], reactionMs: number, correct = true) => ({
    trial: { ...trial, kind },
    answer: correct ? 3 : 0,
    correct,
    reactionMs,
  });
  const ignored = [attempt('first', 4000), attempt('switch', 3000, false), attempt('repeat', 100, false)];
  const switches = [attempt('switch', 1000), attempt('switch', 1301)];
  const repeats = [attempt('repeat', 700), attempt('repeat', 900)];

  test('is how much longer a right answer takes after a switch', () => {
    expect(flexibility.measure!([...ignored, ...switches, ...repeats])).toBe(351);
  });

  test('is missing without a right answer of each kind', () => {
    expect(flexibility.measure!([...ignored, ...switches])).toBeNull();
    expect(flexibility.measure!([...ignored, ...repeats])).toBeNull();
  });
});

describe('an explanation', () => {
  const inForce = 'The rule was to match by shape.';

  test('names the rule in force and the one that the player followed', () => {
    expect(flexibility.explain({ ...trial, kind: 'switch' }, 0, t)).toEqual({
      given: 'Shape: square. Count: 1. Fill: striped.',
      right: 'Shape: star. Count: 4. Fill: solid.',
      why: ['The rule had just changed to shape.', 'Your card matches by fill instead.'],
    });
  });

  test.each([
    [1, [inForce, 'Your card has nothing in common with the big one.']],
    [2, [inForce, 'Your card matches by count instead.']],
    [3, [inForce]],
    [null, [inForce]],
  ])('fits the answer %s', (answer, why) => {
    expect(flexibility.explain(trial, answer, t).why).toEqual(why);
  });
});

test('the checker rejects a spoiled session', () => {
  const session = deal(1);
  const check = (change: Partial<FlexibilityTrial>) => () =>
    flexibilityChecker.check(
      session.map((dealt, index) => (index === 6 ? { ...dealt, ...change } : dealt)),
      { level: 1, language: 'en', judge: flexibility.judge },
    );
  expect(check({})).not.toThrow();
  expect(check({ card: { shape: 'star', count: 4, fill: 'half' } })).toThrow('two rules point to one');
  expect(check({ card: session[5].card })).toThrow('twice in a row');
  expect(check({ rule: 'fill' })).toThrow('too early');
  expect(check({ rule: session[5].rule })).toThrow('a switch out of step');
  expect(check({ kind: 'repeat' })).toThrow('a cue out of step');
});
