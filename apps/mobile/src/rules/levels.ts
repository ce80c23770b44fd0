import { sum } from './arithmetic';
import { freeMaxLevel, LEVEL_NUMBERS, TOP_LEVEL, type CategoryId, type LevelRef } from './categories';
import { isPass } from './session';

export interface LevelProgress extends LevelRef {
  bestAccuracy: number;
  bestPoints: number;
  plays: number;
  lastPlayedAt: string;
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

/** A category's played levels, lowest first. */
export function playedIn(levels: PlayedLevels, categoryId: CategoryId): LevelProgress[] {
  return LEVEL_NUMBERS.flatMap((level) => progressAt(levels, { categoryId, level }) ?? []);
}

/** 0 until level 1 is passed. */
export function highestPassed(levels: PlayedLevels, categoryId: CategoryId): number {
  return playedIn(levels, categoryId).findLast(({ bestAccuracy }) => isPass(bestAccuracy))?.level ?? 0;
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
