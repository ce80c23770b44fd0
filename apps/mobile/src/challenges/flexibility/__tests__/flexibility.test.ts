import { createTranslator } from '@/i18n/translator';
import { range } from '@/rules/arithmetic';
import { LEVEL_NUMBERS } from '@/rules/categories';
import { seededRandom } from '@/rules/random';

import { flexibilityChecker } from '../../../../test/checkers/flexibility';
import { flexibilityRules as rules } from '../rules';
import {
  describeFlexibilityLevelChange,
  explainFlexibilityTrial,
  getFlexibilityMistakeKey,
  getFlexibilityTip,
  summarizeFlexibilityLevel,
} from '../wording';

const { t } = createTranslator('en');

// This card belongs on pile 3 by shape, on pile 2 by count and on pile 0 by fill.
const card = { shape: 'star', count: 3, fill: 'striped' };

const createTrial = (rule, previousRule) => ({ card, rule, previousRule, cueMs: 900 });
const first = createTrial('shape', null);
const repeat = createTrial('shape', 'shape');
const switched = createTrial('shape', 'fill');

const generateSession = (level, seed = 1) =>
  rules.generateTrials(rules.levels[level - 1] ?? rules.getEndlessLevel(level), {
    random: seededRandom(seed),
    language: 'en',
  });

describe('levels', () => {
  test('each level has its own summary', () => {
    const summaries = rules.levels.map((level) => summarizeFlexibilityLevel(level, t));
    expect(new Set(summaries).size).toBe(10);
    expect(summaries[0]).toBe('2 rules · Switch every 6 cards · 5\u00a0s');
    expect(summaries[9]).toBe('3 rules · Switch every card · 1.4\u00a0s');
  });

  test.each([
    [2, 'A switch every 4 cards, with less time'],
    [5, 'A third rule, match by fill'],
    [6, 'Less warning of a switch, and less time'],
    [8, 'A switch on every card'],
    [10, 'Less warning of a switch, and less time'],
  ])('describes what level %i adds', (level, expected) => {
    expect(describeFlexibilityLevelChange(level, t)).toBe(expected);
  });

  test('the time limit falls on every level, except where a third rule or constant switching begins', () => {
    const getTimeLimit = (level) => rules.levels[level - 1].timeLimitMs;
    expect(LEVEL_NUMBERS.slice(1).filter((level) => getTimeLimit(level) >= getTimeLimit(level - 1))).toEqual([
      5, 8,
    ]);
  });

  test('Endless shortens the time limit towards 300 ms', () => {
    const limits = [11, 12, 20, 1000].map((level) => rules.getEndlessLevel(level).timeLimitMs);
    expect(limits).toEqual([1334, 1272, 892, 300]);
  });

  test('with three rules, either of the others may come next', () => {
    const switches = range(5).flatMap((seed) => generateSession(10, seed).slice(1));
    expect(new Set(switches.map(({ previousRule, rule }) => `${previousRule} ${rule}`)).size).toBe(6);
  });
});

describe('the cue', () => {
  test.each([first, switched])('precedes a card whose previous rule is $previousRule', (trial) => {
    expect(rules.getSteps(trial, false)).toEqual([{ ms: 900, cue: 'switch' }]);
  });

  test('is omitted when the rule repeats', () => {
    expect(rules.getSteps(repeat, false)).toEqual([]);
  });

  test('is twice as long at Relaxed pace', () => {
    expect(rules.getSteps(switched, true)[0].ms).toBe(1800);
  });

  test('shortens on every level, to 200 ms on level 10', () => {
    // The card at index 12 is a switch on every level.
    const durations = range(11).map((index) => rules.getSteps(generateSession(index + 1)[12], false)[0].ms);
    expect(durations).toEqual([900, 800, 700, 600, 550, 475, 400, 325, 250, 200, 194]);
  });
});

describe('the fill rule', () => {
  test('is the third example in How to play', () => {
    expect(rules.selectExamples(generateSession(1))).toMatchObject([
      { rule: 'shape', previousRule: null },
      { rule: 'count', previousRule: 'shape' },
      { rule: 'fill', previousRule: 'count' },
    ]);
  });

  test.each([1, 2, 3])('opens level 5 with time to read it (seed %i)', (seed) => {
    expect(generateSession(5, seed)[0]).toMatchObject({ rule: 'fill', cueMs: 3000 });
  });
});

