import type { ChallengeRules } from '@/challenges/challenge';
import type { LanguageCode } from '@/i18n/languages';

/** A second opinion on a game. It imports nothing but types from the game's code. */
export interface Checker<Trial = unknown, Answer = unknown> {
  /** Throws if a dealt session is unfair or not what its level promises. */
  check(
    session: Trial[],
    context: {
      level: number;
      language: LanguageCode;
      judge: ChallengeRules<unknown, Trial, Answer>['judge'];
    },
  ): void;
  /** Ways to answer without solving the puzzle. */
  blind: Record<string, (trial: Trial, index: number, session: Trial[]) => Answer | null>;
}
