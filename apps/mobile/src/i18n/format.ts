import dayjs from 'dayjs';

import { LANGUAGES, type LanguageCode } from './languages';

const DATE_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Making an Intl formatter costs far more than using one.
const numberFormats: Record<string, Intl.NumberFormat> = {};
const dateFormats: Record<string, Intl.DateTimeFormat> = {};

function numberFormat(language: LanguageCode, style: 'decimal' | 'percent'): Intl.NumberFormat {
  return (numberFormats[language + style] ??= new Intl.NumberFormat(LANGUAGES[language].locale, { style }));
}

export function formatNumber(language: LanguageCode, value: number): string {
  return numberFormat(language, 'decimal').format(value);
}

/** 70 reads "70%", "70 %" or "%70". */
export function formatShare(language: LanguageCode, percent: number): string {
  return numberFormat(language, 'percent').format(percent / 100);
}

/** Takes a day key or an ISO time, and reads both in the local zone. */
export function formatDay(language: LanguageCode, day: string, style: DateStyle): string {
  dateFormats[language + style] ??= new Intl.DateTimeFormat(LANGUAGES[language].locale, DATE_STYLES[style]);
  return dateFormats[language + style].format(dayjs(day).toDate());
}
