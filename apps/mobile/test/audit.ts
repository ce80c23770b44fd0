import type { ChallengeRules } from '@/challenges/challenge';
import type { LanguageCode } from '@/i18n/languages';
import { seededRandom } from '@/rules/random';

import type { Checker } from './checkers/checker';

/** Checks `seeds` sessions of one level, and returns the share of them that each blind strategy passes. */
export function audit(
  rules: ChallengeRules,
  checker: Checker,
  level: number,
  seeds: number,
  language: LanguageCode = 'en',
) {
  const passRates = Object.fromEntries(Object.keys(checker.blind).map((name) => [name, 0]));
  for (let seed = level * seeds; seed < (level + 1) * seeds; seed += 1) {
    const session = rules.generateTrials(rules.levels[level - 1], { random: seededRandom(seed), language });
    try {
      checker.check(session, { level, language, judge: rules.judge });
    } catch (cause) {
      throw new Error(`Level ${level}, seed ${seed}, ${language}: ${cause}`, { cause });
    }
    for (const [name, guess] of Object.entries(checker.blind)) {
      const right = session.filter((trial, index) => rules.judge(trial, guess(trial, index, session)));
      if (Math.round((100 * right.length) / session.length) >= 70) passRates[name] += 1 / seeds;
    }
  }
  return passRates;
}
