import { shallowEqual } from 'react-redux';
import * as v from 'valibot';

import { withScore, type Session } from '@/rules/session';
import type { ChosenFile } from '@/services/file-choice';

import { countSchema, levelRefFields } from './stored/fields';
import { inOrderOfPlay, type OnHeadway } from './stored/history-reading';
import { daysFromUtc } from './stored/session-rows';

const FORMAT = 'eightwits-progress';
const VERSION = 1;
export const FILE_LIMIT_MB = 50;
const MOST_TRIALS = 100;
const LATEST_TIME = '2200';
const SESSIONS_A_STEP = 500;

export type RefusalCause = 'tooLarge' | 'unreadable' | 'incomplete' | 'foreign' | 'newer' | 'badSession';

export class FileRefusal extends Error {
  constructor(
    readonly reason: RefusalCause,
    /** The bad session's place in the file, counted from 1, and its first bad field. */
    readonly place?: { position: number; field: string },
  ) {
    super(`The file was refused: ${reason}`);
  }
}

/** `Date.parse` alone would take 30 February for 2 March. */
function startsWithRealDay(text: string): boolean {
  const day = text.slice(0, 10);
  return new Date(day).getUTCDate() === Number(day.slice(8));
}

const timeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => startsWithRealDay(text) && Date.parse(text) >= 0 && text < LATEST_TIME),
  v.transform((text) => new Date(text).toISOString()),
);

// An untimed answer can take any time, so these bounds only keep out what no clock could have measured.
const measuredSchema = v.pipe(v.number(), v.minValue(-1e9), v.maxValue(1e9));

const sessionSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,36}$/)),
  ...levelRefFields,
  startedAt: timeSchema,
  endedAt: timeSchema,
  date: v.pipe(v.string(), v.isoDate(), v.check(startsWithRealDay)),
  correct: countSchema,
  total: v.pipe(countSchema, v.minValue(1), v.maxValue(MOST_TRIALS)),
  avgReactionMs: v.nullable(v.pipe(measuredSchema, v.minValue(0))),
  measure: v.nullable(measuredSchema),
  relaxed: v.boolean(),
  accuracy: v.number(),
  points: v.number(),
});

const headerSchema = v.object({
  format: v.literal(FORMAT),
  version: v.pipe(countSchema, v.minValue(1)),
  sessions: v.optional(v.unknown()),
});

/** The first field that the session's other fields, or an earlier session with its id, rule out. */
function contradictionIn(session: Session, namesake: Session | undefined): keyof Session | null {
  const { accuracy, points } = withScore(session);
  if (namesake && !shallowEqual(namesake, session)) return 'id';
  if (session.startedAt > session.endedAt) return 'startedAt';
  if (Math.abs(daysFromUtc(session)) > 1) return 'date';
  if (session.correct > session.total) return 'correct';
  if (session.accuracy !== accuracy) return 'accuracy';
  return session.points === points ? null : 'points';
}

async function entriesOf(file: ChosenFile): Promise<unknown[]> {
  if (file.bytes > FILE_LIMIT_MB * 1e6) throw new FileRefusal('tooLarge');
  const contents = await file.text().catch(() => Promise.reject(new FileRefusal('unreadable')));
  // Trimming also drops a byte-order mark.
  const text = contents.trim();
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) throw new FileRefusal(text === '' || text.startsWith('{') ? 'incomplete' : 'foreign');
  if (!v.is(headerSchema, json.output)) throw new FileRefusal('foreign');
  if (json.output.version > VERSION) throw new FileRefusal('newer');
  if (!Array.isArray(json.output.sessions)) throw new FileRefusal('incomplete');
  return json.output.sessions;
}

/** A file's sessions, each once and oldest first. Rejects with a `FileRefusal` unless all of it is sound. */
export async function readProgressFile(file: ChosenFile, onHeadway?: OnHeadway): Promise<Session[]> {
  const entries = await entriesOf(file);
  const sessions = new Map<string, Session>();
  for (let position = 1; position <= entries.length; position += 1) {
    if (position % SESSIONS_A_STEP === 0) await onHeadway?.(position / entries.length);
    const { success, output, issues } = v.safeParse(sessionSchema, entries[position - 1], {
      abortEarly: true,
    });
    if (!success) throw new FileRefusal('badSession', { position, field: v.getDotPath(issues[0]) ?? 'id' });
    const field = contradictionIn(output, sessions.get(output.id));
    if (field) throw new FileRefusal('badSession', { position, field });
    sessions.set(output.id, output);
  }
  return inOrderOfPlay([...sessions.values()]);
}

export function progressFileText(sessions: readonly Session[], exportedAt: Date): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, sessions });
}
