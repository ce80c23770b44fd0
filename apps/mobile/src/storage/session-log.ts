import { getCarryover } from '@/rules/carryover';
import type { CategoryId } from '@/rules/categories';
import { getOrderMs, orderSessionsAfter, replayHistory, sortSessions, type History } from '@/rules/history';
import { countPlays } from '@/rules/levels';
import type { PlayerRecords } from '@/rules/records';
import type { Session } from '@/rules/session';

import { EMPTY_HEAD, HEAD_TYPE, type HistoryHead } from './history-head';
import { HistoryPages, PAGE_PREFIX, ROWS_PER_PAGE } from './history-pages';
import { migrateVersion1 } from './migrations/version-1';
import type { ProgressCallback } from './progress-callback';
import { decodeRows, encodeRow, getLatestOrderMs } from './session-rows';
import { catchStorageError, StorageError } from './storage-error';
import { DAMAGED_PREFIX, StoredRecord } from './stored-record';
import { SUMMARY_NAMES, SummaryCache } from './summary-cache';
import type { TextStorage } from './text-storage';

// Characters that a large import must leave free, for its summaries and for later play.
const HEADROOM_LENGTH = 400_000;

type LossCallback = (lostSessionCount: number) => void;

function createRevision(): string {
  return Math.random().toString(36).slice(-8);
}

/** The stored history: a head that is read once, its pages and its summaries. Calls must not overlap. */
export class SessionLog {
  private readonly pages: HistoryPages;
  private readonly summaries: SummaryCache;

  private constructor(
    private readonly storage: TextStorage,
    private readonly headRecord: StoredRecord<HistoryHead>,
    private readonly onLoss: LossCallback,
  ) {
    this.pages = new HistoryPages(storage);
    this.summaries = new SummaryCache(storage);
  }

  static async open(storage: TextStorage, onLoss: LossCallback): Promise<SessionLog> {
    const log = new SessionLog(storage, await StoredRecord.read(storage, HEAD_TYPE), onLoss);
    if (!log.headRecord.data) await log.rebuildHead();
    return log;
  }

  private get head(): HistoryHead {
    return this.headRecord.data ?? EMPTY_HEAD;
  }

  /** Reads no page unless the summaries are stale, damaged or unreadable. */
  async readRecords(): Promise<PlayerRecords> {
    const cached = await catchStorageError(this.summaries.read());
    if (!(cached instanceof StorageError) && cached.revision === this.head.revision) return cached.records;
    return replayHistory(await this.readHistory());
  }

  /**
   * `records` must be derived from exactly the sessions in the log. Call it only after `flush` succeeds: stale
   * summaries make the next launch read every page, and so resume an unfinished repair or migration.
   */
  cacheRecords(records: PlayerRecords): Promise<void> {
    return this.summaries.write(this.head.revision, records);
  }

  async readHistory(onProgress?: ProgressCallback): Promise<History> {
    const names = this.head.pages.map(({ name }) => name);
    const found = await this.pages.readSessions(names, onProgress);
    const sessions = sortSessions(found.sessions.concat(decodeRows(this.head.recent)));
    if (found.pages.length < names.length) {
      // A lost page stays in storage as it was found: its name is never reused.
      const carryover = await this.getCarryoverAfterLoss(sessions);
      this.headRecord.deferWrite({ ...this.head, revision: createRevision(), pages: found.pages, carryover });
      this.onLoss((names.length - found.pages.length) * ROWS_PER_PAGE);
    }
    return { sessions, carryover: this.head.carryover };
  }

  /** Returns at least a category's latest `limit` sessions that satisfy `isMatch`, in order of play. */
  async readLatestSessions(
    categoryId: CategoryId,
    limit: number,
    isMatch: (session: Session) => boolean,
  ): Promise<Session[]> {
    const { pages, recent } = this.head;
    const sessions = decodeRows(recent, categoryId).filter(isMatch);
    // An import can put old sessions on a late page.
    for (const { name, latestOrderMs } of [...pages].sort((a, b) => b.latestOrderMs - a.latestOrderMs)) {
      if (sessions.filter((session) => getOrderMs(session) >= latestOrderMs).length >= limit) break;
      const rows = await this.pages.readRows(name);
      if (!rows) {
        const history = await this.readHistory();
        return history.sessions.filter((session) => session.categoryId === categoryId && isMatch(session));
      }
      sessions.unshift(...decodeRows(rows, categoryId).filter(isMatch));
    }
    return sortSessions(sessions);
  }

