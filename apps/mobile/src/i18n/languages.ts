export interface LanguageInfo {
  /** The language's name for itself. */
  name: string;
  /** The BCP 47 tag of the translation. */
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
  ar: { name: 'العربية', locale: 'ar', typeface: 'system', rightToLeft: true },
  hi: { name: 'हिन्दी', locale: 'hi', typeface: 'system' },
  ja: { name: '日本語', locale: 'ja', typeface: 'japanese' },
  ko: { name: '한국어', locale: 'ko', typeface: 'system' },
  zh: { name: '简体中文', locale: 'zh-Hans', typeface: 'system' },
} satisfies Record<string, LanguageInfo>;

export type LanguageCode = keyof typeof TABLE;

export const LANGUAGES: Record<LanguageCode, LanguageInfo> = TABLE;

export const LANGUAGE_CODES = Object.keys(TABLE) as LanguageCode[];

function isSupported(code: string | null): code is LanguageCode {
  return LANGUAGE_CODES.some((supportedCode) => supportedCode === code);
}

/** Returns `setting` or, if it is "system", the first supported language in `deviceCodes`. */
export function resolveLanguage(setting: string, deviceCodes: readonly (string | null)[]): LanguageCode {
  return [setting, ...deviceCodes].find(isSupported) ?? 'en';
}

interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** Returns the tag for numbers and dates: `language` in the device's region, Gregorian, with Western digits. */
export function getFormatLocale(language: LanguageCode, deviceLocales: readonly DeviceLocale[]): string {
  const deviceLocale =
    deviceLocales.find(({ languageCode }) => languageCode === language) ?? deviceLocales.at(0);
  const baseTag = deviceLocale?.regionCode ? `${language}-${deviceLocale.regionCode}` : language;
  return `${baseTag}-u-ca-gregory-nu-latn`;
}
