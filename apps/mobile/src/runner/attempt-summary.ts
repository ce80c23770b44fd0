import type { Attempt, ChallengeRules } from '@/challenges/challenge';
import { mean } from '@/rules/arithmetic';
import type { SessionFacts } from '@/rules/session';

export type AttemptSummary = Pick<SessionFacts, 'correct' | 'total' | 'avgReactionMs' | 'measure'>;

export function summarizeAttempts(rules: ChallengeRules, attempts: Attempt[]): AttemptSummary {
  const correctAttempts = attempts.filter(({ correct }) => correct);
  const meanReactionMs = mean(correctAttempts.flatMap(({ reactionMs }) => reactionMs ?? []));
  return {
    correct: correctAttempts.length,
    total: attempts.length,
    avgReactionMs: meanReactionMs === null ? null : Math.round(meanReactionMs),
    measure: rules.measure?.(attempts) ?? null,
  };
}
