import * as v from 'valibot';

import { getUtcDayOffset } from '@/rules/dates';
import { withScore, type Session } from '@/rules/session';

import { countSchema, dateSchema, levelRefFields, startsWithValidDate } from './schemas';

const MAX_TRIALS = 100;
// Wide enough for any time that a device's clock can be set to.
const MIN_EPOCH_MS = Date.UTC(1900, 0);
const MAX_EPOCH_MS = Date.UTC(9000, 0);

export const epochMsSchema = v.pipe(v.number(), v.minValue(MIN_EPOCH_MS), v.maxValue(MAX_EPOCH_MS));
export const durationMsSchema = v.pipe(countSchema, v.maxValue(MAX_EPOCH_MS - MIN_EPOCH_MS));

const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(startsWithValidDate),
  v.transform(Date.parse),
  epochMsSchema,
  v.transform((epochMs) => new Date(epochMs).toISOString()),
);

// An untimed answer can take any time, so these bounds only reject what no clock could have measured.
const measurementSchema = v.pipe(v.number(), v.minValue(-1e9), v.maxValue(1e9));

/** Returns the first field that contradicts the others. */
function findInconsistentField(session: Session): keyof Session | null {
  const { accuracy, points } = withScore(session);
  if (session.startedAt > session.endedAt) return 'startedAt';
  if (Math.abs(getUtcDayOffset(session.date, session.endedAt)) > 1) return 'date';
  if (session.correct > session.total) return 'correct';
  if (session.accuracy !== accuracy) return 'accuracy';
  return session.points === points ? null : 'points';
}

/** Validates every session that is read from storage or from a progress file. */
export const sessionSchema: v.GenericSchema<unknown, Session> = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.regex(/^[\w-]{1,36}$/)),
    ...levelRefFields,
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    date: dateSchema,
    correct: countSchema,
    total: v.pipe(countSchema, v.minValue(1), v.maxValue(MAX_TRIALS)),
    avgReactionMs: v.nullable(v.pipe(measurementSchema, v.minValue(0))),
    measure: v.nullable(measurementSchema),
    relaxed: v.boolean(),
    // It has no maximum, because the next session can need a higher offset than any that was imported.
    orderOffsetMs: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
    accuracy: v.number(),
    points: v.number(),
  }),
  v.check((session) => findInconsistentField(session) === null),
);

/** The name of the field that an issue of `sessionSchema` is about. */
export function getInvalidField(issue: v.GenericIssue): string {
  return (
    v.getDotPath(issue) ??
    (issue.type === 'check' ? findInconsistentField(issue.input as Session) : null) ??
    'id'
  );
}
