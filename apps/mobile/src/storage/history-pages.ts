import * as v from 'valibot';

import type { Session } from '@/rules/session';

import type { HistoryHead } from './history-head';
import type { ProgressCallback } from './progress-callback';
import { decodeRows, getLatestOrderMs, rowSchema } from './session-rows';
import { COPY_SUFFIX, type VersionedStorage } from './versioned-storage';

export const PAGE_PREFIX = 'sessions.';
export const ROWS_PER_PAGE = 100;
const pageSchema = v.pipe(v.array(rowSchema), v.length(ROWS_PER_PAGE));
export const PAGE_TYPE = { schema: pageSchema, isMirrored: true, isRepairDeferred: true };

/** The names of all stored pages, whether a head lists them or not. */
export async function listPageNames(storage: VersionedStorage): Promise<string[]> {
  const names = await storage.listStoredNames([PAGE_PREFIX]);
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
    const { data: rows } = await storage.readRecord({ ...PAGE_TYPE, name });
    if (!rows) continue;
    pages.push({ name, latestOrderMs: getLatestOrderMs(rows) });
    sessions.push(...decodeRows(rows));
  }
  return { pages, sessions };
}
