import { getCarryover } from '@/rules/carryover';
import type { CategoryId } from '@/rules/categories';
import { getOrderMs, replayHistory, sortSessions, type History } from '@/rules/history';
import { countPlays } from '@/rules/levels';
import type { PlayerRecords } from '@/rules/records';
import type { Session } from '@/rules/session';

import { EMPTY_HEAD, HEAD_TYPE, type HistoryHead } from './history-head';
import { listPageNames, PAGE_PREFIX, PAGE_TYPE, readPages, ROWS_PER_PAGE } from './history-pages';
import { migrateVersion1 } from './migrations/version-1';
import type { ProgressCallback } from './progress-callback';
import { decodeRows, encodeRow, getLatestOrderMs } from './session-rows';
import { SUMMARY_NAMES, SummaryCache } from './summary-cache';
import { DAMAGED_PREFIX, type VersionedStorage } from './versioned-storage';

// Characters that a large import must leave free, for its summaries and for later play.
const HEADROOM_LENGTH = 400_000;

export interface SessionQuery {
  categoryId: CategoryId;
  limit: number;
  isMatch(session: Session): boolean;
}

function createRevision(): string {
  return Math.random().toString(36).slice(-8);
}

function getPagePrefix(revision: string): string {
  return `${PAGE_PREFIX}${revision}.`;
}

/** The stored history: a head that is read once, immutable pages and summaries. Calls must not overlap. */
export class SessionLog {
  private head = EMPTY_HEAD;
  private isHeadLoaded = false;
  private isResetQueued = false;
  private readonly summaries: SummaryCache;

  constructor(
    private readonly storage: VersionedStorage,
    private readonly onLoss: (lostSessionCount: number) => void,
  ) {
    this.summaries = new SummaryCache(storage);
  }

  /** Call it before each use. It loads the head once, and queues the removals of a reset or a rollback. */
  async open(): Promise<void> {
    if (!this.isHeadLoaded) await this.loadHead();
    this.isHeadLoaded = true;
    if (this.head.discardedPrefixes.length === 0) return;
    // No other code deletes history.
    const discardedNames = await this.storage.listStoredNames(this.head.discardedPrefixes);
    for (const name of discardedNames) this.storage.enqueueWrite({ name, text: null });
    this.isResetQueued ||= this.head.discardedPrefixes.includes(PAGE_PREFIX);
    this.writeHead({ ...this.head, discardedPrefixes: [] });
  }

  /** Stores the removals of a reset, if `open` has queued any. */
  async flushReset(): Promise<void> {
    if (this.isResetQueued) await this.storage.flush();
    this.isResetQueued = false;
  }

  /** Reads no page unless the summaries are stale, damaged or unreadable. */
  async readRecords(): Promise<PlayerRecords> {
    const cached = await this.summaries.read().catch(() => null);
    if (cached && this.summaries.hasRevision(this.head.revision)) return cached;
    return replayHistory(await this.readHistory());
  }

  /** `records` must be derived from exactly the sessions in the log. */
  cacheRecords(records: PlayerRecords): Promise<void> {
    return this.summaries.write(this.head.revision, records);
  }

  async readHistory(onProgress?: ProgressCallback): Promise<History> {
    const names = this.head.pages.map(({ name }) => name);
    const found = await readPages(this.storage, names, onProgress);
    const sessions = sortSessions(found.sessions.concat(decodeRows(this.head.recent)));
    if (found.pages.length < names.length) {
      // A lost page stays in storage as it was found: its name is never reused.
      this.writeHead(await this.recoverHead(found.pages, sessions));
      this.onLoss((names.length - found.pages.length) * ROWS_PER_PAGE);
    }
    return { sessions, carryover: this.head.carryover };
  }

  /** Returns the latest sessions that match, in order of play. */
  async readLatestSessions({ categoryId, limit, isMatch }: SessionQuery): Promise<Session[]> {
    const { pages, recent } = this.head;
    const sessions = decodeRows(recent, categoryId).filter(isMatch);
    // An import can put old sessions on a late page.
    for (const { name, latestOrderMs } of [...pages].sort((a, b) => b.latestOrderMs - a.latestOrderMs)) {
      if (sessions.filter((session) => getOrderMs(session) >= latestOrderMs).length >= limit) break;
      const { data: rows } = await this.storage.readRecord({ ...PAGE_TYPE, name });
      if (rows) sessions.unshift(...decodeRows(rows, categoryId).filter(isMatch));
      else await this.readHistory(); // Records the loss.
    }
    return sortSessions(sessions).slice(-limit);
  }

