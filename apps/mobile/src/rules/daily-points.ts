import { sum } from './arithmetic';
import { dayBefore, type DayKey } from './dates';

export type DailyPoints = Record<DayKey, number>;

export function totalOf(dailyPoints: DailyPoints): number {
  return sum(Object.values(dailyPoints));
}

/** Days in a row with points, ending today or yesterday. */
export function getStreakLength(dailyPoints: DailyPoints, today: DayKey): number {
  let day = dailyPoints[today] > 0 ? today : dayBefore(today);
  let length = 0;
  while (dailyPoints[day] > 0) {
    length += 1;
    day = dayBefore(day);
  }
  return length;
}

export function getLongestStreak(dailyPoints: DailyPoints): number {
  const days = Object.keys(dailyPoints)
    .filter((day) => dailyPoints[day] > 0)
    .sort();
  let longest = 0;
  let remainingCount = days.length;
  while (remainingCount > longest) {
    const length = getStreakLength(dailyPoints, days[remainingCount - 1]);
    longest = Math.max(longest, length);
    remainingCount -= length;
  }
  return longest;
}
