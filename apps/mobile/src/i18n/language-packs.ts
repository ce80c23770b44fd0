import type { ResourceKey } from 'i18next';

import type { LanguageCode } from './languages';
import english from './strings/en.json';
import type { WordSet } from './word-sets';
import englishWords from './words/en.json';

export interface LanguagePack {
  strings: ResourceKey;
  words: WordSet;
}

// English is part of the code: it types the string keys, and it stands in for a pack that fails to load.
const loadedPacks: Partial<Record<LanguageCode, LanguagePack>> = {
  en: {
    strings: english,
    // A getter, so that launch does not evaluate the file.
    get words() {
      return englishWords;
    },
  },
};

export function addLanguagePack(language: LanguageCode, pack: LanguagePack): void {
  loadedPacks[language] = pack;
}

export function hasLanguagePack(language: LanguageCode): boolean {
  return language in loadedPacks;
}

export function getLanguagePack(language: LanguageCode): LanguagePack {
  const pack = loadedPacks[language];
  if (!pack) throw new Error(`The pack of language "${language}" is not loaded`);
  return pack;
}
