import type { ChallengeRules } from '@/challenges/challenge';
import type { LanguageCode } from '@/i18n/languages';
import type { Random } from '@/rules/random';

/** Answers `trial` without the game's skill. `random` is seeded, and independent of the session's generator. */
export type Strategy<Trial = unknown, Answer = unknown> = (
  trial: Trial,
  index: number,
  session: Trial[],
  context: { level: number; language: LanguageCode; random: Random },
) => Answer | null;

/** An independent check of a game. It imports nothing but types from the game's code. */
export interface Checker<Trial = unknown, Answer = unknown> {
  /** Throws if `session` is unfair or does not match `level`, which is above 10 in Endless. */
  check(
    session: Trial[],
    context: {
      level: number;
      language: LanguageCode;
      judge: ChallengeRules<unknown, Trial, Answer>['judge'];
    },
  ): void;
  /** Strategies that ignore the puzzle. Each must pass under 1% of sessions. */
  blind: Record<string, Strategy<Trial, Answer>>;
  /** Strategies that solve only part of the puzzle. Each must pass under 10% of sessions. */
  shortcuts?: Record<string, Strategy<Trial, Answer>>;
  /** Puzzles with equal keys are repeats. Under 15% of a session's puzzles may occur in the previous session. */
  getPuzzleKey?(trial: Trial): string;
  /** Each replaces the limit, from 0 to 1, of the strategy `name`, or of "repeats", on `levels`. */
  exceptions?: { name: string; levels: number[]; limit: number }[];
}
