import type { LanguageCode } from './languages';

interface WrittenGroup {
  /** As the player reads it. */
  name: string;
  /** Separated by a comma and a space. */
  words: string;
  /** For a word with a second meaning, the ids of the other groups that it fits. */
  also?: Record<string, string[]>;
  /** Ids of groups that ordinary speech doesn't keep apart from this one. Either side may say so. */
  overlaps?: string[];
}

/** A file in `words/`: groups by id, within domains by id. */
export type WrittenWordSet = Record<string, Record<string, WrittenGroup>>;

interface Word {
  text: string;
  /** The ids of every group that it fits, its own included. */
  meanings: string[];
}

export interface WordGroup {
  id: string;
  domain: string;
  name: string;
  words: Word[];
  overlaps: string[];
}

/** Each file is loaded when it is first asked for. */
export const WORD_FILES: Record<LanguageCode, () => WrittenWordSet> = {
  en: () => require('./words/en.json'),
  de: () => require('./words/de.json'),
  fr: () => require('./words/fr.json'),
  es: () => require('./words/es.json'),
  it: () => require('./words/it.json'),
  pt: () => require('./words/pt.json'),
  nl: () => require('./words/nl.json'),
  pl: () => require('./words/pl.json'),
  ru: () => require('./words/ru.json'),
  tr: () => require('./words/tr.json'),
  ar: () => require('./words/ar.json'),
  hi: () => require('./words/hi.json'),
  ja: () => require('./words/ja.json'),
  ko: () => require('./words/ko.json'),
  zh: () => require('./words/zh.json'),
};

export function wordGroupsFor(language: LanguageCode): WordGroup[] {
  const written = Object.entries(WORD_FILES[language]()).flatMap(([domain, groups]) =>
    Object.entries(groups).map(([id, group]) => ({ ...group, id, domain })),
  );
  return written.map(({ id, domain, name, words, also, overlaps }) => ({
    id,
    domain,
    name,
    words: words.split(', ').map((text) => ({ text, meanings: [id, ...(also?.[text] ?? [])] })),
    overlaps: written
      .filter((other) => overlaps?.includes(other.id) || other.overlaps?.includes(id))
      .map((other) => other.id),
  }));
}
