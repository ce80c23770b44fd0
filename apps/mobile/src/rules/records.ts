import { listNewlyEarned, type EarnedAchievements } from './achievements';
import type { LevelRef } from './categories';
import type { DailyPoints } from './daily-points';
import type { DayKey } from './dates';
import { levelKey, progressAt, updateLevelProgress, type PlayedLevels } from './levels';
import type { Session } from './session';

/** All that follows from a player's session history. */
export interface PlayerRecords {
  levels: PlayedLevels;
  dailyPoints: DailyPoints;
  achievements: EarnedAchievements;
  /** The levels as they stood before the latest day of play, so that the day's circuit holds still. */
  daybreak: { date: DayKey; levels: PlayedLevels } | null;
  lastPlayed: LevelRef | null;
}

export const NO_RECORDS: PlayerRecords = {
  levels: {},
  dailyPoints: {},
  achievements: {},
  daybreak: null,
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
  let { daybreak } = records;

  for (const session of sessions) {
    if (daybreak?.date !== session.date) daybreak = { date: session.date, levels: { ...levels } };
    levels[levelKey(session)] = updateLevelProgress(progressAt(levels, session), session);
    dailyPoints[session.date] = (dailyPoints[session.date] ?? 0) + session.points;
    for (const id of listNewlyEarned(achievements, { levels, dailyPoints, today: session.date })) {
      achievements[id] = session.endedAt;
    }
  }
  const lastPlayed = { categoryId: last.categoryId, level: last.level };
  return { levels, dailyPoints, achievements, daybreak, lastPlayed };
}
