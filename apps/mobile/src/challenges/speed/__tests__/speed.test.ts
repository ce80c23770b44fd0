import { translatorFor } from '@/i18n/translator';
import { seededRandom } from '@/rules/random';

import { speed } from '..';
import { speedChecker } from '../../../../test/checkers/speed';
import type { SpeedTrial } from '../rules';

const { t } = translatorFor('en');
const cyan: SpeedTrial = { signal: 'cyan', waitMs: 700 };
const violet: SpeedTrial = { signal: 'violet', waitMs: 1100 };
const deal = (seed: number) =>
  speed.generateTrials(speed.levels[0], { random: seededRandom(seed), language: 'en' });

test('each level says how long it allows', () => {
  const limits = ['1,000', 900, 800, 700, 650, 600, 550, 520, 490, 460];
  expect(speed.levels.map((level) => speed.summarize(level, t))).toEqual(
    limits.map((ms) => `${ms}\u00a0ms to react`),
  );
});

test('a trial opens with one silent wait', () => {
  expect(speed.getSteps!(violet, false)).toEqual([{ ms: 1100 }]);
});

test.each([1, 2, 3, 4, 5])('the example is cyan, then violet (seed %i)', (seed) => {
  expect(speed.selectExamples!(deal(seed)).map(({ signal }) => signal)).toEqual(['cyan', 'violet']);
});

test('the measure counts taps on violet, and not late ones', () => {
  const hit = { trial: cyan, answer: 'tap', correct: true, reactionMs: 300 } as const;
  const late = { trial: cyan, answer: null, correct: false, reactionMs: null };
  const heldBack = { trial: violet, answer: null, correct: true, reactionMs: null };
  const falseTap = { trial: violet, answer: 'tap', correct: false, reactionMs: 250 } as const;
  expect(speed.measure!([hit, late, heldBack])).toBe(0);
  expect(speed.measure!([falseTap, hit, late, falseTap])).toBe(2);
});

test.each([
  [cyan, null, null, 'Tap', /no tap came/],
  [cyan, 'tap', 'Tap', 'Tap', /and you did/],
  [violet, 'tap', 'Tap', "Don't tap", /You tapped on the violet/],
  [violet, null, null, "Don't tap", /you let it pass/],
] as const)('explains %j answered with %s', (trial, answer, given, right, why) => {
  expect(speed.explain(trial, answer, t)).toEqual({ given, right, why: [expect.stringMatching(why)] });
});

test('the checker rejects a spoiled session', () => {
  const check =
    (session: SpeedTrial[], judge = speed.judge) =>
    () =>
      speedChecker.check(session, { level: 1, language: 'en', judge });
  expect(check(deal(1))).not.toThrow();
  expect(check(deal(1).map(() => cyan))).toThrow('not 12 violet');
  expect(check(deal(1).map((trial) => ({ ...trial, waitMs: 599 })))).toThrow('a wait of 599');
  expect(check(deal(1), () => true)).toThrow('misjudged');
});
