import * as v from 'valibot';

import { getCarryover, type Carryover } from '@/rules/carryover';
import { listNewSessions, sortSessions } from '@/rules/history';
import { countPlays } from '@/rules/levels';
import { NO_RECORDS } from '@/rules/records';
import type { Session } from '@/rules/session';

import { decodeRecord } from '../envelope';
import { EMPTY_HEAD, type HistoryHead } from '../history-head';
import { listPageNames, readPages, ROWS_PER_PAGE } from '../history-pages';
import { carryoverSchema, countSchema, levelsSchema } from '../schemas';
import { decodeRows, encodeRow, rowSchema } from '../session-rows';
import type { VersionedStorage } from '../versioned-storage';

const HEAD_NAME = 'sessions';
const SUMMARY_NAMES = ['progress', 'dailyPoints', 'achievements'];
const ROW_PATTERN = /\["[^[\]]+\]/g;
// The fields of a level that version 1 lacks.
const LEVEL_DEFAULTS = { fastestPassMs: { standard: null, relaxed: null }, consecutiveFailures: 0 };

const stampSchema = v.object({ resetAt: countSchema, count: countSchema });
const headSchema = v.object({ stamp: stampSchema, pages: v.array(v.number()), recent: v.array(rowSchema) });
const levelSchema = v.pipe(
  v.looseObject({}),
  v.transform((level): unknown => ({ ...LEVEL_DEFAULTS, ...level })),
);
const summarySchema = v.object({
  ...v.partial(carryoverSchema).entries,
  stamp: stampSchema,
  levels: v.optional(v.pipe(v.record(v.string(), levelSchema), v.any(), levelsSchema)),
});
const rowTextSchema = v.pipe(v.string(), v.parseJson(), rowSchema);

type Version1Head = v.InferOutput<typeof headSchema>;
type Version1Summary = v.InferOutput<typeof summarySchema>;

/** Finds the time of the last reset and the pages committed since, named `sessions.<resetAt>.<index>`. */
async function locateHistory(
  storage: VersionedStorage,
  head: Version1Head | undefined,
  summaries: Version1Summary[],
): Promise<{ resetAt: number; pageNames: string[] }> {
  const pages = (await listPageNames(storage))
    .map((name) => {
      const [, resetAt, index] = name.split('.').map(Number);
      return { name, resetAt, index };
    })
    .sort((a, b) => a.index - b.index);
  // The head has no checksum, so each of its claims is compared with a second source.
  const pageCount = head
    ? Math.max(head.pages.length, (head.stamp.count - head.recent.length) / ROWS_PER_PAGE)
    : Infinity;
  const isHeadConsistent =
    head && (pageCount === 0 || pages.some((page) => page.resetAt === head.stamp.resetAt));
  const resetAt = isHeadConsistent
    ? head.stamp.resetAt
    : Math.max(0, ...pages.map((page) => page.resetAt), ...summaries.map(({ stamp }) => stamp.resetAt));
  const committed = pages.filter((page) => page.resetAt === resetAt && page.index < pageCount);
  return { resetAt, pageNames: committed.map(({ name }) => name) };
}

/** A reset in version 1 left the damaged records in place, so those from before the last one are skipped. */
async function listSetAsideNames(storage: VersionedStorage, resetAt: number): Promise<string[]> {
  const records = [];
  for (const name of await storage.listStoredNames([`damaged.${HEAD_NAME}.`])) {
    const match =
      /\.(\d+)\.\d+\.\d+$/.exec(name) ?? /"resetAt":(\d+),/.exec((await storage.readText(name)) ?? '');
    records.push({ name, resetAt: Number(match?.[1] ?? 0) });
  }
  const lastResetAt = Math.max(resetAt, ...records.map((record) => record.resetAt));
  return records.filter((record) => record.resetAt === lastResetAt).map(({ name }) => name);
}

/** Extracts the intact rows of records that may not be valid JSON, except those in `known`. */
async function extractSessions(
  storage: VersionedStorage,
  names: string[],
  known: Session[],
): Promise<Session[]> {
  const texts = await Promise.all(names.map((name) => storage.readText(name)));
  const rows = texts
    .flatMap((text) => text?.match(ROW_PATTERN) ?? [])
    .map((rowText) => v.safeParse(rowTextSchema, rowText))
    .flatMap((result) => (result.success ? [result.output] : []));
  return listNewSessions(known, sortSessions(decodeRows(rows)));
}

/**
 * Returns a version 2 head for a version 1 history, or null if there is none. The pages keep their names and rows,
 * and get their checksum and second copy from the ordinary repair.
 */
export async function migrateVersion1(
  storage: VersionedStorage,
  headTexts: string[],
  onLoss: (lostSessionCount: number) => void,
): Promise<HistoryHead | null> {
  const summaryRecords = await Promise.all(
    SUMMARY_NAMES.map((name) => storage.readRecord({ name, schema: summarySchema })),
  );
  const summaries = summaryRecords.flatMap(({ data }) => data ?? []);
  const headText = await storage.readText(HEAD_NAME);
  if (summaries.length === 0 && !headText?.startsWith('{"version":1,"data":{"stamp"')) return null;

  const head = decodeRecord(headText ?? '', headSchema);
  const { resetAt, pageNames } = await locateHistory(storage, head, summaries);
  const { pages, sessions } = await readPages(storage, pageNames);
  const damagedNames = pageNames.filter((name) => !pages.some((page) => page.name === name));
  const setAsideNames = await listSetAsideNames(storage, resetAt);
  const recent = await extractSessions(storage, [...setAsideNames, ...damagedNames, HEAD_NAME], sessions);

  // Version 1 kept the points of lost sessions in its summaries, so they carry over too.
  const summary = summaries
    .filter(({ stamp }) => stamp.resetAt >= resetAt)
    .reduce<Carryover>((merged, part) => ({ ...merged, ...part }), NO_RECORDS);
  const carryover = getCarryover([summary], sortSessions(sessions.concat(recent)));
  const lostSessionCount = countPlays(carryover?.levels ?? {});
  if (lostSessionCount > 0) onLoss(lostSessionCount);
  if (!head) storage.keepDamagedTexts(HEAD_NAME, headTexts);
  return { ...EMPTY_HEAD, pages, recent: recent.map(encodeRow), carryover };
}
