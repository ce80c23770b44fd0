import { readJsonAsset } from '@/services/json-asset';

import { addLanguagePack, hasLanguagePack, type LanguagePack } from './language-packs';
import type { LanguageCode } from './languages';

// Metro compiles a `.json` file into the bytecode, so the packs use `.jsonc`, which is in its `assetExts`.
const PACK_ASSETS: Record<Exclude<LanguageCode, 'en'>, () => Record<keyof LanguagePack, number>> = {
  de: () => ({ strings: require('./strings/de.jsonc'), words: require('./words/de.jsonc') }),
  fr: () => ({ strings: require('./strings/fr.jsonc'), words: require('./words/fr.jsonc') }),
  es: () => ({ strings: require('./strings/es.jsonc'), words: require('./words/es.jsonc') }),
  it: () => ({ strings: require('./strings/it.jsonc'), words: require('./words/it.jsonc') }),
  pt: () => ({ strings: require('./strings/pt.jsonc'), words: require('./words/pt.jsonc') }),
  nl: () => ({ strings: require('./strings/nl.jsonc'), words: require('./words/nl.jsonc') }),
  pl: () => ({ strings: require('./strings/pl.jsonc'), words: require('./words/pl.jsonc') }),
  ru: () => ({ strings: require('./strings/ru.jsonc'), words: require('./words/ru.jsonc') }),
  tr: () => ({ strings: require('./strings/tr.jsonc'), words: require('./words/tr.jsonc') }),
  ar: () => ({ strings: require('./strings/ar.jsonc'), words: require('./words/ar.jsonc') }),
  hi: () => ({ strings: require('./strings/hi.jsonc'), words: require('./words/hi.jsonc') }),
  ja: () => ({ strings: require('./strings/ja.jsonc'), words: require('./words/ja.jsonc') }),
  ko: () => ({ strings: require('./strings/ko.jsonc'), words: require('./words/ko.jsonc') }),
  zh: () => ({ strings: require('./strings/zh.jsonc'), words: require('./words/zh.jsonc') }),
};

/** Reads the pack of `language` from the app's assets, for `getLanguagePack`. */
export async function loadLanguagePack(language: LanguageCode): Promise<void> {
  if (language === 'en' || hasLanguagePack(language)) return;
  const assets = PACK_ASSETS[language]();
  const [strings, words] = await Promise.all([
    readJsonAsset<LanguagePack['strings']>(assets.strings),
    readJsonAsset<LanguagePack['words']>(assets.words),
  ]);
  addLanguagePack(language, { strings, words });
}
