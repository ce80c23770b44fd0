// What a speaker knows of each word, read from the word files without the game's code.
import { getLanguagePack } from '@/i18n/language-packs';
import type { LanguageCode } from '@/i18n/languages';
import type { Facts, WordSet } from '@/i18n/word-sets';
import factsFile from '@/i18n/words/facts.json';

interface Sense {
  text: string;
  groupId: string;
  concept?: string;
  sentence: string;
  /** By group, class or trait id. An absent id means "is not". */
  memberships: Map<string, 'is' | 'maybe'>;
}

export const FACTS: Facts = factsFile;

export const parseList = (list = '') => list.split(', ').filter(Boolean);

export function groupBy<Item>(items: Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(item);
  }
  return groups;
}

/** Maps each reference to the classes that list it. A concept's key starts with "#", so that no word equals it. */
function indexParents(wordSet: WordSet) {
  const edges = [FACTS, wordSet].flatMap((file) =>
    Object.entries({ ...file.classes, ...file.traits }).flatMap(([id, membership]) =>
      Object.entries(membership).flatMap(([certainty, list]) =>
        parseList(list).map((name) => ({
          key: file === FACTS && name[0] !== '@' ? `#${name}` : name,
          id,
          certainty,
        })),
      ),
    ),
  );
  return groupBy(edges, ({ key }) => key);
}

function readVocabulary(language: LanguageCode) {
  const wordSet = getLanguagePack(language).words;
  const parents = indexParents(wordSet);
  const traitIds = new Set(Object.keys({ ...FACTS.traits, ...wordSet.traits }));
  const entries = Object.entries(wordSet.entries).map(([id, entry]) => {
    const [words, outsiderSentence, sharedSentence = ''] = entry.split('|');
    return {
      id,
      words: parseList(words),
      outsiderSentence,
      sharedSentence: sharedSentence.replace('~', wordSet.others),
    };
  });

  function addAncestors(sense: Sense, key: string, isCertain: boolean) {
    for (const { id, certainty } of parents.get(key) ?? []) {
      if (sense.memberships.get(id) === 'is' || (!isCertain && traitIds.has(id))) continue;
      const isMember = isCertain && certainty === 'is';
      sense.memberships.set(id, isMember ? 'is' : 'maybe');
      addAncestors(sense, `@${id}`, isMember);
    }
  }

  const senses = entries.flatMap(({ id, words, outsiderSentence }) =>
    words.flatMap((word, index) => {
      if (word === '-') return [];
      const sense: Sense = {
        text: word.replace(/^\+/, ''),
        groupId: id,
        concept: parseList(FACTS.groups[id])[index],
        sentence: outsiderSentence,
        memberships: new Map([[id, 'is']]),
      };
      for (const key of [`@${id}`, `#${sense.concept}`, sense.text]) addAncestors(sense, key, true);
      return [sense];
    }),
  );
  const sensesByText = groupBy(senses, ({ text }) => text);
  for (const sense of senses) {
    const classIds = sensesByText.get(sense.text)!.flatMap(({ memberships }) => [...memberships.keys()]);
    for (const id of classIds) {
      if (!sense.memberships.has(id) && !traitIds.has(id)) sense.memberships.set(id, 'maybe');
    }
  }
  return { wordSet, entries, senses, sensesByText, traitIds };
}

export type Vocabulary = ReturnType<typeof readVocabulary>;

const cache: Record<string, Vocabulary> = {};

export const getVocabulary = (language: LanguageCode) => (cache[language] ??= readVocabulary(language));

/** Tries every class against every word, and returns each word that a class can single out. */
export function listArguableAnswers(senses: Sense[], { traitIds }: Vocabulary) {
  const answers: { text: string; classId: string }[] = [];
  for (const classId of new Set(senses.flatMap(({ memberships }) => [...memberships.keys()]))) {
    const memberships = senses.map((sense) => sense.memberships.get(classId));
    memberships.forEach((own, index) => {
      const isOnlyOutside =
        own !== 'is' && memberships.every((other, otherIndex) => otherIndex === index || other);
      const isOnlyInside =
        own &&
        traitIds.has(classId) &&
        memberships.every((other, otherIndex) => otherIndex === index || other !== 'is');
      if (isOnlyOutside || isOnlyInside) answers.push({ text: senses[index].text, classId });
    });
  }
  return answers;
}

/** Solves an item from its words alone. Returns undefined if no class singles out a word. */
export function findOutsider(words: string[], { sensesByText, entries }: Vocabulary) {
  const listMemberships = (word: string, id: string) =>
    sensesByText.get(word)!.map(({ memberships }) => memberships.get(id));
  return words.find((word) =>
    entries.some(
      ({ id }) =>
        !listMemberships(word, id).some(Boolean) &&
        words.every((other) => other === word || listMemberships(other, id).includes('is')),
    ),
  );
}
