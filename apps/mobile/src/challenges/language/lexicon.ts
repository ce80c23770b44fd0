import { getLanguagePack } from '@/i18n/language-packs';
import type { LanguageCode } from '@/i18n/languages';
import type { Facts, Taxonomy, Tier, WordSet } from '@/i18n/word-sets';
import factsFile from '@/i18n/words/facts.json';

const FACTS: Facts = factsFile;
const NO_WORD = '-';

/** One sense of a word. Homographs have the same `text`. */
export interface Word {
  text: string;
  groupId: string;
  /** Undefined for a word that only this language has. */
  concept: string | undefined;
  /** Explains this word as an outsider. `*` stands for its text. */
  sentence: string;
  /** The ids of the groups, classes and traits that it is in. */
  classes: Set<string>;
  /** Those that it is or may be in, in any of its senses. */
  possibleClasses: Set<string>;
  /** The traits that it has or may have in this sense. */
  possibleTraits: string[];
}

/** A class that an item can be about, with the outsiders that suit one tier. */
export interface Topic {
  tier: Tier;
  sentence: string;
  members: Word[];
  lures: Word[];
}

/** A taxonomy, with the words that its references name. */
interface Scope {
  taxonomy: Taxonomy;
  wordsByName: Map<string | undefined, Word[]>;
}

function splitList(list: string | undefined): string[] {
  return list ? list.split(', ') : [];
}

function indexWords(words: Word[], key: 'text' | 'groupId' | 'concept'): Scope['wordsByName'] {
  const index: Scope['wordsByName'] = new Map();
  for (const word of words) index.set(word[key], [...(index.get(word[key]) ?? []), word]);
  return index;
}

function parseWords({ entries }: WordSet): Word[] {
  const words = Object.entries(entries).flatMap(([groupId, entry]) => {
    const [texts, sentence] = entry.split('|');
    const concepts = splitList(FACTS.groups[groupId]);
    return splitList(texts).map((text, index): Word => ({
      text: text.replace('+', ''),
      groupId,
      concept: concepts[index],
      sentence,
      classes: new Set(),
      possibleClasses: new Set(),
      possibleTraits: [],
    }));
  });
  return words.filter(({ text }) => text !== NO_WORD);
}

function createTopics(wordSet: WordSet): Topic[] {
  const words = parseWords(wordSet);
  const wordsByGroup = indexWords(words, 'groupId');
  const wordsByText = indexWords(words, 'text');
  const scopes: Scope[] = [
    { taxonomy: FACTS, wordsByName: indexWords(words, 'concept') },
    { taxonomy: wordSet, wordsByName: wordsByText },
  ];
  const traitIds = new Set(Object.keys({ ...FACTS.traits, ...wordSet.traits }));

  function resolveList(list: string | undefined, { wordsByName }: Scope, includeMaybe: boolean): Word[] {
    return splitList(list).flatMap((name) =>
      name.startsWith('@') ? listMembers(name.slice(1), includeMaybe) : (wordsByName.get(name) ?? []),
    );
  }

  function listMembers(id: string, includeMaybe: boolean): Word[] {
    const tagged = scopes.flatMap((scope) => {
      const { is, maybe } = scope.taxonomy.classes[id] ?? scope.taxonomy.traits[id] ?? {};
      // A second meaning carries no trait: "sole" may be a fish, but the sole of a foot is not aquatic.
      return (includeMaybe ? [is, maybe] : [is]).flatMap((list) =>
        resolveList(list, scope, includeMaybe && !traitIds.has(id)),
      );
    });
    return [...new Set([...(wordsByGroup.get(id) ?? []), ...tagged])];
  }

  for (const id of Object.keys({ ...wordSet.entries, ...FACTS.classes, ...wordSet.classes })) {
    for (const word of listMembers(id, false)) word.classes.add(id);
    const senses = listMembers(id, true).flatMap(({ text }) => wordsByText.get(text) ?? []);
    for (const word of senses) word.possibleClasses.add(id);
  }
  for (const id of traitIds) {
    for (const word of listMembers(id, false)) word.classes.add(id);
    for (const word of listMembers(id, true)) {
      word.possibleClasses.add(id);
      word.possibleTraits.push(id);
    }
  }

  return scopes.flatMap((scope) =>
    Object.entries(scope.taxonomy.lures).flatMap(([tier, luresById]) =>
      Object.entries(luresById)
        .filter(([id]) => id in wordSet.entries)
        .map(([id, lures]) => ({
          tier: tier as Tier,
          sentence: wordSet.entries[id].split('|')[2].replace('~', wordSet.others),
          members: listMembers(id, false),
          lures: resolveList(lures, scope, false).filter(
            ({ sentence, possibleClasses }) => sentence && !possibleClasses.has(id),
          ),
        }))
        .filter(({ sentence }) => sentence),
    ),
  );
}

const topicsByLanguage: Partial<Record<LanguageCode, Topic[]>> = {};

export function listTopics(language: LanguageCode): Topic[] {
  return (topicsByLanguage[language] ??= createTopics(getLanguagePack(language).words));
}
