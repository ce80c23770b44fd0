import { LEVEL_NUMBERS } from '@/rules/categories';
import { seededRandom } from '@/rules/random';

import '../../../../test/all-language-packs';
import { languageChecker } from '../../../../test/checkers/language';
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

describe('the checker rejects', () => {
  const session = generateSession(levels[0], ['cod', 'carp', 'catfish', 'oak']);
  const context = { level: 1, language: 'en', judge: languageRules.judge };
  const SPELLING_CLUE = {
    words: ['cod', 'carp', 'catfish', 'oak'],
    outsider: 'oak',
    outsiderSentence: 'The oak is a broadleaf tree.',
    sharedSentence: 'The others are fish.',
  };

  test.each([
    ['a word occurs twice', session[1]],
    ['9 items of tier "unrelated"', { tier: 'related' }],
    ['the explanation may be false', { outsiderSentence: 'Bronze is an alloy.' }],
    ['odd first character', SPELLING_CLUE],
  ])('%s', (message, change) => {
    const changedSession = session.with(0, { ...session[0], ...change });
    expect(() => languageChecker.check(changedSession, context)).toThrow(message);
  });

  test('a wrong answer key', () => {
    const judge = ({ words }, answer) => answer === words[0];
    expect(() => languageChecker.check(session, { ...context, judge })).toThrow('only the outsider');
  });
});
