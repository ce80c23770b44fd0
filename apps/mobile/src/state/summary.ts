import type { LevelRef } from '@/rules/categories';
import type { LevelProgress } from '@/rules/levels';
import { applySessions, NO_RECORDS, type PlayerRecords } from '@/rules/records';
import type { Session } from '@/rules/session';

/** All that follows from the history, kept beside it so that launch needn't replay it. */
export interface HistorySummary extends PlayerRecords {
  lastPlayed: LevelRef | null;
}

export const EMPTY_SUMMARY: HistorySummary = { ...NO_RECORDS, lastPlayed: null };

export function summaryAfter(summary: HistorySummary, sessions: readonly Session[]): HistorySummary {
  const last = sessions.at(-1);
  if (!last) return summary;
  return {
    ...applySessions(summary, sessions),
    lastPlayed: { categoryId: last.categoryId, level: last.level },
  };
}

function combine<Value>(
  ours: Record<string, Value>,
  theirs: Record<string, Value> = {},
  choose: (a: Value, b: Value) => Value,
): Record<string, Value> {
  const both = { ...ours };
  for (const [key, value] of Object.entries(theirs))
    both[key] = key in ours ? choose(ours[key], value) : value;
  return both;
}

function betterLevel(a: LevelProgress, b: LevelProgress): LevelProgress {
  return {
    ...(a.lastPlayedAt >= b.lastPlayedAt ? a : b),
    bestAccuracy: Math.max(a.bestAccuracy, b.bestAccuracy),
    bestPoints: Math.max(a.bestPoints, b.bestPoints),
    plays: Math.max(a.plays, b.plays),
  };
}

type Daybreak = PlayerRecords['daybreak'];

function laterDaybreak(a: Daybreak, b: Daybreak): Daybreak {
  if (!a || !b) return a ?? b;
  if (a.date !== b.date) return a.date > b.date ? a : b;
  return { date: a.date, levels: combine(a.levels, b.levels, betterLevel) };
}

/** Where some of the history was damaged, the stored summary knows more than a replay. Nothing is taken back. */
export function withEarlierGains(summary: HistorySummary, part: Partial<HistorySummary>): HistorySummary {
  return {
    levels: combine(summary.levels, part.levels, betterLevel),
    dailyPoints: combine(summary.dailyPoints, part.dailyPoints, Math.max),
    achievements: combine<string>(summary.achievements, part.achievements, (a, b) => (a < b ? a : b)),
    daybreak: laterDaybreak(summary.daybreak, part.daybreak ?? null),
    lastPlayed: summary.lastPlayed ?? part.lastPlayed ?? null,
  };
}
