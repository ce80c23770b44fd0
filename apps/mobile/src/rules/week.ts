import dayjs from 'dayjs';

import { range } from './arithmetic';
import { shiftDay, type DayKey } from './dates';

/** Returns the seven days of the week that contains `day`. `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function listWeekDays(day: DayKey, firstWeekday: number): DayKey[] {
  const dayIndex = (dayjs(day).day() - firstWeekday + 7) % 7;
  return range(7).map((index) => shiftDay(day, index - dayIndex));
}
