import { dayOf } from '@/rules/dates';
import { withScore, type SessionFacts } from '@/rules/session';

let made = 0;

/** A finished session: by default, 7 of 10 on Memory's first level. */
export function played(facts: Partial<SessionFacts> = {}) {
  const endedAt = facts.endedAt ?? `${facts.date ?? '2026-06-10'}T12:00:00.000Z`;
  made += 1;
  return withScore({
    id: `s${made}`,
    categoryId: 'memory',
    level: 1,
    startedAt: endedAt,
    endedAt,
    date: dayOf(endedAt),
    correct: 7,
    total: 10,
    avgReactionMs: 1000,
    measure: null,
    relaxed: false,
    ...facts,
  });
}
