import { sum } from './arithmetic';
import { CATEGORY_IDS, TOP_LEVEL, type CategoryId } from './categories';
import { getStreakLength, totalOf, type DailyPoints } from './daily-points';
import type { DayKey } from './dates';
import { countPlays, highestPassed, highestUnlocked, type PlayedLevels } from './levels';

export const ACHIEVEMENT_IDS = [
  'firstSession',
  'firstPerfect',
  'levelFive',
  'levelTen',
  'allCategories',
  'streak3',
  'streak7',
  'points1k',
  'points10k',
  'sessions50',
  'allLevels',
] as const;

export type AchievementId = (typeof ACHIEVEMENT_IDS)[number];

/** When each earned achievement was earned. */
export type EarnedAchievements = Partial<Record<AchievementId, string>>;

interface Standing {
  levels: PlayedLevels;
  dailyPoints: DailyPoints;
  today: DayKey;
}

type Gauge = (standing: Standing) => number;

function perCategory(levels: PlayedLevels, read: (levels: PlayedLevels, id: CategoryId) => number): number[] {
  return CATEGORY_IDS.map((categoryId) => read(levels, categoryId));
}

const GAUGES = {
  sessions: ({ levels }) => countPlays(levels),
  accuracy: ({ levels }) => Math.max(0, ...Object.values(levels).map((level) => level.bestAccuracy)),
  levelUnlocked: ({ levels }) => Math.max(...perCategory(levels, highestUnlocked)),
  levelPassed: ({ levels }) => Math.max(...perCategory(levels, highestPassed)),
  categories: ({ levels }) => new Set(Object.values(levels).map((level) => level.categoryId)).size,
  days: ({ dailyPoints, today }) => getStreakLength(dailyPoints, today),
  points: ({ dailyPoints }) => totalOf(dailyPoints),
  levels: ({ levels }) => sum(perCategory(levels, highestUnlocked)),
} satisfies Record<string, Gauge>;

/** An achievement is earned when its gauge reaches its target. */
export const GOALS: Record<AchievementId, { gauge: keyof typeof GAUGES; target: number }> = {
  firstSession: { gauge: 'sessions', target: 1 },
  firstPerfect: { gauge: 'accuracy', target: 100 },
  levelFive: { gauge: 'levelUnlocked', target: 5 },
  levelTen: { gauge: 'levelPassed', target: TOP_LEVEL },
  allCategories: { gauge: 'categories', target: CATEGORY_IDS.length },
  streak3: { gauge: 'days', target: 3 },
  streak7: { gauge: 'days', target: 7 },
  points1k: { gauge: 'points', target: 1_000 },
  points10k: { gauge: 'points', target: 10_000 },
  sessions50: { gauge: 'sessions', target: 50 },
  allLevels: { gauge: 'levels', target: CATEGORY_IDS.length * TOP_LEVEL },
};

export function headwayOn(id: AchievementId, standing: Standing): number {
  return GAUGES[GOALS[id].gauge](standing);
}

export function newlyEarned(earned: EarnedAchievements, standing: Standing): AchievementId[] {
  return ACHIEVEMENT_IDS.filter((id) => !earned[id] && headwayOn(id, standing) >= GOALS[id].target);
}
