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

interface GoalInputs {
  levels: PlayedLevels;
  dailyPoints: DailyPoints;
  today: DayKey;
}

type Metric = (inputs: GoalInputs) => number;

function mapCategories(
  levels: PlayedLevels,
  read: (levels: PlayedLevels, id: CategoryId) => number,
): number[] {
  return CATEGORY_IDS.map((categoryId) => read(levels, categoryId));
}

const METRICS = {
  sessions: ({ levels }) => countPlays(levels),
  accuracy: ({ levels }) => Math.max(0, ...Object.values(levels).map((level) => level.bestAccuracy)),
  levelUnlocked: ({ levels }) => Math.max(...mapCategories(levels, highestUnlocked)),
  levelPassed: ({ levels }) => Math.max(...mapCategories(levels, highestPassed)),
  categories: ({ levels }) => new Set(Object.values(levels).map((level) => level.categoryId)).size,
  days: ({ dailyPoints, today }) => getStreakLength(dailyPoints, today),
  points: ({ dailyPoints }) => totalOf(dailyPoints),
  levels: ({ levels }) => sum(mapCategories(levels, highestUnlocked)),
} satisfies Record<string, Metric>;

/** An achievement is earned when its metric reaches its target. */
export const GOALS: Record<AchievementId, { metric: keyof typeof METRICS; target: number }> = {
  firstSession: { metric: 'sessions', target: 1 },
  firstPerfect: { metric: 'accuracy', target: 100 },
  levelFive: { metric: 'levelUnlocked', target: 5 },
  levelTen: { metric: 'levelPassed', target: TOP_LEVEL },
  allCategories: { metric: 'categories', target: CATEGORY_IDS.length },
  streak3: { metric: 'days', target: 3 },
  streak7: { metric: 'days', target: 7 },
  points1k: { metric: 'points', target: 1_000 },
  points10k: { metric: 'points', target: 10_000 },
  sessions50: { metric: 'sessions', target: 50 },
  allLevels: { metric: 'levels', target: CATEGORY_IDS.length * TOP_LEVEL },
};

export function getGoalProgress(id: AchievementId, inputs: GoalInputs): number {
  return METRICS[GOALS[id].metric](inputs);
}

export function listNewlyEarned(earned: EarnedAchievements, inputs: GoalInputs): AchievementId[] {
  return ACHIEVEMENT_IDS.filter((id) => !earned[id] && getGoalProgress(id, inputs) >= GOALS[id].target);
}
