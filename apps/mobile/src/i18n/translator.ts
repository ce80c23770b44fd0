// Hermes has no Intl.PluralRules, and i18next would fall back to English plurals.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import { formatNumber, formatPercentage } from './format';
import { getLanguagePack } from './language-packs';
import type { LanguageCode } from './languages';
import type english from './strings/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Returns an i18next instance with the strings of `language` only. */
export function createTranslator(language: LanguageCode, formatLocale: string = language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    load: 'currentOnly',
    nsSeparator: false,
    resources: { [language]: { translation: getLanguagePack(language).strings } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', (value: number) => formatNumber(formatLocale, value));
  instance.services.formatter?.add('percent', (value: number) => formatPercentage(formatLocale, value));
  return instance;
}
