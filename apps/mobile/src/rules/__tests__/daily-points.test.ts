import { getLongestStreak } from '../daily-points';

test('the longest streak may lie in the past and cross a month', () => {
  const days = ['2026-06-10', '2026-02-27', '2026-02-28', '2026-03-01', '2026-06-09', '2025-01-01'];
  expect(getLongestStreak(Object.fromEntries(days.map((day) => [day, 70])))).toBe(3);
});

test('a day with 0 points breaks the longest streak', () => {
  expect(getLongestStreak({ '2026-06-08': 70, '2026-06-09': 0, '2026-06-10': 70 })).toBe(1);
});
