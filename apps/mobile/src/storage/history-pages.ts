import * as v from 'valibot';

import type { Session } from '@/rules/session';

import type { HistoryHead } from './history-head';
import type { ProgressCallback } from './progress-callback';
import { decodeRows, getLatestOrderMs, rowSchema, type SessionRow } from './session-rows';
import { COPY_SUFFIX, StoredRecord } from './stored-record';
import type { TextStorage } from './text-storage';

export const PAGE_PREFIX = 'sessions.';
export const ROWS_PER_PAGE = 100;

const PAGE_TYPE = { schema: v.pipe(v.array(rowSchema), v.length(ROWS_PER_PAGE)), kind: 'mirrored' } as const;

/** The immutable pages of the history. A page stays in memory only while it needs a repair. */
export class HistoryPages {
  readonly dirtyPages = new Map<string, StoredRecord<SessionRow[]>>();

  constructor(private readonly storage: TextStorage) {}

  /** The names of all stored pages, whether a head lists them or not. */
  async listNames(): Promise<string[]> {
    const names = await this.storage.listNames([PAGE_PREFIX]);
    return [...new Set(names.map((name) => name.replace(COPY_SUFFIX, '')))];
  }

  /** Returns undefined if the page has no valid copy. */
  async readRows(name: string): Promise<SessionRow[] | undefined> {
    const page = await StoredRecord.read(this.storage, { ...PAGE_TYPE, name });
    if (page.isDirty) this.dirtyPages.set(name, page);
    return page.data;
  }

  /** Returns the pages that have a valid copy, and their sessions. */
  async readSessions(
    names: readonly string[],
    onProgress?: ProgressCallback,
  ): Promise<{ pages: HistoryHead['pages']; sessions: Session[] }> {
    const pages: HistoryHead['pages'] = [];
    const sessions: Session[] = [];
    for (const [index, name] of names.entries()) {
      await onProgress?.(index / names.length);
      const rows = await this.readRows(name);
      if (!rows) continue;
      pages.push({ name, latestOrderMs: getLatestOrderMs(rows) });
      sessions.push(...decodeRows(rows));
    }
    return { pages, sessions };
  }

  writeRows(name: string, rows: SessionRow[]): Promise<void> {
    return new StoredRecord(this.storage, { ...PAGE_TYPE, name }).write(rows);
  }

  /** Repairs the pages that were read with one bad copy. */
  async flush(): Promise<void> {
    for (const page of this.dirtyPages.values()) await page.flush();
    this.dirtyPages.clear();
  }
}
