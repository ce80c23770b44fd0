import * as v from 'valibot';

import { languageRules } from '@/challenges/language/rules';
import type { LanguageCode } from '@/i18n/languages';
import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import './all-language-packs';
import { FACTS, getVocabulary, parseList, type Vocabulary } from './vocabulary';

const MIN_WORD_COUNT = 500;
const MAX_WORD_WIDTH = 16;
const MAX_SENTENCE_WIDTH = 64;

const LETTERS = {
  en: 'a-z',
  de: 'a-zäöüßé',
  fr: 'a-zàâæçéèêëîïôœùûüÿ',
  es: 'a-záéíñóúü',
  it: 'a-zàèéìòù',
  pt: 'a-záàâãçéêíóôõú',
  nl: 'a-záéèêëïóöü',
  pl: 'a-ząćęłńóśźż',
  ru: 'а-яё',
  tr: 'a-zâçğıİîöşûü',
  ar: '\u0621-\u0652',
  hi: '\u0900-\u0963',
  ja: '\u3005\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fff',
  ko: '\uac00-\ud7a3',
  zh: '\u4e00-\u9fff',
};

const Memberships = v.record(
  v.string(),
  v.strictObject({ is: v.optional(v.string()), maybe: v.optional(v.string()) }),
);
const WordSetSchema = v.strictObject({
  others: v.string(),
  entries: v.record(
    v.string(),
    v.pipe(
      v.string(),
      v.regex(/^[^|]*\|([^|*]*\*[^|*]*)?\|[^|*]*$/, 'expected "words|sentence with one *|sentence"'),
    ),
  ),
  classes: Memberships,
  traits: Memberships,
  lures: v.record(
    v.picklist(['unrelated', 'related', 'fine', 'subtle', 'meaning']),
    v.record(v.string(), v.string()),
  ),
});

const listDuplicates = <T>(items: T[]) => items.filter((item, index) => items.indexOf(item) !== index);

/** In Latin letters: a square character is nearly two wide, and a combining mark has no width. */
const estimateWidth = (text: string) =>
  text.replace(/\p{Mn}/gu, '').length + 0.75 * (text.match(/[\u3000-\ud7a3]/g)?.length ?? 0);

function listEntryErrors({ entries }: Vocabulary, language: LanguageCode) {
  const foreignLetter = new RegExp(`(?![${LETTERS[language]}])\\p{L}`, 'iu');
  const errors = listDuplicates(entries.map(({ sharedSentence }) => sharedSentence).filter(Boolean)).map(
    (sentence) => `Two entries have the shared sentence "${sentence}"`,
  );
  for (const { id, words, outsiderSentence, sharedSentence } of entries) {
    const conceptCount = parseList(FACTS.groups[id]).length;
    const isAligned =
      words.length >= conceptCount &&
      words.every((word, index) => word.startsWith('+') === index >= conceptCount);
    if (conceptCount > 0 && !isAligned)
      errors.push(`${id}: expected a word or "-" for each of: ${FACTS.groups[id]}`);
    for (const sentence of [outsiderSentence, sharedSentence]) {
      if (foreignLetter.test(sentence) || sentence !== sentence.normalize())
        errors.push(`${id}: "${sentence}" is not in the language's letters, in NFC`);
      if (estimateWidth(sentence) > MAX_SENTENCE_WIDTH)
        errors.push(`${id}: "${sentence}" is wider than ${MAX_SENTENCE_WIDTH} letters`);
    }
  }
  return errors;
}

function listWordErrors({ sensesByText, entries }: Vocabulary, language: LanguageCode) {
  const spelling = new RegExp(`^[${LETTERS[language]}]+([ ’-][${LETTERS[language]}]+)*$`, 'i');
  const topics = entries.filter(({ sharedSentence }) => sharedSentence);
  const errors =
    sensesByText.size < MIN_WORD_COUNT
      ? [`Expected ${MIN_WORD_COUNT} words, found ${sensesByText.size}`]
      : [];
  for (const [text, senses] of sensesByText) {
    if (!spelling.test(text) || text !== text.normalize())
      errors.push(`"${text}" is not in the language's letters, in NFC`);
    if (estimateWidth(text) > MAX_WORD_WIDTH)
      errors.push(`"${text}" is wider than ${MAX_WORD_WIDTH} letters`);
    if (senses.length === 1) continue;
    const topic = topics.find(
      ({ id }) => senses.filter(({ memberships }) => memberships.get(id) === 'is').length > 1,
    );
    if (topic) errors.push(`"${text}" occurs twice in "${topic.id}"`);
    if (listDuplicates(senses.map(({ sentence }) => sentence)).some(Boolean))
      errors.push(`Two senses of "${text}" have the same outsider sentence`);
  }
  return errors;
}

function listReferenceErrors({ wordSet, sensesByText }: Vocabulary) {
  const concepts = Object.values(FACTS.groups).flatMap((list) => parseList(list));
  const sharedIds = Object.keys({ ...FACTS.groups, ...FACTS.classes, ...FACTS.traits });
  const localIds = Object.keys({ ...wordSet.entries, ...wordSet.classes, ...wordSet.traits });
  const scopes = [
    { file: FACTS, names: concepts, ids: sharedIds },
    { file: wordSet, names: [...sensesByText.keys()], ids: [...sharedIds, ...localIds] },
  ];
  const unknown = scopes.flatMap(({ file: { classes, traits, lures }, names, ids }) => {
    const known = new Set([...names, ...ids.map((id) => `@${id}`)]);
    const lists = [classes, traits, lures].flatMap(Object.values).flatMap(Object.values);
    const topics = Object.values(lures)
      .flatMap(Object.keys)
      .map((id) => `@${id}`);
    return [...lists.flatMap((list) => parseList(list)), ...topics].filter((name) => !known.has(name));
  });
  const classIds = Object.keys({ ...FACTS.groups, ...FACTS.classes, ...wordSet.entries, ...wordSet.classes });
  const traitIds = Object.keys({ ...FACTS.traits, ...wordSet.traits });
  return [
    ...unknown.map((name) => `Unknown reference "${name}"`),
    ...listDuplicates(concepts).map((concept) => `Concept "${concept}" is in two groups`),
    ...listDuplicates([...classIds, ...traitIds]).map((id) => `"${id}" is both a class and a trait`),
  ];
}

/** Returns every violation of the format in a language's word set and in the facts. */
export function listWordSetErrors(language: LanguageCode): string[] {
  const vocabulary = getVocabulary(language);
  const { issues } = v.safeParse(WordSetSchema, vocabulary.wordSet);
  if (issues) return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
  return [
    ...listEntryErrors(vocabulary, language),
    ...listWordErrors(vocabulary, language),
    ...listReferenceErrors(vocabulary),
  ];
}

/** Returns the fraction of words that repeat in five consecutive sessions of `level`, in the worst of `runCount` runs. */
export function measureRepeatRate(language: LanguageCode, level: number, runCount: number): number {
  const random = seededRandom(level);
  // The history carries over between runs, as it does for a player who stays on one level.
  const history: string[] = [];
  const rates = range(runCount).map(() => {
    const words = range(5).flatMap(() => {
      const context = { random, language, recentWords: history.slice(-300) };
      const sessionWords = languageRules
        .generateTrials(languageRules.levels[level - 1], context)
        .flatMap(languageRules.listWords);
      history.push(...sessionWords);
      return sessionWords;
    });
    return 1 - new Set(words).size / words.length;
  });
  return Math.max(...rates);
}
