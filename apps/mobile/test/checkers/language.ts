import assert from 'node:assert/strict';

import type { LanguageTrial } from '@/challenges/language/items';

import { vocabularyOf } from '../vocabulary';
import type { Checker } from './checker';

const WORDS = [4, 4, 4, 4, 5, 5, 5, 6, 6, 6];
const NEAR_ITEMS = [0, 2, 4, 6, 6, 8, 10, 10, 10, 10];

const SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Latin', 'Cyrillic', 'Arabic', 'Devanagari', 'Hangul'].map(
  (script) => new RegExp(`\\p{Script=${script}}`, 'u'),
);

const LOOKS: Record<string, (word: string) => unknown> = {
  'first character': (word) => word.toLowerCase()[0],
  'last character': (word) => word.toLowerCase().at(-1),
  prefix: (word) => word.toLowerCase().slice(0, 2),
  'short suffix': (word) => word.toLowerCase().slice(-2),
  'long suffix': (word) => word.toLowerCase().slice(-3),
  script: (word) => SCRIPTS.map((script) => script.test(word)).join(),
  capital: (word) => word === word.toLowerCase(),
};

/** For each word, how many of the words look as it does. */
function company(words: string[], look: (word: string) => unknown) {
  const looks = words.map(look);
  return looks.map((own) => looks.filter((other) => other === own).length);
}

const sharedCharacters = (words: string[]) =>
  words.map(
    (word) =>
      words.flatMap((other) => [...word].filter((character) => other.includes(character))).length /
      word.length,
  );

const lowest = (words: string[], scores: number[]) => words[scores.indexOf(Math.min(...scores))];
const byLength = (words: string[]) => [...words].sort((a, b) => a.length - b.length);

export const languageChecker: Checker<LanguageTrial, string> = {
  check(session, { level, language, judge }) {
    const vocabulary = vocabularyOf(language);
    const size = WORDS[level - 1];
    assert.equal(session.length, 10);
    assert.equal(new Set(session.flatMap(({ words }) => words)).size, 10 * size, 'a word comes twice');

    const nearItems = session.filter((trial) => {
      const { words } = trial;
      assert.equal(words.length, size);
      const entries = words.map((word) => vocabulary.get(word) ?? assert.fail(`${word} is unknown`));
      const alone = company(words, (word) => vocabulary.get(word).group).indexOf(1);
      const odd = entries[alone] ?? assert.fail(`${words}: no outsider`);
      const others = entries.filter((entry) => entry !== odd);
      for (const other of others) {
        assert.equal(other.group, others[0].group, `${words}: two outsiders`);
        assert(!other.fits.some((id) => odd.fits.includes(id)), `${words}: a second meaning`);
        assert(
          !other.overlaps.includes(odd.group) && !odd.overlaps.includes(other.group),
          `${words}: groups overlap`,
        );
      }
      for (const [name, look] of Object.entries(LOOKS)) {
        assert(!company(words, look).includes(size - 1), `${words}: odd ${name}`);
      }
      assert.equal(String(words.filter((word) => judge(trial, word))), words[alone], `${words}: wrong key`);
      assert(!judge(trial, null), 'no answer is judged right');
      assert.equal(trial.sharedGroup, others[0].groupName);
      assert.equal(trial.outsiderGroup, odd.groupName);
      return odd.domain === others[0].domain;
    });
    assert.equal(nearItems.length, NEAR_ITEMS[level - 1], 'wrong number of near items');
  },

  blind: {
    longest: ({ words }) =>
      lowest(
        words,
        words.map(({ length }) => -length),
      ),
    shortest: ({ words }) => byLength(words)[0],
    'second shortest': ({ words }) => byLength(words)[1],
    'third shortest': ({ words }) => byLength(words)[2],
    'first in the alphabet': ({ words }) => [...words].sort()[0],
    'last in the alphabet': ({ words }) => [...words].sort().at(-1),
    'fewest shared characters': ({ words }) => lowest(words, sharedCharacters(words)),
    'each place in turn': ({ words }, index) => words[index % words.length],
    'the last answer’s place': ({ words }, index, session) =>
      words[session[index - 1]?.words.indexOf(session[index - 1].outsider) ?? 0],
    'the least used place': ({ words }, index, session) =>
      lowest(
        words,
        words.map(
          (_, place) => session.slice(0, index).filter((past) => past.words[place] === past.outsider).length,
        ),
      ),
    ...Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((place) => [`place ${place + 1}`, ({ words }) => words[place] ?? null]),
    ),
    ...Object.fromEntries(
      Object.entries(LOOKS).map(([name, look]) => [
        `odd ${name}`,
        ({ words }) => lowest(words, company(words, look)),
      ]),
    ),
  },
};
