import { CATEGORY_IDS, freeMaxLevel, type LevelRef } from './categories';
import { dayOf, type DayKey } from './dates';
import { highestPassed, highestPlayable, playedIn, progressAt, type PlayedLevels } from './levels';
import type { PlayerRecords } from './records';

const CIRCUIT_LENGTH = 3;

type Reason = 'weakest' | 'longestUnplayed' | 'ready' | 'untried' | 'variety';

export interface CircuitStep extends LevelRef {
  reason: Reason;
  done: boolean;
}

/** A category at the highest level that the player may play. */
interface Candidate extends LevelRef {
  /** 0 if never. */
  lastPlayed: number;
  strength: number;
  isFreshLevel: boolean;
}

/** Longest unplayed first. */
function candidatesFor(levels: PlayedLevels, premium: boolean): Candidate[] {
  return CATEGORY_IDS.map((categoryId) => {
    const level = highestPlayable(levels, premium, categoryId);
    const played = playedIn(levels, categoryId);
    return {
      categoryId,
      level,
      lastPlayed: Math.max(0, ...played.map(({ lastPlayedAt }) => Date.parse(lastPlayedAt))),
      // Levels passed, with ties broken by the best score on the hardest level tried.
      strength: highestPassed(levels, categoryId) + (played.at(-1)?.bestAccuracy ?? 0) / 101,
      isFreshLevel: level > 1 && !progressAt(levels, { categoryId, level }),
    };
  })
    .filter(({ level }) => level > 0)
    .sort((a, b) => a.lastPlayed - b.lastPlayed);
}

function plan(levels: PlayedLevels, premium: boolean): Omit<CircuitStep, 'done'>[] {
  const candidates = candidatesFor(levels, premium);
  const byStrength = candidates
    .filter(({ lastPlayed }) => lastPlayed > 0)
    .sort((a, b) => a.strength - b.strength);
  const chosen = new Map<Candidate, Reason>();
  const choose = (candidate: Candidate | undefined, reason: Reason): void => {
    if (!candidate || chosen.has(candidate) || chosen.size === CIRCUIT_LENGTH) return;
    chosen.set(candidate, candidate.lastPlayed > 0 ? reason : 'untried');
  };

  // Taking the longest unplayed every day is what brings all eight categories round within a week.
  choose(candidates[0], 'longestUnplayed');
  if (byStrength.length > 1) choose(byStrength[0], 'weakest');
  choose(
    candidates.find((candidate) => candidate.isFreshLevel && !chosen.has(candidate)),
    'ready',
  );
  for (const candidate of candidates) choose(candidate, candidate.isFreshLevel ? 'ready' : 'variety');

  return [...chosen].map(([{ categoryId, level }, reason]) => ({ categoryId, level, reason }));
}

/** Today's levels, planned from the records as they stood before today's play. */
export function circuitOn(
  { levels, daybreak }: PlayerRecords,
  { premium, purchasedAt }: { premium: boolean; purchasedAt: string | null },
  today: DayKey,
): CircuitStep[] {
  const atDaybreak = daybreak?.date === today ? daybreak.levels : levels;
  // A first purchase widens the circuit from tomorrow. Premium restored on a new phone counts at once.
  const isNewlyBought =
    purchasedAt !== null &&
    dayOf(purchasedAt) === today &&
    Object.values(atDaybreak).every(({ categoryId, level }) => level <= freeMaxLevel(categoryId));
  return plan(atDaybreak, premium && !isNewlyBought).map((step) => ({
    ...step,
    done: progressAt(levels, step)?.plays !== progressAt(atDaybreak, step)?.plays,
  }));
}
