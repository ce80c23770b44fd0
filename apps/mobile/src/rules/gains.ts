import { ACHIEVEMENT_IDS, type AchievementId } from './achievements';
import { totalOf } from './daily-points';
import { highestUnlocked, progressAt } from './levels';
import { getRank, type RankId } from './ranks';
import type { PlayerRecords } from './records';
import type { Session } from './session';

/** What one session changed, for Result to celebrate. */
export interface Gains {
  previousBest: number | null;
  isNewBest: boolean;
  openedLevel: boolean;
  newRank: RankId | null;
  achievements: AchievementId[];
}

export function gainsFrom(session: Session, before: PlayerRecords, after: PlayerRecords): Gains {
  const previousBest = progressAt(before.levels, session)?.bestAccuracy ?? null;
  const total = totalOf(after.dailyPoints);
  const rank = getRank(total).id;
  return {
    previousBest,
    isNewBest: session.accuracy > (previousBest ?? 0),
    openedLevel:
      highestUnlocked(after.levels, session.categoryId) > highestUnlocked(before.levels, session.categoryId),
    newRank: rank === getRank(total - session.points).id ? null : rank,
    achievements: ACHIEVEMENT_IDS.filter((id) => after.achievements[id] && !before.achievements[id]),
  };
}