  /** Makes newly played sessions sort after all stored ones, even if the clock was set back. */
  orderLast(sessions: readonly Session[]): Session[] {
    const { pages, recent } = this.head;
    const latestOrderMs = Math.max(getLatestOrderMs(recent), ...pages.map((page) => page.latestOrderMs));
    return orderSessionsAfter(latestOrderMs, sessions);
  }

  /** Adds all of `sessions` and replaces the carryover, or rejects and leaves the rollback to `flush`. */
  async append(
    sessions: readonly Session[],
    carryover = this.head.carryover,
    onProgress?: ProgressCallback,
  ): Promise<void> {
    await this.removeDiscarded();
    const { head } = this;
    const revision = createRevision();
    const prefix = `${PAGE_PREFIX}${revision}.`;
    const pages = [...head.pages];
    const recent = head.recent.concat(sessions.map(encodeRow));
    const rowCount = recent.length;

    // New pages count as discarded until the last write lists them, so a kill rolls them back.
    if (rowCount >= ROWS_PER_PAGE) await this.headRecord.write({ ...head, discardedPrefixes: [prefix] });
    while (recent.length >= ROWS_PER_PAGE) {
      await onProgress?.(1 - recent.length / rowCount);
      const rows = recent.splice(0, ROWS_PER_PAGE);
      const name = prefix + pages.length;
      await this.pages.writeRows(name, rows);
      pages.push({ name, latestOrderMs: getLatestOrderMs(rows) });
    }
    if (sessions.length >= ROWS_PER_PAGE) {
      await this.storage.writeText(`${prefix}headroom`, ' '.repeat(HEADROOM_LENGTH));
      await this.storage.removeByPrefix([`${prefix}headroom`]);
    }
    await this.headRecord.write({ ...head, revision, pages, recent, carryover });
  }

  /** Commits an empty history. `flush` then removes its pages, all damaged records and `otherNames`. */
  async reset(otherNames: readonly string[]): Promise<void> {
    // A full disk has no room for the head until the summaries are gone, and none to set a damaged head aside.
    await this.summaries.clear();
    this.headRecord.damagedTexts = [];
    const discardedPrefixes = [PAGE_PREFIX, DAMAGED_PREFIX, ...otherNames];
    await this.headRecord.write({ ...EMPTY_HEAD, discardedPrefixes });
    this.pages.dirtyPages.clear();
  }

  /** Does nothing unless a committed reset still has records to remove. */
  async completeReset(): Promise<void> {
    if (this.head.discardedPrefixes.includes(PAGE_PREFIX)) await this.removeDiscarded();
  }

  /** Completes a rollback, a reset, a repair or the migration. */
  async flush(): Promise<void> {
    await this.removeDiscarded();
    await this.pages.flush();
    await this.headRecord.flush();
  }

  /** This is the only code that deletes history. */
  private async removeDiscarded(): Promise<void> {
    if (this.head.discardedPrefixes.length === 0) return;
    // After a rejected commit, a stored copy of the head may list the discarded pages.
    await this.headRecord.flush();
    await this.storage.removeByPrefix(this.head.discardedPrefixes);
    await this.headRecord.write({ ...this.head, discardedPrefixes: [] });
  }

  /** There is no valid head on a new install, in version 1, or when both copies are damaged. */
  private async rebuildHead(): Promise<void> {
    if ((await this.storage.listNames([HEAD_TYPE.name, ...SUMMARY_NAMES])).length === 0) return;
    const migrated = await migrateVersion1(this.storage, this.headRecord);
    const head = migrated ?? (await this.recoverHead());
    this.headRecord.deferWrite({ ...head, revision: createRevision() });
    const lostCount = countPlays(head.carryover?.levels ?? {});
    if (!migrated || lostCount > 0) this.onLoss(lostCount);
  }

  private async recoverHead(): Promise<HistoryHead> {
    const { pages, sessions } = await this.pages.readSessions(await this.pages.listNames());
    return { ...EMPTY_HEAD, pages, carryover: await this.getCarryoverAfterLoss(sortSessions(sessions)) };
  }

  /** Keeps the unlocks and achievements in the summaries. Points follow the remaining `sessions`. */
  private async getCarryoverAfterLoss(sessions: Session[]): Promise<History['carryover']> {
    const { records } = await this.summaries.read();
    const { dailyPoints } = replayHistory({ sessions, carryover: this.head.carryover });
    return getCarryover([{ ...records, dailyPoints }], sessions);
  }
}
