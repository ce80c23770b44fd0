import { createContext, use } from 'react';

import { formatDay, formatNumber, formatShare, type DateStyle } from './format';
import { LANGUAGES, type LanguageCode, type LanguageInfo } from './languages';

export const LanguageContext = createContext<LanguageCode>('en');

export interface ActiveLocale extends LanguageInfo {
  language: LanguageCode;
  number(value: number): string;
  percent(value: number): string;
  date(day: string, style: DateStyle): string;
}

export function useLocale(): ActiveLocale {
  const language = use(LanguageContext);
  return {
    ...LANGUAGES[language],
    language,
    number: (value) => formatNumber(language, value),
    percent: (value) => formatShare(language, value),
    date: (day, style) => formatDay(language, day, style),
  };
}
