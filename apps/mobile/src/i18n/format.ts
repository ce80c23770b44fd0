import type { DayKey } from '@/rules/dates';

const DATE_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// U+0660 to U+066C: the Arabic-Indic digits, percent sign, decimal separator and thousands separator.
const ARABIC_NUMERALS = /[\u0660-\u066C]/g;
const WESTERN_NUMERALS = '0123456789%.,';

// Creating an Intl formatter costs far more than using one.
const numberFormats: Record<string, Intl.NumberFormat> = {};
const dateFormats: Record<string, Intl.DateTimeFormat> = {};

/** Hermes on iOS ignores a locale's `-u-nu-latn` extension. */
function toWesternNumerals(text: string): string {
  return text.replace(ARABIC_NUMERALS, (numeral) => WESTERN_NUMERALS[numeral.charCodeAt(0) - 0x660]);
}

function formatRounded(locale: string, roundedValue: number, style: 'decimal' | 'percent'): string {
  const format = (numberFormats[locale + style] ??= new Intl.NumberFormat(locale, { style }));
  // Intl formats negative zero as "-0".
  return toWesternNumerals(format.format(roundedValue === 0 ? 0 : roundedValue));
}

/** Shows at most three decimal places. */
export function formatNumber(locale: string, value: number): string {
  return formatRounded(locale, Math.round(value * 1000) / 1000, 'decimal');
}

/** Formats 70 as "70%", "70 %" or "%70". */
export function formatPercentage(locale: string, percentage: number): string {
  return formatRounded(locale, Math.round(percentage) / 100, 'percent');
}

/** Parses and formats `day` in UTC, since a cached formatter keeps the time zone that it was created in. */
export function formatDay(locale: string, day: DayKey, style: DateStyle): string {
  dateFormats[locale + style] ??= new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  return toWesternNumerals(dateFormats[locale + style].format(Date.parse(day)));
}

/** Wraps `text` in Unicode's FSI and PDI, so that its punctuation stays in place in either reading direction. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}
