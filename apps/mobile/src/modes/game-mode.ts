import type { Attempt, ChallengeRules, GenerationContext, TimedStep } from '@/challenges/challenge';

/** A trial with its level and timing. */
export interface Round {
  trial: unknown;
  level: number;
  steps: TimedStep[];
  timeLimitMs: number | null;
}

export interface RunAttempt extends Attempt {
  isHinted: boolean;
}

export type RestartPolicy = NonNullable<ChallengeRules['onResume']>;

export interface ModeContext extends Required<GenerationContext> {
  rules: ChallengeRules;
  relaxed: boolean;
}

/** Supplies the trials of one run, and decides when it ends. */
export interface GameMode {
  hasCountdown: boolean;
  /** The highest level that the run can reach. */
  maxLevel: number;
  takeRound(attempts: readonly RunAttempt[]): Round;
  /** Returns the round to play instead of the unanswered `round`. */
  restartRound(round: Round, policy: RestartPolicy): Round;
  /** Whether the run shows the solution of `attempt` until the player presses Next. */
  shouldExplain(attempt: Attempt): boolean;
  isFinished(attempts: readonly Attempt[]): boolean;
}
