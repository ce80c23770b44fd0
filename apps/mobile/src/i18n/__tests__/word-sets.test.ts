import { listTopics } from '@/challenges/language/lexicon';

import { listWordSetErrors, measureRepeatRate } from '../../../test/word-set-validation';
import '../../../test/all-language-packs';
import { getVocabulary } from '../../../test/vocabulary';
import { LANGUAGE_CODES } from '../languages';

/** The levels that need the most words of each tier. `npm run check:words` measures all ten. */
const DEMANDING_LEVELS = [1, 5, 6, 8, 10];

describe.each(LANGUAGE_CODES)('word set %s', (language) => {
  test('follows the format', () => {
    expect(listWordSetErrors(language)).toEqual([]);
  });

  test('is not a copy of another language’s set', () => {
    const words = [...getVocabulary(language).sensesByText.keys()];
    const similarLanguages = LANGUAGE_CODES.filter(
      (other) =>
        words.filter((word) => getVocabulary(other).sensesByText.has(word)).length > 0.6 * words.length,
    );
    expect(similarLanguages).toEqual([language]);
  });

  test('has no word or shared sentence that no topic uses', () => {
    const { sensesByText, entries } = getVocabulary(language);
    const usedTexts = new Set(
      listTopics(language).flatMap(({ sentence, members, lures }) => [
        sentence,
        ...[...members, ...lures].map(({ text }) => text),
      ]),
    );
    const sentences = entries.map(({ sharedSentence }) => sharedSentence).filter(Boolean);
    expect([...sensesByText.keys(), ...sentences].filter((text) => !usedTexts.has(text))).toEqual([]);
  });

  test.each(DEMANDING_LEVELS)('repeats under one word in twenty in five sessions of level %i', (level) => {
    expect(measureRepeatRate(language, level, 1)).toBeLessThan(0.05);
  });
});
