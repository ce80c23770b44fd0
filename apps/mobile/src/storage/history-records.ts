import * as v from 'valibot';

import type { Session } from '@/rules/session';

import type { ProgressCallback } from './progress-callback';
import { carryoverSchema } from './schemas';
import { decodeRows, getLatestOrderMs, rowSchema, type SessionRow } from './session-rows';
import { COPY_SUFFIX, type RecordType, type VersionedStorage } from './versioned-storage';

export const PAGE_PREFIX = 'sessions.';
export const ROWS_PER_PAGE = 100;

const headSchema = v.object({
  /** Identifies the content of the history. A summary is valid for one revision. */
  revision: v.string(),
  pages: v.array(v.object({ name: v.string(), latestOrderMs: v.number() })),
  /** The rows that don't fill a page yet. */
  recent: v.array(rowSchema),
  carryover: v.nullable(carryoverSchema),
  /** Name prefixes of the records that a reset or an uncommitted append has left to remove. */
  discardedPrefixes: v.array(v.string()),
});

const pageSchema = v.pipe(v.array(rowSchema), v.length(ROWS_PER_PAGE));

/** The record whose write commits a session, an import or a reset. */
export type HistoryHead = v.InferOutput<typeof headSchema>;

export const HEAD_RECORD: RecordType<HistoryHead> = {
  name: 'sessions',
  schema: headSchema,
  kind: 'mirrored',
};

export const EMPTY_HEAD: HistoryHead = {
  revision: '',
  pages: [],
  recent: [],
  carryover: null,
  discardedPrefixes: [],
};

export function getPageRecord(name: string): RecordType<SessionRow[]> {
  return { name, schema: pageSchema, kind: 'mirrored' };
}

/** The names of all stored pages, whether a head lists them or not. */
export async function listPageNames(storage: VersionedStorage): Promise<string[]> {
  const names = await storage.listNames([PAGE_PREFIX]);
  return [...new Set(names.map((name) => name.replace(COPY_SUFFIX, '')))];
}

/** Returns the pages that have a valid copy, and their sessions. */
export async function readPages(
  storage: VersionedStorage,
  names: readonly string[],
  onProgress?: ProgressCallback,
): Promise<{ pages: HistoryHead['pages']; sessions: Session[] }> {
  const pages: HistoryHead['pages'] = [];
  const sessions: Session[] = [];
  for (const [index, name] of names.entries()) {
    await onProgress?.(index / names.length);
    const rows = await storage.read(getPageRecord(name));
    if (!rows) continue;
    pages.push({ name, latestOrderMs: getLatestOrderMs(rows) });
    sessions.push(...decodeRows(rows));
  }
  return { pages, sessions };
}
