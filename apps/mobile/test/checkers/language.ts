import assert from 'node:assert/strict';

import type { LanguageTrial } from '@/challenges/language/generator';

import '../all-language-packs';
import { getVocabulary, listArguableAnswers, type Vocabulary } from '../vocabulary';
import type { Checker } from './checker';

const WORD_COUNTS = [4, 4, 4, 5, 5, 5, 5, 6, 6, 6];
const ITEM_COUNTS = {
  unrelated: [10, 7, 4, 3, 0, 0, 0, 0, 0, 0],
  related: [0, 3, 6, 7, 7, 0, 0, 0, 0, 0],
  fine: [0, 0, 0, 0, 3, 7, 5, 5, 3, 1],
  subtle: [0, 0, 0, 0, 0, 3, 5, 5, 5, 5],
  meaning: [0, 0, 0, 0, 0, 0, 0, 0, 2, 4],
};

const SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Latin'].map(
  (script) => new RegExp(`\\p{Script=${script}}`, 'u'),
);

/** The ideograph of each character in Unicode's Kangxi Radicals block. */
const RADICALS = Array.from({ length: 214 }, (_, index) =>
  String.fromCharCode(0x2f00 + index).normalize('NFKC'),
);

const FEATURES: Record<string, (word: string) => unknown> = {
  'first character': (word) => word.toLowerCase()[0],
  'last character': (word) => word.toLowerCase().at(-1),
  prefix: (word) => word.toLowerCase().slice(0, 2),
  'short suffix': (word) => word.toLowerCase().slice(-2),
  'long suffix': (word) => word.toLowerCase().slice(-3),
  script: (word) => SCRIPTS.map((script) => script.test(word)).join(),
  capital: (word) => word === word.toLowerCase(),
};

const listRadicals = (word: string) =>
  (word.match(/[\u4e00-\u9fff]/g) ?? []).map((ideograph) =>
    RADICALS.findIndex((radical) => radical > ideograph),
  );

/** For each word, returns how many of `words` have the same value of the feature. */
function countMatches(words: string[], getFeature: (word: string) => unknown) {
  const values = words.map(getFeature);
  return values.map((value) => values.filter((other) => other === value).length);
}

/** For each part of each word, returns how many of `words` contain it. */
function countPartHolders(words: string[], listParts: (word: string) => unknown[]) {
  const partsByWord = words.map(listParts);
  return partsByWord.map((parts) =>
    parts.map((part) => partsByWord.filter((other) => other.includes(part)).length),
  );
}

const getMean = (values: number[]) =>
  values.reduce((total, value) => total + value, 0) / (values.length || 1);
const pickLowest = (words: string[], scores: number[]) => words[scores.indexOf(Math.min(...scores))];
const sortByLength = (words: string[]) => [...words].sort((a, b) => a.length - b.length);

/** Throws unless the sentences of `trial` are true and no class singles out another word. */
export function checkMeaning(trial: LanguageTrial, vocabulary: Vocabulary) {
  const { words, outsider, outsiderSentence, sharedSentence } = trial;
  const { id } =
    vocabulary.entries.find((entry) => entry.sharedSentence === sharedSentence) ??
    assert.fail(`${words}: unknown shared sentence "${sharedSentence}"`);
  if (vocabulary.sensesByText.get(outsider)?.some(({ memberships }) => memberships.has(id))) {
    assert.fail(`${words}: "${outsider}" may be in "${id}"`);
  }
  // The game may capitalize the outsider's first letter.
  const matchesOutsiderSentence = ({ sentence }) =>
    outsiderSentence === sentence.replace('*', outsiderSentence[sentence.indexOf('*')] + outsider.slice(1));
  const senses = words.map((word) => {
    const candidates = vocabulary.sensesByText.get(word) ?? assert.fail(`${words}: "${word}" is unknown`);
    const sense =
      word === outsider
        ? candidates.find(matchesOutsiderSentence)
        : candidates.find(({ memberships }) => memberships.get(id) === 'is');
    return sense ?? assert.fail(`${words}: the explanation may be false for "${word}"`);
  });
  const second = listArguableAnswers(senses, vocabulary).find(({ text }) => text !== outsider);
  if (second) assert.fail(`${words}: class "${second.classId}" singles out "${second.text}"`);
}

/** Throws if spelling singles out one of `words`. */
export function checkSpelling(words: string[]) {
  const allButOne = words.length - 1;
  for (const [name, getFeature] of Object.entries(FEATURES)) {
    if (countMatches(words, getFeature).includes(allButOne)) assert.fail(`${words}: odd ${name}`);
  }
  if (countPartHolders(words, listRadicals).flat().includes(allButOne)) assert.fail(`${words}: odd radical`);
}

export const languageChecker: Checker<LanguageTrial, string> = {
  check(session, { level, language, judge }) {
    const levelIndex = Math.min(level, 10) - 1;
    const wordCount = WORD_COUNTS[levelIndex];
    assert.equal(new Set(session.flatMap(({ words }) => words)).size, 10 * wordCount, 'a word occurs twice');
    for (const [tier, counts] of Object.entries(ITEM_COUNTS)) {
      const itemCount = session.filter((trial) => trial.tier === tier).length;
      assert.equal(itemCount, counts[levelIndex], `${itemCount} items of tier "${tier}"`);
    }
    for (const trial of session) {
      assert.equal(trial.words.length, wordCount);
      checkMeaning(trial, getVocabulary(language));
      checkSpelling(trial.words);
      const accepted = [...trial.words, null].filter((answer) => judge(trial, answer));
      assert.equal(accepted.join(), trial.outsider, 'judge must accept only the outsider');
    }
  },

  blind: {
    longest: ({ words }) =>
      pickLowest(
        words,
        words.map(({ length }) => -length),
      ),
    shortest: ({ words }) => sortByLength(words)[0],
    'second shortest': ({ words }) => sortByLength(words)[1],
    'third shortest': ({ words }) => sortByLength(words)[2],
    'first in the alphabet': ({ words }) => [...words].sort()[0],
    'last in the alphabet': ({ words }) => [...words].sort().at(-1),
    'fewest shared characters': ({ words }) =>
      pickLowest(words, countPartHolders(words, (word) => [...word]).map(getMean)),
    'fewest shared radicals': ({ words }) =>
      pickLowest(words, countPartHolders(words, listRadicals).map(getMean)),
    'each position in turn': ({ words }, index) => words[index % words.length],
    'the previous answer’s position': ({ words }, index, session) =>
      words[session[index - 1]?.words.indexOf(session[index - 1].outsider) ?? 0],
    'the least used position': ({ words }, index, session) =>
      pickLowest(
        words,
        words.map(
          (_, position) =>
            session.slice(0, index).filter((past) => past.words[position] === past.outsider).length,
        ),
      ),
    ...Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((position) => [
        `position ${position + 1}`,
        ({ words }) => words[position] ?? null,
      ]),
    ),
    ...Object.fromEntries(
      Object.entries(FEATURES).map(([name, getFeature]) => [
        `odd ${name}`,
        ({ words }) => pickLowest(words, countMatches(words, getFeature)),
      ]),
    ),
  },
};
