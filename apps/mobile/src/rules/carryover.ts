import { ACHIEVEMENT_IDS, type EarnedAchievements } from './achievements';
import type { DailyPoints } from './daily-points';
import type { PlayedLevels } from './levels';
import { applySessions, NO_RECORDS, type PlayerRecords } from './records';
import type { Session } from './session';

/** Progress whose sessions are lost. A replay of the history starts from it. */
export type Carryover = Pick<PlayerRecords, 'levels' | 'dailyPoints' | 'achievements'>;

function getMissingLevels(summaries: Carryover[], replayed: PlayedLevels): PlayedLevels {
  const missing: PlayedLevels = {};
  for (const [key, level] of summaries.flatMap(({ levels }) => Object.entries(levels))) {
    const plays = Math.max(0, level.plays - (replayed[key]?.plays ?? 0));
    const isMissing = plays > 0 || level.bestAccuracy > (replayed[key]?.bestAccuracy ?? 0);
    if (isMissing && level.bestAccuracy >= (missing[key]?.bestAccuracy ?? 0)) {
      missing[key] = { ...level, plays, consecutiveFailures: 0 };
    }
  }
  return missing;
}

function getMissingPoints(summaries: Carryover[], replayed: DailyPoints): DailyPoints {
  const missing: DailyPoints = {};
  for (const [day, points] of summaries.flatMap(({ dailyPoints }) => Object.entries(dailyPoints))) {
    const difference = points - (replayed[day] ?? 0);
    if (difference > (missing[day] ?? 0)) missing[day] = difference;
  }
  return missing;
}

function getEarliestAchievements(summaries: Carryover[]): EarnedAchievements {
  const earliest: EarnedAchievements = {};
  for (const id of ACHIEVEMENT_IDS) {
    const [earnedAt] = summaries.flatMap(({ achievements }) => achievements[id] ?? []).sort();
    if (earnedAt) earliest[id] = earnedAt;
  }
  return earliest;
}

/** Returns what `summaries` hold beyond a replay of `sessions`, or null if that is nothing. */
export function getCarryover(summaries: Carryover[], sessions: readonly Session[]): Carryover | null {
  const replayed = applySessions(NO_RECORDS, sessions);
  const levels = getMissingLevels(summaries, replayed.levels);
  const dailyPoints = getMissingPoints(summaries, replayed.dailyPoints);
  const achievements = getEarliestAchievements(summaries);
  const isComplete =
    Object.keys({ ...levels, ...dailyPoints }).length === 0 &&
    ACHIEVEMENT_IDS.every((id) => !achievements[id] || achievements[id] === replayed.achievements[id]);
  return isComplete ? null : { levels, dailyPoints, achievements };
}
