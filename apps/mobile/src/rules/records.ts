import { newlyEarned, type EarnedAchievements } from './achievements';
import type { DailyPoints } from './daily-points';
import { levelKey, progressAt, type PlayedLevels } from './levels';
import type { Session } from './session';

/** All that follows from a player's session history. */
export interface PlayerRecords {
  levels: PlayedLevels;
  dailyPoints: DailyPoints;
  achievements: EarnedAchievements;
}

export const NO_RECORDS: PlayerRecords = { levels: {}, dailyPoints: {}, achievements: {} };

/** Applies finished sessions, oldest first. Finishing, recovery and import all come through here. */
export function applySessions(records: PlayerRecords, sessions: readonly Session[]): PlayerRecords {
  // Copied once and then changed in place, so that replaying years of history stays linear.
  const levels = { ...records.levels };
  const dailyPoints = { ...records.dailyPoints };
  const achievements = { ...records.achievements };

  for (const session of sessions) {
    const before = progressAt(levels, session);
    levels[levelKey(session)] = {
      categoryId: session.categoryId,
      level: session.level,
      bestAccuracy: Math.max(before?.bestAccuracy ?? 0, session.accuracy),
      bestPoints: Math.max(before?.bestPoints ?? 0, session.points),
      plays: (before?.plays ?? 0) + 1,
      lastPlayedAt: session.endedAt,
    };
    dailyPoints[session.date] = (dailyPoints[session.date] ?? 0) + session.points;
    for (const id of newlyEarned(achievements, { levels, dailyPoints, today: session.date })) {
      achievements[id] = session.endedAt;
    }
  }
  return { levels, dailyPoints, achievements };
}
