export interface LanguageInfo {
  /** The language's name for itself. */
  name: string;
  /** Chooses number and date formats, and glyph forms. */
  locale: string;
  typeface: 'nunito' | 'japanese' | 'system';
  rightToLeft?: true;
}

const TABLE = {
  en: { name: 'English', locale: 'en', typeface: 'nunito' },
  de: { name: 'Deutsch', locale: 'de', typeface: 'nunito' },
  fr: { name: 'Français', locale: 'fr', typeface: 'nunito' },
  es: { name: 'Español', locale: 'es', typeface: 'nunito' },
  it: { name: 'Italiano', locale: 'it', typeface: 'nunito' },
  pt: { name: 'Português (Brasil)', locale: 'pt-BR', typeface: 'nunito' },
  nl: { name: 'Nederlands', locale: 'nl', typeface: 'nunito' },
  pl: { name: 'Polski', locale: 'pl', typeface: 'nunito' },
  ru: { name: 'Русский', locale: 'ru', typeface: 'nunito' },
  tr: { name: 'Türkçe', locale: 'tr', typeface: 'nunito' },
  // Platforms disagree on Arabic's digits; one set keeps sums and scores alike everywhere.
  ar: { name: 'العربية', locale: 'ar-u-nu-latn', typeface: 'system', rightToLeft: true },
  hi: { name: 'हिन्दी', locale: 'hi', typeface: 'system' },
  ja: { name: '日本語', locale: 'ja', typeface: 'japanese' },
  ko: { name: '한국어', locale: 'ko', typeface: 'system' },
  zh: { name: '简体中文', locale: 'zh-Hans', typeface: 'system' },
} satisfies Record<string, LanguageInfo>;

export type LanguageCode = keyof typeof TABLE;

export const LANGUAGES: Record<LanguageCode, LanguageInfo> = TABLE;

export const LANGUAGE_CODES = Object.keys(TABLE) as LanguageCode[];

function isSpoken(code: string | null): code is LanguageCode {
  return LANGUAGE_CODES.some((known) => known === code);
}

/** The chosen language or, for "system", the first of the device's that the app speaks. */
export function languageFor(setting: string, deviceCodes: readonly (string | null)[]): LanguageCode {
  return [setting, ...deviceCodes].find(isSpoken) ?? 'en';
}
