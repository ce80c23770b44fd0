import { getCarryover } from '@/rules/carryover';
import type { CategoryId } from '@/rules/categories';
import { getOrderMs, orderSessionsAfter, replayHistory, sortSessions, type History } from '@/rules/history';
import { countPlays } from '@/rules/levels';
import type { PlayerRecords } from '@/rules/records';
import type { Session } from '@/rules/session';

import {
  EMPTY_HEAD,
  getPageRecord,
  HEAD_RECORD,
  listPageNames,
  PAGE_PREFIX,
  readPages,
  ROWS_PER_PAGE,
  type HistoryHead,
} from './history-records';
import { migrateVersion1 } from './migrations/version-1';
import type { ProgressCallback } from './progress-callback';
import { decodeRows, encodeRow, getLatestOrderMs } from './session-rows';
import { catchStorageError, StorageError } from './storage-error';
import { SUMMARY_NAMES, SummaryCache } from './summary-cache';
import { DAMAGED_PREFIX, type VersionedStorage } from './versioned-storage';

// Characters that a large import must leave free, for its summaries and for later play.
const HEADROOM_LENGTH = 400_000;

function createRevision(): string {
  return Math.random().toString(36).slice(-8);
}

/** The stored history: a head that is read once, and immutable pages. Calls must not overlap. */
export class SessionLog {
  private head: HistoryHead | undefined;
  private readonly summaries: SummaryCache;

  constructor(
    private readonly storage: VersionedStorage,
    private readonly onSessionsLost: (sessionCount: number) => void,
  ) {
    this.summaries = new SummaryCache(storage);
  }

  async getHead(): Promise<HistoryHead> {
    this.head ??= (await this.storage.read(HEAD_RECORD)) ?? (await this.rebuildHead());
    return this.head;
  }

  /** Reads no page unless the summaries are stale, damaged or unreadable. */
  async readRecords(onProgress?: ProgressCallback): Promise<PlayerRecords> {
    const { revision } = await this.getHead();
    const cached = await catchStorageError(this.summaries.read());
    if (!(cached instanceof StorageError) && cached.revision === revision) return cached.records;
    return replayHistory(await this.readHistory(onProgress));
  }

  /** `records` must be derived from exactly the sessions in the log. */
  async cacheRecords(records: PlayerRecords): Promise<void> {
    await this.flush();
    await this.summaries.write((await this.getHead()).revision, records);
  }

  async readHistory(onProgress?: ProgressCallback): Promise<History> {
    const head = await this.getHead();
    const names = head.pages.map(({ name }) => name);
    const found = await readPages(this.storage, names, onProgress);
    const sessions = sortSessions(found.sessions.concat(decodeRows(head.recent)));
    if (found.pages.length === names.length) return { sessions, carryover: head.carryover };

    // A lost page stays in storage as it was found: its name is never reused.
    const carryover = await this.getCarryoverAfterLoss({ sessions, carryover: head.carryover });
    this.replaceHead({ ...head, pages: found.pages, carryover });
    this.onSessionsLost((names.length - found.pages.length) * ROWS_PER_PAGE);
    return { sessions, carryover };
  }

  /** Returns at least a category's latest `limit` sessions that satisfy `isMatch`, in order of play. */
  async readLatestSessions(categoryId: CategoryId, limit: number, isMatch: (session: Session) => boolean): Promise<Session[]> {
    const { pages, recent } = await this.getHead();
    const sessions = decodeRows(recent, categoryId).filter(isMatch);
    // An import can put old sessions on a late page.
    for (const { name, latestOrderMs } of [...pages].sort((a, b) => b.latestOrderMs - a.latestOrderMs)) {
      if (sessions.filter((session) => getOrderMs(session) >= latestOrderMs).length >= limit) break;
      const rows = await this.storage.read(getPageRecord(name));
      if (!rows) {
        const history = await this.readHistory();
        return history.sessions.filter((session) => session.categoryId === categoryId && isMatch(session));
      }
      sessions.unshift(...decodeRows(rows, categoryId).filter(isMatch));
    }
    return sortSessions(sessions);
  }

