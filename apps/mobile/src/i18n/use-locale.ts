import { createContext, use } from 'react';

import type { DayKey } from '@/rules/dates';

import { formatDay, formatNumber, formatPercentage, type DateStyle } from './format';
import { LANGUAGES, type LanguageCode, type LanguageInfo } from './languages';

export const LanguageContext = createContext<LanguageCode>('en');

/** The result of `getFormatLocale`. */
export const FormatLocaleContext = createContext('en');

export interface ActiveLocale extends LanguageInfo {
  language: LanguageCode;
  number(value: number): string;
  percent(value: number): string;
  date(day: DayKey, style: DateStyle): string;
}

export function useLocale(): ActiveLocale {
  const language = use(LanguageContext);
  const formatLocale = use(FormatLocaleContext);
  return {
    ...LANGUAGES[language],
    language,
    number: (value) => formatNumber(formatLocale, value),
    percent: (value) => formatPercentage(formatLocale, value),
    date: (day, style) => formatDay(formatLocale, day, style),
  };
}
