import * as v from 'valibot';

import { CATEGORY_IDS, type CategoryId } from '@/rules/categories';
import { withScore, type Session, type SessionFacts } from '@/rules/session';

import { countSchema, levelRefFields } from './fields';

const DAY_MS = 86_400_000;
const YEAR_10000_MS = Date.UTC(10_000, 0);

const millisecondsSchema = v.pipe(v.number(), v.gtValue(-YEAR_10000_MS), v.ltValue(YEAR_10000_MS));

/** A session in about 60 characters, a quarter of its size as an object. `fromRow` names the columns. */
export const rowSchema = v.strictTuple([
  v.string(),
  v.pipe(countSchema, v.ltValue<number, number>(CATEGORY_IDS.length)),
  levelRefFields.level,
  millisecondsSchema,
  millisecondsSchema,
  v.picklist<number[]>([-1, 0, 1]),
  countSchema,
  v.pipe(countSchema, v.minValue(1)),
  v.nullable(v.number()),
  v.nullable(v.number()),
  v.picklist([0, 1]),
]);

export type SessionRow = v.InferOutput<typeof rowSchema>;

/** How far a session's local date lies from the date of its end in UTC: −1, 0 or 1 anywhere on Earth. */
export function daysFromUtc({ date, endedAt }: Pick<SessionFacts, 'date' | 'endedAt'>): number {
  return Date.parse(date) / DAY_MS - Math.floor(Date.parse(endedAt) / DAY_MS);
}

export function toRow(session: SessionFacts): SessionRow {
  const endMs = Date.parse(session.endedAt);
  return [
    session.id,
    CATEGORY_IDS.indexOf(session.categoryId),
    session.level,
    endMs,
    endMs - Date.parse(session.startedAt),
    daysFromUtc(session),
    session.correct,
    session.total,
    session.avgReactionMs,
    session.measure,
    session.relaxed ? 1 : 0,
  ];
}

export function fromRow(row: SessionRow): Session {
  const [id, category, level, endMs, lengthMs, days, correct, total, avgReactionMs, measure, relaxed] = row;
  return withScore({
    id,
    categoryId: CATEGORY_IDS[category],
    level,
    startedAt: new Date(endMs - lengthMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    date: new Date(endMs + days * DAY_MS).toISOString().slice(0, 10),
    correct,
    total,
    avgReactionMs,
    measure,
    relaxed: relaxed === 1,
  });
}

export function decodeCategoryRows(rows: readonly SessionRow[], categoryId: CategoryId): Session[] {
  return rows.filter(([, categoryIndex]) => CATEGORY_IDS[categoryIndex] === categoryId).map(fromRow);
}

export function latestEndMs(rows: readonly SessionRow[]): number {
  return Math.max(0, ...rows.map(([, , , endMs]) => endMs));
}
