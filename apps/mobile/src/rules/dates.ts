import dayjs from 'dayjs';

/** A local calendar date, as YYYY-MM-DD. */
export type DayKey = string;

export const DAY_DURATION_MS = 86_400_000;

export function dayOf(moment: Date | string | number): DayKey {
  return dayjs(moment).format('YYYY-MM-DD');
}

export function shiftDay(day: DayKey, days: number): DayKey {
  return convertToDayKey(getDayNumber(day) + days);
}

/** The `count` days that end on `lastDay`, oldest first. */
export function daysUpTo(lastDay: DayKey, count: number): DayKey[] {
  return Array.from({ length: count }, (_, index) => shiftDay(lastDay, index + 1 - count));
}

/** Returns the number of days from 1970-01-01 to `day`. */
export function getDayNumber(day: DayKey): number {
  return Date.parse(day) / DAY_DURATION_MS;
}

export function convertToDayKey(dayNumber: number): DayKey {
  return new Date(dayNumber * DAY_DURATION_MS).toISOString().slice(0, 10);
}

/** Days from the UTC date of `timestamp` to `localDate`: −1, 0 or 1 in any time zone. */
export function getUtcDayOffset(localDate: DayKey, timestamp: string): number {
  return getDayNumber(localDate) - Math.floor(Date.parse(timestamp) / DAY_DURATION_MS);
}

export function msUntilMidnight(now: Date): number {
  return dayjs(now).add(1, 'day').startOf('day').diff(now);
}
