import type { LevelConfig } from '../challenge';

export interface FlexibilityParams {
  ruleCount: number;
  ruleSwitchEvery: number;
  /** How long a new rule is shown before its first card. */
  cueMs: number;
  /** Whether the session opens with its newest rule, and leaves time to read what that means. */
  introducesRule?: boolean;
}

function createLevel(timeLimitMs: number, params: FlexibilityParams): LevelConfig<FlexibilityParams> {
  return { trials: 24, timeLimitMs, params };
}

// Two rules never switch on every card, because they would alternate and the cue could be ignored.
// Level 8 gives some time back, because it is the first in which every card is a switch.
export const FLEXIBILITY_LEVELS = [
  createLevel(5000, { ruleCount: 2, ruleSwitchEvery: 6, cueMs: 900 }),
  createLevel(2800, { ruleCount: 2, ruleSwitchEvery: 4, cueMs: 800 }),
  createLevel(2000, { ruleCount: 2, ruleSwitchEvery: 3, cueMs: 700 }),
  createLevel(1700, { ruleCount: 2, ruleSwitchEvery: 2, cueMs: 600 }),
  createLevel(1700, { ruleCount: 3, ruleSwitchEvery: 2, cueMs: 550, introducesRule: true }),
  createLevel(1600, { ruleCount: 3, ruleSwitchEvery: 2, cueMs: 475 }),
  createLevel(1500, { ruleCount: 3, ruleSwitchEvery: 2, cueMs: 400 }),
  createLevel(1600, { ruleCount: 3, ruleSwitchEvery: 1, cueMs: 325 }),
  createLevel(1500, { ruleCount: 3, ruleSwitchEvery: 1, cueMs: 250 }),
  createLevel(1400, { ruleCount: 3, ruleSwitchEvery: 1, cueMs: 200 }),
];

/** No person can read a rule and sort a card in these times. */
const MIN_TIME_LIMIT_MS = 300;
const MIN_CUE_MS = 100;

export function getEndlessFlexibilityLevel(level: number): LevelConfig<FlexibilityParams> {
  const decay = 0.94 ** (level - FLEXIBILITY_LEVELS.length);
  return createLevel(MIN_TIME_LIMIT_MS + Math.round(1100 * decay), {
    ruleCount: 3,
    ruleSwitchEvery: 1,
    cueMs: MIN_CUE_MS + Math.round(100 * decay),
  });
}
