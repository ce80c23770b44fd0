import { listNewlyEarned, type AchievementId, type EarnedAchievements } from './achievements';
import type { LevelRef } from './categories';
import type { DailyPoints } from './daily-points';
import { dayOf, type DayKey } from './dates';
import { levelKey, progressAt, updateLevelProgress, type LevelProgress, type PlayedLevels } from './levels';
import { updateRatings, type Ratings } from './rating';
import type { Session } from './session';

/** All that follows from a player's session history. */
export interface PlayerRecords {
  levels: PlayedLevels;
  dailyPoints: DailyPoints;
  achievements: EarnedAchievements;
  /** The local date of the session that earned each achievement. Absent for one from a carryover. */
  achievementDates: Partial<Record<AchievementId, DayKey>>;
  ratings: Ratings;
  lastPlayed: LevelRef | null;
}

export const NO_RECORDS: PlayerRecords = {
  levels: {},
  dailyPoints: {},
  achievements: {},
  achievementDates: {},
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
  const achievementDates = { ...records.achievementDates };

  for (const session of sessions) {
    levels[levelKey(session)] = updateLevelProgress(progressAt(levels, session), session);
    dailyPoints[session.date] = (dailyPoints[session.date] ?? 0) + session.points;
    for (const id of listNewlyEarned(achievements, { levels, dailyPoints, today: session.date })) {
      achievements[id] = session.endedAt;
      achievementDates[id] = session.date;
    }
  }
  const lastPlayed = { categoryId: last.categoryId, level: last.level };
  return {
    levels,
    dailyPoints,
    achievements,
    achievementDates,
    ratings: updateRatings(records.ratings, sessions),
    lastPlayed,
  };
}

export function getAchievementDate(records: PlayerRecords, id: AchievementId): DayKey | undefined {
  const earnedAt = records.achievements[id];
  return earnedAt && (records.achievementDates[id] ?? dayOf(earnedAt));
}

/** Returns the level last played, ignoring any whose latest session is dated after `today`. */
export function findLastPlayed({ levels, lastPlayed }: PlayerRecords, today: DayKey): LevelRef | undefined {
  const isPast = ({ lastPlayedAt }: LevelProgress): boolean => dayOf(lastPlayedAt) <= today;
  const latest = lastPlayed && progressAt(levels, lastPlayed);
  if (latest && isPast(latest)) return latest;
  return Object.values(levels)
    .sort((a, b) => Date.parse(b.lastPlayedAt) - Date.parse(a.lastPlayedAt))
    .find(isPast);
}