describe('the switch cost', () => {
  const createAttempt = (trial, reactionMs, correct = true) => ({
    trial,
    answer: correct ? 3 : 0,
    correct,
    reactionMs,
  });
  const ignored = [
    createAttempt(first, 4000),
    createAttempt(switched, 3000, false),
    createAttempt(repeat, 100, false),
    createAttempt(repeat, null),
  ];
  const switches = [createAttempt(switched, 1000), createAttempt(switched, 1301)];
  const repeats = [createAttempt(repeat, 700), createAttempt(repeat, 900)];

  test('is how much longer a correct answer takes after a switch', () => {
    expect(rules.measure([...ignored, ...switches, ...repeats])).toBe(351);
  });

  test('is null without a correct answer of each kind', () => {
    expect(rules.measure([...ignored, ...switches])).toBeNull();
    expect(rules.measure([...ignored, ...repeats])).toBeNull();
  });
});

describe('an explanation', () => {
  const currentRule = 'The rule was to match by shape.';

  test('names the current rule and the one that the player followed', () => {
    expect(explainFlexibilityTrial(switched, 0, t)).toEqual({
      given: 'Shape: square. Count: 1. Fill: striped.',
      right: 'Shape: star. Count: 4. Fill: solid.',
      why: ['The rule had just changed to shape.', 'Your card matches by fill instead.'],
    });
  });

  test.each([
    [1, [currentRule, 'Your card has nothing in common with the big one.']],
    [2, [currentRule, 'Your card matches by count instead.']],
    [3, [currentRule]],
    [null, [currentRule]],
  ])('fits the answer %s', (answer, expected) => {
    expect(explainFlexibilityTrial(repeat, answer, t).why).toEqual(expected);
  });
});

describe('the mistake key', () => {
  test('is equal when the same wrong rule was followed on another card', () => {
    const otherTrial = { ...switched, card: { shape: 'square', count: 2, fill: 'solid' } };
    expect(getFlexibilityMistakeKey(otherTrial, 3)).toBe(getFlexibilityMistakeKey(switched, 0));
  });

  test('differs whenever the explanation does', () => {
    const keys = [switched, repeat].flatMap((trial) =>
      [0, 1, 2, null].map((answer) => getFlexibilityMistakeKey(trial, answer)),
    );
    expect(new Set(keys).size).toBe(8);
  });
});

describe('the tip', () => {
  const createMiss = (rule, previousRule, answer) => ({
    trial: createTrial(rule, previousRule),
    answer,
    correct: false,
    reactionMs: null,
  });

  test('reports timeouts when they are at least half of the misses', () => {
    const misses = [null, 0, null, 1].map((answer) => createMiss('shape', 'fill', answer));
    expect(getFlexibilityTip(misses, t)).toEqual({
      finding: '2 of your 4 misses ran out of time.',
      advice: expect.stringMatching(/piles never move/),
    });
  });

  test('reports answers that followed the previous rule', () => {
    const misses = [
      createMiss('shape', 'fill', 0),
      createMiss('count', 'shape', 3),
      createMiss('fill', 'count', 2),
      createMiss('fill', 'count', 3),
      createMiss('fill', null, null),
    ];
    expect(getFlexibilityTip(misses, t)).toEqual({
      finding: '3 of your 5 misses followed the old rule.',
      advice: expect.stringMatching(/^Say each new rule/),
    });
  });

  test.each([
    ['shape', 'fill', /outline/],
    ['count', 'shape', /one to four/],
    ['fill', 'count', /inside one symbol/],
  ])('otherwise reports %s as the rule that was missed most often', (rule, otherRule, advice) => {
    const misses = [otherRule, rule, rule].map((missedRule) => createMiss(missedRule, missedRule, 1));
    expect(getFlexibilityTip(misses, t)).toEqual({
      finding: `2 of your 3 misses were on the ${rule} rule.`,
      advice: expect.stringMatching(advice),
    });
  });
});

describe('the checker', () => {
  const session = generateSession(1);

  test.each([
    ['matches one pile by two rules', { card: { shape: 'star', count: 4, fill: 'half' } }],
    ['repeats the previous card', { card: session[5].card }],
    ['has the rule of a later level', { rule: 'fill' }],
    ['breaks the switch interval', { rule: session[5].rule }],
    ['has the wrong previousRule', { previousRule: session[6].rule }],
  ])('rejects a card that %s', (message, change) => {
    const changedSession = session.with(6, { ...session[6], ...change });
    const context = { level: 1, language: 'en', judge: rules.judge };
    expect(() => flexibilityChecker.check(changedSession, context)).toThrow(`Card 6 ${message}`);
  });
});
