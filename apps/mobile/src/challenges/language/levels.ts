import type { Tier } from '@/i18n/word-sets';

import type { LevelConfig } from '../challenge';

export interface LanguageParams {
  wordCount: number;
  /** How many items of each tier a session has. */
  itemCounts: Partial<Record<Tier, number>>;
}

const ENDLESS_TIME_FACTOR = 0.85;

function createLevel(
  wordCount: number,
  seconds: number,
  itemCounts: LanguageParams['itemCounts'],
): LevelConfig<LanguageParams> {
  return { trials: 10, timeLimitMs: seconds * 1000, params: { wordCount, itemCounts } };
}

const TOP_LEVEL_SECONDS = 18;

export const LANGUAGE_LEVELS = [
  createLevel(4, 12, { unrelated: 10 }),
  createLevel(4, 12, { unrelated: 7, related: 3 }),
  createLevel(4, 12, { unrelated: 4, related: 6 }),
  createLevel(5, 12, { unrelated: 3, related: 7 }),
  createLevel(5, 14, { related: 7, fine: 3 }),
  createLevel(5, 16, { fine: 7, subtle: 3 }),
  createLevel(5, 18, { fine: 5, subtle: 5 }),
  createLevel(6, 20, { fine: 5, subtle: 5 }),
  createLevel(6, 20, { fine: 3, subtle: 5, meaning: 2 }),
  createLevel(6, TOP_LEVEL_SECONDS, { fine: 1, subtle: 5, meaning: 4 }),
];

/** Level 10's items with less time at each step, down to one second. */
export function getEndlessLevel(level: number): LevelConfig<LanguageParams> {
  const { wordCount, itemCounts } = LANGUAGE_LEVELS[LANGUAGE_LEVELS.length - 1].params;
  const seconds = Math.ceil(TOP_LEVEL_SECONDS * ENDLESS_TIME_FACTOR ** (level - LANGUAGE_LEVELS.length));
  return createLevel(wordCount, Math.max(seconds, 1), itemCounts);
}
