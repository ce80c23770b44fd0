export interface LanguageInfo {
  /** The language's name for itself. */
  name: string;
  /** Chooses number and date formats, and glyph forms. */
  locale: string;
  /** Set where Nunito lacks the script. */
  systemFont?: true;
  rightToLeft?: true;
}

const TABLE = {
  en: { name: 'English', locale: 'en' },
  de: { name: 'Deutsch', locale: 'de' },
  fr: { name: 'Français', locale: 'fr' },
  es: { name: 'Español', locale: 'es' },
  it: { name: 'Italiano', locale: 'it' },
  pt: { name: 'Português (Brasil)', locale: 'pt-BR' },
  nl: { name: 'Nederlands', locale: 'nl' },
  pl: { name: 'Polski', locale: 'pl' },
  ru: { name: 'Русский', locale: 'ru' },
  tr: { name: 'Türkçe', locale: 'tr' },
  // Platforms disagree on Arabic's digits; one set keeps sums and scores alike everywhere.
  ar: { name: 'العربية', locale: 'ar-u-nu-latn', systemFont: true, rightToLeft: true },
  hi: { name: 'हिन्दी', locale: 'hi', systemFont: true },
  ja: { name: '日本語', locale: 'ja', systemFont: true },
  ko: { name: '한국어', locale: 'ko', systemFont: true },
  zh: { name: '简体中文', locale: 'zh-Hans', systemFont: true },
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
