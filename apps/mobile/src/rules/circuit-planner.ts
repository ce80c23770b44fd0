import { range } from './arithmetic';
import { CATEGORY_IDS, type CategoryId, type LevelRef } from './categories';
import { dayOf, getDayNumber, type DayKey } from './dates';
import { highestPlayable, levelKey, progressAt, type LevelProgress, type PlayedLevels } from './levels';
import { getCurrentRating, getExpectedAccuracy, type Ratings } from './rating';
import { STAR_THRESHOLDS } from './stars';

export const CIRCUIT_ROLES = ['warmUp', 'best', 'stretch'] as const;
export type CircuitRole = (typeof CIRCUIT_ROLES)[number];

/** Each role's ideal level, relative to the rating. */
const LEVEL_OFFSETS: Record<CircuitRole, number> = { warmUp: -1.8, best: -0.7, stretch: 0.4 };
const MIN_WARM_UP_RATING = 2;
// A star is within reach if it needs at most this many percentage points above the expected accuracy.
const STAR_MARGIN = 10;
const FAILURES_BEFORE_COOLDOWN = 2;
const COOLDOWN_DAYS = 3;
// With eight games, this stride schedules each of them every two or three days, in a different role each time.
const ROTATION_STRIDE = 3;

/** What a candidate costs on top of its distance, in levels, from the role's ideal level. */
const PENALTIES = {
  noStarInReach: 0.6,
  repeatedGame: 1,
  unscheduledGame: 3,
  tooHard: 10,
  repeatedLevel: 20,
  cooldown: 40,
};

// A new free player has only two open levels. Passing the warm-up unlocks the third.
const FIRST_FREE_PLAN: LevelRef[] = [
  { categoryId: 'memory', level: 1 },
  { categoryId: 'logic', level: 1 },
  { categoryId: 'memory', level: 2 },
];

export interface PlanningContext {
  date: DayKey;
  levels: PlayedLevels;
  ratings: Ratings;
  isPremium: boolean;
}

function getGameRating({ ratings, date }: PlanningContext, categoryId: CategoryId): number {
  return getCurrentRating(ratings[categoryId], date) ?? 1;
}

function isInCooldown(progress: LevelProgress | undefined, date: DayKey): boolean {
  if (!progress || progress.consecutiveFailures < FAILURES_BEFORE_COOLDOWN) return false;
  return Math.abs(getDayNumber(date) - getDayNumber(dayOf(progress.lastPlayedAt))) <= COOLDOWN_DAYS;
}

function isStarInReach(progress: LevelProgress | undefined, expectedAccuracy: number): boolean {
  if (progress && progress.consecutiveFailures > 0) return false;
  const bestAccuracy = progress?.bestAccuracy ?? 0;
  return STAR_THRESHOLDS.some(
    (threshold) => threshold > bestAccuracy && threshold <= expectedAccuracy + STAR_MARGIN,
  );
}

/** Returns the cost of each playable level of a game for `role`, from level 1 up. */
function listLevelCosts(context: PlanningContext, categoryId: CategoryId, role: CircuitRole): number[] {
  const maxLevel = highestPlayable(context.levels, context.isPremium, categoryId);
  const rating = getGameRating(context, categoryId);
  const idealLevel = Math.max(1, Math.min(rating, maxLevel) + LEVEL_OFFSETS[role]);
  return range(maxLevel).map((index) => {
    const level = index + 1;
    const progress = progressAt(context.levels, { categoryId, level });
    const lacksStar = role === 'best' && !isStarInReach(progress, getExpectedAccuracy(rating, level));
    return (
      Math.abs(level - idealLevel) +
      (lacksStar ? PENALTIES.noStarInReach : 0) +
      (isInCooldown(progress, context.date) ? PENALTIES.cooldown : 0) +
      (level > idealLevel + 1 ? PENALTIES.tooHard : 0)
    );
  });
}

/** Returns the playable level that best suits `role` and differs most from `planned`. */
export function chooseLevel(
  context: PlanningContext,
  role: CircuitRole,
  planned: readonly LevelRef[],
  scheduledId?: CategoryId,
): LevelRef {
  const plannedKeys = planned.map(levelKey);
  const candidates = CATEGORY_IDS.flatMap((categoryId) => {
    const gameCost =
      (categoryId === scheduledId ? 0 : PENALTIES.unscheduledGame) +
      (planned.some((step) => step.categoryId === categoryId) ? PENALTIES.repeatedGame : 0);
    return listLevelCosts(context, categoryId, role).map((levelCost, index) => {
      const ref = { categoryId, level: index + 1 };
      const repeatCost = plannedKeys.includes(levelKey(ref)) ? PENALTIES.repeatedLevel : 0;
      return { ref, cost: gameCost + levelCost + repeatCost };
    });
  });
  return candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).ref;
}

/** Returns a game for each role. The games rotate with the date. */
function listScheduledGames(context: PlanningContext): CategoryId[] {
  const owned = CATEGORY_IDS.filter((id) => highestPlayable(context.levels, context.isPremium, id) > 0);
  const offset = Math.abs(getDayNumber(context.date));
  const games = CIRCUIT_ROLES.map((_, index) => owned[(offset + ROTATION_STRIDE * index) % owned.length]);
  const hasEasyLevel = getGameRating(context, games[0]) >= MIN_WARM_UP_RATING;
  return hasEasyLevel ? games : games.sort((a, b) => getGameRating(context, b) - getGameRating(context, a));
}

/** Returns a level for each of `CIRCUIT_ROLES`. */
export function planLevels(context: PlanningContext): LevelRef[] {
  if (!context.isPremium && Object.keys(context.levels).length === 0) return FIRST_FREE_PLAN;
  const planned: LevelRef[] = [];
  for (const [index, categoryId] of listScheduledGames(context).entries()) {
    planned.push(chooseLevel(context, CIRCUIT_ROLES[index], planned, categoryId));
  }
  return planned;
}
