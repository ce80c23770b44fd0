import * as v from 'valibot';

import { CATEGORY_IDS, type CategoryId } from '@/rules/categories';
import { DAY_DURATION_MS, getUtcDayOffset } from '@/rules/dates';
import { withScore, type Session } from '@/rules/session';

import { durationMsSchema, epochMsSchema, sessionSchema } from './session-schema';

/** A session in about 60 characters, a quarter of its size as an object. `decodeRow` names the columns. */
export const rowSchema = v.tupleWithRest(
  [
    v.string(),
    v.number(),
    v.number(),
    epochMsSchema,
    durationMsSchema,
    v.picklist<number[]>([-1, 0, 1]),
    v.number(),
    v.number(),
    v.nullable(v.number()),
    v.nullable(v.number()),
    v.number(),
  ],
  v.number(),
);

export type SessionRow = v.InferOutput<typeof rowSchema>;

export function encodeRow(session: Session): SessionRow {
  const endMs = Date.parse(session.endedAt);
  return [
    session.id,
    CATEGORY_IDS.indexOf(session.categoryId),
    session.level,
    endMs,
    endMs - Date.parse(session.startedAt),
    getUtcDayOffset(session.date, session.endedAt),
    session.correct,
    session.total,
    session.avgReactionMs,
    session.measure,
    Number(session.relaxed),
    ...(session.orderOffsetMs ? [session.orderOffsetMs] : []),
  ];
}

function decodeRow(row: SessionRow): Session {
  const [id, categoryIndex, level, endMs, durationMs, dayOffset, ...outcome] = row;
  const [correct, total, avgReactionMs, measure, relaxed, orderOffsetMs] = outcome;
  return withScore({
    id,
    categoryId: CATEGORY_IDS[categoryIndex],
    level,
    startedAt: new Date(endMs - durationMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    date: new Date(endMs + dayOffset * DAY_DURATION_MS).toISOString().slice(0, 10),
    correct,
    total,
    avgReactionMs,
    measure,
    relaxed: relaxed === 1,
    ...(orderOffsetMs ? { orderOffsetMs } : {}),
  });
}

/** Decodes all rows, or those of one category. A row that an import would reject is left out. */
export function decodeRows(rows: readonly SessionRow[], categoryId?: CategoryId): Session[] {
  return rows
    .filter(([, categoryIndex]) => !categoryId || CATEGORY_IDS[categoryIndex] === categoryId)
    .map(decodeRow)
    .filter((session) => v.is(sessionSchema, session));
}

/** The highest `getOrderMs` of the rows, without decoding them. */
export function getLatestOrderMs(rows: readonly SessionRow[]): number {
  return Math.max(...rows.map(({ 3: endMs, 11: orderOffsetMs = 0 }) => endMs + orderOffsetMs));
}
