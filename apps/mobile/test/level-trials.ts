import type { ChallengeRules } from '@/challenges/challenge';
import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

/** Returns the trials of `seedCount` sessions of `level`, which may be above 10. */
export function generateLevelTrials<Trial>(
  rules: ChallengeRules<unknown, Trial>,
  level: number,
  seedCount: number,
) {
  const config = rules.levels[level - 1] ?? rules.getEndlessLevel(level);
  return range(seedCount).flatMap((seed) =>
    rules.generateTrials(config, { random: seededRandom(seed), language: 'en' }),
  );
}
