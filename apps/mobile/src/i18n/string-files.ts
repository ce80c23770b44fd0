import type { ResourceKey } from 'i18next';

import type { LanguageCode } from './languages';
import { english } from './strings/english';

/** Each file is loaded when it is first asked for. */
export const STRING_FILES: Record<LanguageCode, () => ResourceKey> = {
  en: () => english,
  de: () => require('./strings/de.json'),
  fr: () => require('./strings/fr.json'),
  es: () => require('./strings/es.json'),
  it: () => require('./strings/it.json'),
  pt: () => require('./strings/pt.json'),
  nl: () => require('./strings/nl.json'),
  pl: () => require('./strings/pl.json'),
  ru: () => require('./strings/ru.json'),
  tr: () => require('./strings/tr.json'),
  ar: () => require('./strings/ar.json'),
  hi: () => require('./strings/hi.json'),
  ja: () => require('./strings/ja.json'),
  ko: () => require('./strings/ko.json'),
  zh: () => require('./strings/zh.json'),
};
