import { sum } from './arithmetic';
import {
  CATEGORY_IDS,
  freeMaxLevel,
  LEVEL_NUMBERS,
  TOP_LEVEL,
  type CategoryId,
  type LevelRef,
} from './categories';
import { isPass, type Session } from './session';

// A faster response is an anticipation, not a reaction.
const MIN_REACTION_MS = 100;

export interface LevelProgress extends LevelRef {
  bestAccuracy: number;
  bestPoints: number;
  plays: number;
  lastPlayedAt: string;
  /** The lowest `avgReactionMs` of a passed session, at each pace. */
  fastestPassMs: { standard: number | null; relaxed: number | null };
  /** Failed sessions since the last pass. */
  consecutiveFailures: number;
}

/** Every level that was played, by `levelKey`. What is unlocked follows from the bests. */
export type PlayedLevels = Record<string, LevelProgress>;

export type LevelAccess = 'open' | 'unearned' | 'premium';

export function levelKey({ categoryId, level }: LevelRef): string {
  return `${categoryId}:${level}`;
}

export function progressAt(levels: PlayedLevels, ref: LevelRef): LevelProgress | undefined {
  return levels[levelKey(ref)];
}

function getFastestPassMs(
  previous: LevelProgress | undefined,
  session: Session,
): LevelProgress['fastestPassMs'] {
  const fastestMs = previous?.fastestPassMs ?? { standard: null, relaxed: null };
  const { accuracy, avgReactionMs, relaxed } = session;
  if (!isPass(accuracy) || avgReactionMs === null || avgReactionMs < MIN_REACTION_MS) return fastestMs;
  const pace = relaxed ? 'relaxed' : 'standard';
  return { ...fastestMs, [pace]: Math.min(fastestMs[pace] ?? Infinity, avgReactionMs) };
}

/** The progress on a session's level once that session is counted. */
export function updateLevelProgress(previous: LevelProgress | undefined, session: Session): LevelProgress {
  return {
    categoryId: session.categoryId,
    level: session.level,
    bestAccuracy: Math.max(previous?.bestAccuracy ?? 0, session.accuracy),
    bestPoints: Math.max(previous?.bestPoints ?? 0, session.points),
    plays: (previous?.plays ?? 0) + 1,
    lastPlayedAt: session.endedAt,
    fastestPassMs: getFastestPassMs(previous, session),
    consecutiveFailures: isPass(session.accuracy) ? 0 : (previous?.consecutiveFailures ?? 0) + 1,
  };
}

/** A category's played levels, lowest first. */
export function playedIn(levels: PlayedLevels, categoryId: CategoryId): LevelProgress[] {
  return LEVEL_KEYS[categoryId].flatMap((key) => levels[key] ?? []);
}

// Built once: a replay calls `highestPassed` up to 24 times for each session.
const LEVEL_KEYS = Object.fromEntries(
  CATEGORY_IDS.map((categoryId) => [
    categoryId,
    LEVEL_NUMBERS.map((level) => levelKey({ categoryId, level })),
  ]),
);

/** 0 until level 1 is passed. */
export function highestPassed(levels: PlayedLevels, categoryId: CategoryId): number {
  return LEVEL_KEYS[categoryId].findLastIndex((key) => key in levels && isPass(levels[key].bestAccuracy)) + 1;
}

export function highestUnlocked(levels: PlayedLevels, categoryId: CategoryId): number {
  return Math.min(highestPassed(levels, categoryId) + 1, TOP_LEVEL);
}

/** 0 for a premium category that a free player has not bought. */
export function highestPlayable(levels: PlayedLevels, premium: boolean, categoryId: CategoryId): number {
  return Math.min(highestUnlocked(levels, categoryId), premium ? TOP_LEVEL : freeMaxLevel(categoryId));
}

export function accessTo(
  levels: PlayedLevels,
  premium: boolean,
  { categoryId, level }: LevelRef,
): LevelAccess {
  if (!premium && level > freeMaxLevel(categoryId)) return 'premium';
  return level <= highestUnlocked(levels, categoryId) ? 'open' : 'unearned';
}

export function countPlays(levels: PlayedLevels): number {
  return sum(Object.values(levels).map(({ plays }) => plays));
}

/** A category's personal best: the level on which one session earned the most points. */
export function bestIn(levels: PlayedLevels, categoryId: CategoryId): LevelProgress | undefined {
  const played = playedIn(levels, categoryId);
  const most = Math.max(...played.map(({ bestPoints }) => bestPoints));
  return played.findLast(({ bestPoints }) => bestPoints === most);
}
