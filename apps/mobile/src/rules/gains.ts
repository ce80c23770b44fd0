import { ACHIEVEMENT_IDS, type AchievementId } from './achievements';
import { CATEGORY_IDS, TOP_LEVEL } from './categories';
import { totalOf } from './daily-points';
import { highestPassed, progressAt } from './levels';
import { getRank, type RankId } from './ranks';
import type { PlayerRecords } from './records';
import type { Session } from './session';

/** What one session changed in the player's records. */
export interface Gains {
  previousBest: number | null;
  isNewBest: boolean;
  /** The record time per answer for a pass at this level and pace, before the session. */
  previousFastestMs: number | null;
  /** Whether the session beat `previousFastestMs`. A first pass sets the record without beating one. */
  isFastest: boolean;
  /** Includes the session's points. */
  totalPoints: number;
  newRank: RankId | null;
  /** Set by the first pass of a game's last level. */
  completed: 'category' | 'allCategories' | null;
  achievements: AchievementId[];
}

function countCompletedCategories({ levels }: PlayerRecords): number {
  return CATEGORY_IDS.filter((categoryId) => highestPassed(levels, categoryId) === TOP_LEVEL).length;
}

function getCompletion(before: PlayerRecords, after: PlayerRecords): Gains['completed'] {
  const completedCount = countCompletedCategories(after);
  if (completedCount === countCompletedCategories(before)) return null;
  return completedCount === CATEGORY_IDS.length ? 'allCategories' : 'category';
}

function getFastestPassMs({ levels }: PlayerRecords, session: Session): number | null {
  return progressAt(levels, session)?.fastestPassMs[session.relaxed ? 'relaxed' : 'standard'] ?? null;
}

export function getGains(session: Session, before: PlayerRecords, after: PlayerRecords): Gains {
  const previousBest = progressAt(before.levels, session)?.bestAccuracy ?? null;
  const previousFastestMs = getFastestPassMs(before, session);
  const totalPoints = totalOf(after.dailyPoints);
  const rankId = getRank(totalPoints).id;
  return {
    previousBest,
    isNewBest: session.accuracy > (previousBest ?? 0),
    previousFastestMs,
    isFastest: previousFastestMs !== null && getFastestPassMs(after, session) !== previousFastestMs,
    totalPoints,
    newRank: rankId === getRank(totalPoints - session.points).id ? null : rankId,
    completed: getCompletion(before, after),
    achievements: ACHIEVEMENT_IDS.filter((id) => after.achievements[id] && !before.achievements[id]),
  };
}
