import type { ChallengeRules, LevelConfig } from '@/challenges/challenge';

const RELAXED_TIME_FACTOR = 2;

/** Returns the configuration of `level`, which may be above 10, with its time limit at the given pace. */
export function getLevelConfig(rules: ChallengeRules, level: number, relaxed: boolean): LevelConfig {
  const config = rules.levels[level - 1] ?? rules.getEndlessLevel(level);
  if (!relaxed || config.timeLimitMs === null) return config;
  return { ...config, timeLimitMs: config.timeLimitMs * RELAXED_TIME_FACTOR };
}
