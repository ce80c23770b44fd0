import { listNewlyEarned, type EarnedAchievements } from './achievements';
import type { LevelRef } from './categories';
import type { DailyPoints } from './daily-points';
import { levelKey, progressAt, updateLevelProgress, type PlayedLevels } from './levels';
import { updateRatings, type Ratings } from './rating';
import type { Session } from './session';

/** All that follows from a player's session history. */
export interface PlayerRecords {
  levels: PlayedLevels;
  dailyPoints: DailyPoints;
  achievements: EarnedAchievements;
  ratings: Ratings;
  lastPlayed: LevelRef | null;
}

export const NO_RECORDS: PlayerRecords = {
  levels: {},
  dailyPoints: {},
  achievements: {},
  ratings: {},
  lastPlayed: null,
};

/** Applies finished sessions, in order of play. Live play, a rebuild and an import all use it. */
export function applySessions(records: PlayerRecords, sessions: readonly Session[]): PlayerRecords {
  const last = sessions.at(-1);
  if (!last) return records;

  // Copied once and then changed in place, so that replaying years of history stays linear.
  const levels = { ...records.levels };
  const dailyPoints = { ...records.dailyPoints };
  const achievements = { ...records.achievements };

  for (const session of sessions) {
    levels[levelKey(session)] = updateLevelProgress(progressAt(levels, session), session);
    dailyPoints[session.date] = (dailyPoints[session.date] ?? 0) + session.points;
    for (const id of listNewlyEarned(achievements, { levels, dailyPoints, today: session.date })) {
      achievements[id] = session.endedAt;
    }
  }
  const lastPlayed = { categoryId: last.categoryId, level: last.level };
  return { levels, dailyPoints, achievements, ratings: updateRatings(records.ratings, sessions), lastPlayed };
}
