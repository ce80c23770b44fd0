import { range, sum } from './arithmetic';
import { shiftDay, type DayKey } from './dates';

export type DailyPoints = Record<DayKey, number>;

const DAY_SUFFIXES = range(32).map((date) => String(date).padStart(2, '0'));

export function totalOf(dailyPoints: DailyPoints): number {
  return sum(Object.values(dailyPoints));
}

/** Days in a row with points, ending today or yesterday. */
export function getStreakLength(dailyPoints: DailyPoints, today: DayKey): number {
  let lastDay = dailyPoints[today] > 0 ? today : shiftDay(today, -1);
  let length = 0;
  // Date arithmetic is slow, so it runs once a month and not once a day.
  while (true) {
    const monthPrefix = lastDay.slice(0, -2);
    for (let date = Number(lastDay.slice(-2)); date > 0; date -= 1) {
      if (!dailyPoints[monthPrefix + DAY_SUFFIXES[date]]) return length;
      length += 1;
    }
    lastDay = shiftDay(`${monthPrefix}01`, -1);
  }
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