  /** The session sorts after all stored ones, even if the clock was set back. */
  addSession(session: Session): void {
    const { pages, recent } = this.head;
    const latestOrderMs = Math.max(getLatestOrderMs(recent), ...pages.map((page) => page.latestOrderMs));
    this.appendSessions([
      { ...session, orderOffsetMs: Math.max(0, latestOrderMs + 1 - getOrderMs(session)) },
    ]);
  }

  /** Stores all of `sessions` and replaces the carryover, or rejects and changes nothing. */
  async importHistory({ sessions, carryover }: History, onProgress?: ProgressCallback): Promise<void> {
    await this.storage.flush();
    await this.runTransaction(() => this.appendSessions(sessions, carryover), onProgress);
  }

  /** Stores an empty history that discards `otherNames` too, or rejects and changes nothing. */
  reset(otherNames: readonly string[]): Promise<void> {
    return this.runTransaction(() => {
      // A full disk has no room for the head until the summaries are gone.
      this.summaries.clear();
      this.writeHead({ ...EMPTY_HEAD, discardedPrefixes: [PAGE_PREFIX, DAMAGED_PREFIX, ...otherNames] });
    });
  }

  private writeHead(head: HistoryHead): void {
    this.head = head;
    this.storage.writeRecord(HEAD_TYPE, head);
  }

  private appendSessions(sessions: readonly Session[], carryover = this.head.carryover): void {
    const revision = createRevision();
    const prefix = getPagePrefix(revision);
    const pages = [...this.head.pages];
    const recent = this.head.recent.concat(sessions.map(encodeRow));
    // New pages count as discarded until the last write lists them, so a kill rolls them back.
    if (recent.length >= ROWS_PER_PAGE) this.writeHead({ ...this.head, discardedPrefixes: [prefix] });
    while (recent.length >= ROWS_PER_PAGE) {
      const rows = recent.splice(0, ROWS_PER_PAGE);
      const name = prefix + pages.length;
      this.storage.writeRecord({ ...PAGE_TYPE, name }, rows);
      pages.push({ name, latestOrderMs: getLatestOrderMs(rows) });
    }
    if (sessions.length >= ROWS_PER_PAGE) {
      this.storage.enqueueWrite({ name: `${prefix}headroom`, text: ' '.repeat(HEADROOM_LENGTH) });
      this.storage.enqueueWrite({ name: `${prefix}headroom`, text: null });
    }
    this.writeHead({ revision, pages, recent, carryover, discardedPrefixes: [] });
  }

  /** Replaces the queued writes with those of `enqueueWrites`. If one fails, it restores the queue and the head. */
  private async runTransaction(enqueueWrites: () => void, onProgress?: ProgressCallback): Promise<void> {
    const [previousHead, previousQueue] = [this.head, this.storage.queue.splice(0)];
    enqueueWrites();
    await this.storage.flush(onProgress).catch((error: unknown) => {
      const hasReachedCommit = !this.storage.queue.some(({ name }) => name.startsWith(PAGE_PREFIX));
      this.storage.queue = previousQueue;
      this.head = { ...previousHead, discardedPrefixes: [getPagePrefix(this.head.revision)] };
      // Only a commit needs undoing. Pages that filled the disk leave no room to write until they are removed.
      if (hasReachedCommit) this.writeHead(this.head);
      throw error;
    });
  }

  private async loadHead(): Promise<void> {
    const { data, damagedTexts } = await this.storage.readRecord(HEAD_TYPE);
    this.head = data ?? EMPTY_HEAD;
    if (data) return;

    // There is no valid head on a new install, in version 1, or when both copies are damaged.
    if ((await this.storage.listStoredNames([HEAD_TYPE.name, ...SUMMARY_NAMES])).length === 0) return;
    const migrated = await migrateVersion1(this.storage, damagedTexts, this.onLoss);
    if (migrated) return this.writeHead({ ...migrated, revision: createRevision() });

    const { pages, sessions } = await readPages(this.storage, await listPageNames(this.storage));
    const head = await this.recoverHead(pages, sortSessions(sessions));
    this.storage.keepDamagedTexts(HEAD_TYPE.name, damagedTexts);
    this.writeHead(head);
    this.onLoss(countPlays(head.carryover?.levels ?? {}));
  }

  /** After a loss, the unlocks and achievements in the summaries stay. Points follow the remaining `sessions`. */
  private async recoverHead(pages: HistoryHead['pages'], sessions: Session[]): Promise<HistoryHead> {
    const { dailyPoints } = replayHistory({ sessions, carryover: this.head.carryover });
    const carryover = getCarryover([{ ...(await this.summaries.read()), dailyPoints }], sessions);
    return { ...this.head, revision: createRevision(), pages, carryover };
  }
}
