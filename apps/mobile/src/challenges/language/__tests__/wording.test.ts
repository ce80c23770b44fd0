import { createTranslator } from '@/i18n/translator';
import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { languageRules } from '../rules';
import { describeLevelChange, explainTrial, getLanguageTip, summarizeLevel } from '../wording';

const { t } = createTranslator('en');
const { levels, generateTrials } = languageRules;

function createMiss(tier, reactionMs) {
  const trial = { tier, words: ['zinc', 'tin', 'lead', 'iron', 'bronze'] };
  return { trial, answer: reactionMs === null ? null : 'tin', correct: false, reactionMs };
}

test('the explanation says what the outsider is and what the others are', () => {
  const random = seededRandom(1);
  const trial = range(200)
    .flatMap(() => generateTrials(levels[7], { random, language: 'en' }))
    .find(({ outsider }) => outsider === 'bronze');
  expect(explainTrial(trial, null)).toEqual({
    given: null,
    right: 'bronze',
    why: ['Bronze is an alloy.', 'The others are pure metals.'],
  });
});

test("the explanation gives the player's answer", () => {
  expect(explainTrial({ outsider: 'bronze' }, 'tin').given).toBe('tin');
});

test('summarizes each level differently', () => {
  expect(new Set(levels.map((level) => summarizeLevel(level, t))).size).toBe(10);
});

test.each([
  [1, '4 words · 12\u00a0s'],
  [2, '4 words · 3 close calls · 12\u00a0s'],
  [7, '5 words · 5 traps · 18\u00a0s'],
  [10, '6 words · 4 shades of meaning · 18\u00a0s'],
])('summarizes level %i by its hardest items', (level, expected) => {
  expect(summarizeLevel(levels[level - 1], t)).toBe(expected);
});

test.each([
  [2, 'Close calls: an odd word from a related group'],
  [4, '5 words'],
  [6, 'Traps: an odd word that seems to belong'],
  [8, '6 words'],
  [10, 'More shades of meaning, in less time'],
])('describes what level %i adds', (level, expected) => {
  expect(describeLevelChange(level, t)).toBe(expected);
});

test.each([
  ['timeouts', createMiss('fine', null), 'Time ran out on 2 puzzles.', 'Find two words'],
  ['haste', createMiss('fine', 1999), 'You missed 2 puzzles with very quick answers.', 'Read every word'],
  ['meanings', createMiss('meaning', 5000), 'You missed 2 puzzles on shades of meaning.', 'second meanings'],
  [
    'lures',
    createMiss('subtle', 2000),
    'You missed 2 puzzles where every word seemed to fit.',
    'narrower group',
  ],
  [
    'plain groups',
    createMiss('related', 5000),
    'In 2 puzzles you picked a word that belonged.',
    'Name the group',
  ],
])('gives a tip on %s', (_, miss, finding, advice) => {
  expect(getLanguageTip([miss, miss], t)).toEqual({ finding, advice: expect.stringContaining(advice) });
});

test('the tip addresses the most frequent mistake', () => {
  const misses = [createMiss('fine', null), createMiss('fine', 5000), createMiss('subtle', 5000)];
  expect(getLanguageTip(misses, t).finding).toBe('You missed 2 puzzles where every word seemed to fit.');
});
