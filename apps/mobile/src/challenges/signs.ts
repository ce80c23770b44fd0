import type { LanguageCode } from '@/i18n/languages';

/** The signs that schools teach, where they differ from × and ÷. */
const SCHOOL_SIGNS: Partial<Record<LanguageCode, Record<string, string>>> = {
  de: { '×': '·', '÷': ':' },
  pl: { '×': '·', '÷': ':' },
  ru: { '×': '·', '÷': ':' },
  it: { '÷': ':' },
  nl: { '÷': ':' },
};

export function localizeSigns(text: string, language: LanguageCode): string {
  return text.replace(/[×÷]/g, (sign) => SCHOOL_SIGNS[language]?.[sign] ?? sign);
}
