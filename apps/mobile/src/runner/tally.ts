import type { Attempt, ChallengeRules } from '@/challenges/challenge';
import { mean } from '@/rules/arithmetic';
import type { SessionFacts } from '@/rules/session';

export type Tally = Pick<SessionFacts, 'correct' | 'total' | 'avgReactionMs' | 'measure'>;

export function tally(rules: ChallengeRules, attempts: Attempt[]): Tally {
  const right = attempts.filter(({ correct }) => correct);
  const reaction = mean(right.flatMap(({ reactionMs }) => reactionMs ?? []));
  return {
    correct: right.length,
    total: attempts.length,
    avgReactionMs: reaction === null ? null : Math.round(reaction),
    measure: rules.measure?.(attempts) ?? null,
  };
}
