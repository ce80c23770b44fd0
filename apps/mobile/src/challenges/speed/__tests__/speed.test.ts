import { createTranslator } from '@/i18n/translator';
import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { speedChecker } from '../../../../test/checkers/speed';
import { speedRules } from '../rules';
import { describeSpeedLevelChange, explainSpeedTrial, getSpeedTip, summarizeSpeedLevel } from '../wording';

const { t } = createTranslator('en');
const cyan = { signal: 'cyan', waitMs: 400, offset: { x: 0, y: 0 }, scale: 1 };
const violet = { ...cyan, signal: 'violet' };
const timeout = { trial: cyan, answer: null, correct: false, reactionMs: null };
const falseTap = { trial: violet, answer: 'tap', correct: false, reactionMs: 300 };

const generateSession = (seed) =>
  speedRules.generateTrials(speedRules.levels[0], { random: seededRandom(seed), language: 'en' });

describe('levels', () => {
  test('the time limit falls on every level, and on into Endless', () => {
    const levels = [
      ...speedRules.levels,
      ...range(30).map((index) => speedRules.getEndlessLevel(11 + index)),
    ];
    const reductions = levels
      .slice(1)
      .map(({ timeLimitMs }, index) => levels[index].timeLimitMs - timeLimitMs);
    expect(Math.min(...reductions)).toBeGreaterThan(0);
  });

  test('Endless converges on a limit that no person can meet', () => {
    expect(speedRules.getEndlessLevel(1000).timeLimitMs).toBe(100);
  });

  test.each([
    [1, '1,000\u00a0ms to react'],
    [4, '580\u00a0ms to react · Moving signal'],
    [10, '500\u00a0ms to react · Any size, any place'],
  ])('summarizes level %i', (level, expected) => {
    expect(summarizeSpeedLevel(speedRules.levels[level - 1], t)).toBe(expected);
  });

  test("each level's summary states its time limit", () => {
    const statedLimits = speedRules.levels.map((level) =>
      parseInt(summarizeSpeedLevel(level, t).replace(',', '')),
    );
    expect(statedLimits).toEqual(speedRules.levels.map(({ timeLimitMs }) => timeLimitMs));
  });

  test.each([
    [2, 'Less time to react'],
    [4, 'The signal moves around'],
    [6, 'The signal moves further, with less time'],
    [7, 'The signal changes size'],
    [10, 'Smaller signals, with less time'],
  ])('describes what level %i adds', (level, expected) => {
    expect(describeSpeedLevelChange(level, t)).toBe(expected);
  });
});

test('a trial opens with one silent wait', () => {
  expect(speedRules.getSteps(violet, false)).toEqual([{ ms: 400 }]);
});

test('the wait is twice as long at Relaxed pace', () => {
  expect(speedRules.getSteps(violet, true)).toEqual([{ ms: 800 }]);
});

test.each([1, 2, 3, 4, 5])('the examples are cyan, then violet (seed %i)', (seed) => {
  const examples = speedRules.selectExamples(generateSession(seed));
  expect(examples.map(({ signal }) => signal)).toEqual(['cyan', 'violet']);
});

test('the metric counts only taps on violet', () => {
  const hit = { trial: cyan, answer: 'tap', correct: true, reactionMs: 300 };
  const withheld = { trial: violet, answer: null, correct: true, reactionMs: null };
  expect(speedRules.measure([hit, timeout, withheld])).toBe(0);
  expect(speedRules.measure([falseTap, hit, timeout, falseTap])).toBe(2);
});

test.each([
  [cyan, null, null, 'Tap', /no tap came/],
  [cyan, 'tap', 'Tap', 'Tap', /and you did/],
  [violet, 'tap', 'Tap', "Don't tap", /You tapped on the violet/],
  [violet, null, null, "Don't tap", /you let it pass/],
])('explains %j answered with %s', (trial, answer, given, right, why) => {
  expect(explainSpeedTrial(trial, answer, t)).toEqual({ given, right, why: [expect.stringMatching(why)] });
});

describe('the tip', () => {
  const edgeTimeout = { ...timeout, trial: { ...cyan, offset: { x: -0.4, y: 0.4 } } };

  test('points to the shape when most misses are taps on violet', () => {
    expect(getSpeedTip([falseTap, timeout, falseTap, { ...falseTap, reactionMs: 150 }], t)).toEqual({
      finding: '3 of your 4 misses were taps on violet.',
      advice: 'Tap for the round shape, not for the flash.',
    });
  });

  test('warns against a rhythm when most taps on violet took under 200 ms', () => {
    const misses = [199, null, 200].map((reactionMs) => ({ ...falseTap, reactionMs }));
    expect(getSpeedTip(misses, t).advice).toMatch(/^Don't tap to a rhythm/);
  });

  test('suggests hovering when most misses are timeouts near the centre', () => {
    expect(getSpeedTip([timeout, falseTap, timeout, edgeTimeout, falseTap], t)).toEqual({
      finding: '3 of your 5 misses were cyan circles that got away.',
      advice: 'Hold your thumb just above the screen.',
    });
  });

  test('says to tap anywhere when most timeouts are near the edge', () => {
    expect(getSpeedTip([edgeTimeout, timeout, edgeTimeout], t).advice).toMatch(/tap anywhere/);
  });
});

describe('the checker rejects', () => {
  const context = { level: 1, language: 'en', judge: speedRules.judge };

  test.each([
    [{ signal: 'cyan' }, {}, 'Expected 12 violet'],
    [{ waitMs: 299 }, {}, 'waitMs is out of range'],
    [{}, { level: 4 }, 'Unexpected position count: 1'],
    [{}, { judge: () => true }, 'misjudged'],
  ])('trials with %j in the context %j', (trialChange, contextChange, message) => {
    const session = generateSession(1).map((trial) => ({ ...trial, ...trialChange }));
    expect(() => speedChecker.check(session, { ...context, ...contextChange })).toThrow(message);
  });
});
