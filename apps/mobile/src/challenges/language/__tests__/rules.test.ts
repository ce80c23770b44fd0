import { LEVEL_NUMBERS } from '@/rules/categories';
import { seededRandom } from '@/rules/random';

import '../../../../test/all-language-packs';
import { findOutsider, getVocabulary } from '../../../../test/vocabulary';
import { languageRules } from '../rules';

const { levels, generateTrials, getEndlessLevel, getPuzzleKey, listWords } = languageRules;
const vocabulary = getVocabulary('en');

const generateSession = (level, recentWords = []) =>
  generateTrials(level, { random: seededRandom(1), language: 'en', recentWords });

test.each(LEVEL_NUMBERS)('level %i can be solved from its words alone', (level) => {
  const session = generateSession(levels[level - 1]);
  expect(session.map(({ words }) => findOutsider(words, vocabulary))).toEqual(
    session.map(({ outsider }) => outsider),
  );
});

test('a session has ten different topics', () => {
  expect(new Set(generateSession(levels[5]).map(({ sharedSentence }) => sharedSentence)).size).toBe(10);
});

test('avoids recent words', () => {
  const recentWords = generateSession(levels[9]).flatMap(listWords);
  const words = generateSession(levels[9], recentWords).flatMap(listWords);
  expect(words.filter((word) => recentWords.includes(word))).toEqual([]);
});

test('avoids the latest 300 words when every word is recent', () => {
  const recentWords = seededRandom(2).shuffle([...vocabulary.sensesByText.keys()]);
  const words = generateSession(levels[9], recentWords).flatMap(listWords);
  expect(words.filter((word) => recentWords.slice(-300).includes(word))).toEqual([]);
});

test('throws if a level cannot be filled', () => {
  const level = { trials: 1, params: { wordCount: 30, itemCounts: { meaning: 1 } } };
  expect(() => generateSession(level)).toThrow('too few fair items of tier "meaning" with 30 words');
});

test('the order of the words does not change the puzzle key', () => {
  expect(getPuzzleKey({ words: ['oak', 'elm', 'fir'] })).toBe(getPuzzleKey({ words: ['fir', 'oak', 'elm'] }));
});

test('Endless shortens the time limit down to one second', () => {
  expect([11, 15, 20, 30, 10_000].map((level) => getEndlessLevel(level).timeLimitMs)).toEqual([
    16_000, 8000, 4000, 1000, 1000,
  ]);
});