  /** Makes newly played sessions sort after all stored ones, even if the clock was set back. */
  async orderLast(sessions: readonly Session[]): Promise<Session[]> {
    const { pages, recent } = await this.getHead();
    const latestOrderMs = Math.max(getLatestOrderMs(recent), ...pages.map((page) => page.latestOrderMs));
    return orderSessionsAfter(latestOrderMs, sessions);
  }

  /** Adds all of `sessions` and replaces the carryover, or rejects and leaves the rollback to `flush`. */
  async append({ sessions, carryover }: History): Promise<void> {
    await this.flush();
    const head = await this.getHead();
    const revision = createRevision();
    const prefix = `${PAGE_PREFIX}${revision}.`;
    const pages = [...head.pages];
    const recent = head.recent.concat(sessions.map(encodeRow));

    // New pages count as discarded until the last write lists them, so a kill rolls them back.
    if (recent.length >= ROWS_PER_PAGE) await this.writeHead({ ...head, discardedPrefixes: [prefix] });
    while (recent.length >= ROWS_PER_PAGE) {
      const rows = recent.splice(0, ROWS_PER_PAGE);
      const name = prefix + pages.length;
      await this.storage.write(getPageRecord(name), rows);
      pages.push({ name, latestOrderMs: getLatestOrderMs(rows) });
    }
    if (sessions.length >= ROWS_PER_PAGE) {
      await this.storage.writeText(`${prefix}headroom`, ' '.repeat(HEADROOM_LENGTH));
      await this.storage.removeByPrefix([`${prefix}headroom`]);
    }
    await this.writeHead({ ...head, revision, pages, recent, carryover });
  }

  /** Commits an empty history. `flush` then removes its pages, all damaged records and `otherNames`. */
  async reset(otherNames: readonly string[]): Promise<void> {
    await this.getHead();
    // On a full disk, this makes room for the head.
    await this.summaries.clear();
    this.storage.discardDamaged(HEAD_RECORD.name);
    await this.writeHead({ ...EMPTY_HEAD, discardedPrefixes: [PAGE_PREFIX, DAMAGED_PREFIX, ...otherNames] });
  }

  /** Completes a repair, a rollback or a reset. This is the only code that deletes history. */
  async flush(): Promise<void> {
    const head = await this.getHead();
    await this.storage.flush([HEAD_RECORD.name]);
    if (head.discardedPrefixes.length === 0) return;
    await this.storage.removeByPrefix(head.discardedPrefixes);
    await this.writeHead({ ...head, discardedPrefixes: [] });
  }

  private async writeHead(head: HistoryHead): Promise<void> {
    // A write can reject and still take effect. This undoes it, and a successful write cancels this.
    this.storage.scheduleWrite(HEAD_RECORD, await this.getHead());
    await this.storage.write(HEAD_RECORD, head);
    this.head = head;
  }

  private replaceHead(head: HistoryHead): HistoryHead {
    this.head = { ...head, revision: createRevision() };
    this.storage.scheduleWrite(HEAD_RECORD, this.head);
    return this.head;
  }

  /** There is no valid head on a new install, in version 1, or when both copies are damaged. */
  private async rebuildHead(): Promise<HistoryHead> {
    if ((await this.storage.listNames([HEAD_RECORD.name, ...SUMMARY_NAMES])).length === 0) return EMPTY_HEAD;
    const migrated = await migrateVersion1(this.storage);
    const head = migrated ?? (await this.recoverHead());
    const lostCount = countPlays(head.carryover?.levels ?? {});
    if (!migrated || lostCount > 0) this.onSessionsLost(lostCount);
    return this.replaceHead(head);
  }

  private async recoverHead(): Promise<HistoryHead> {
    const { pages, sessions } = await readPages(this.storage, await listPageNames(this.storage));
    const carryover = await this.getCarryoverAfterLoss({ sessions: sortSessions(sessions), carryover: null });
    return { ...EMPTY_HEAD, pages, carryover };
  }

  /** Keeps the unlocks and achievements in the summaries. Points follow the remaining history. */
  private async getCarryoverAfterLoss(remaining: History): Promise<History['carryover']> {
    const { records } = await this.summaries.read();
    const { dailyPoints } = replayHistory(remaining);
    return getCarryover([{ ...records, dailyPoints }], remaining.sessions);
  }
}
