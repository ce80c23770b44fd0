export const RANKS = [
  { id: 'novice', from: 0 },
  { id: 'apprentice', from: 500 },
  { id: 'adept', from: 2_000 },
  { id: 'expert', from: 6_000 },
  { id: 'master', from: 15_000 },
  { id: 'grandmaster', from: 40_000 },
] as const;

export type RankId = (typeof RANKS)[number]['id'];

export interface RankStanding {
  id: RankId;
  next: { id: RankId; pointsToGo: number } | null;
  /** How much of the way to the next rank is done, from 0 to 1. */
  fraction: number;
}

export function getRank(totalPoints: number): RankStanding {
  const index = RANKS.findLastIndex(({ from }) => totalPoints >= from);
  const { id, from } = RANKS[index];
  const next = RANKS.at(index + 1);
  if (!next) return { id, next: null, fraction: 1 };
  return {
    id,
    next: { id: next.id, pointsToGo: next.from - totalPoints },
    fraction: (totalPoints - from) / (next.from - from),
  };
}
