import {
  createListenerMiddleware,
  type Middleware,
  type MiddlewareAPI,
  type Dispatch,
} from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { applySessions } from '@/rules/records';
import type { KeyValueStore } from '@/services/services';
import type { ProgressCallback } from '@/storage/progress-callback';
import { SessionLog } from '@/storage/session-log';
import { catchStorageError } from '@/storage/storage-error';
import { VersionedStorage } from '@/storage/versioned-storage';

import { recordsLoaded, sessionFinished } from './events';
import { wordsShown } from './recent-words';
import { INITIAL_STATE, type RootState } from './root-reducer';
import { SLICE_RECORDS, type SliceRecord } from './slice-records';
import {
  damageFound,
  flushSettled,
  loadSettled,
  selectIsLoaded,
  selectUnsavedSessions,
  sessionsSaved,
} from './storage-status';

interface FlushOptions {
  /** The player has just changed something, and is told of a failure even if it is not new. */
  isUserChange?: boolean;
  onProgress?: ProgressCallback;
}

/** Loads each record into the store once, and from then on writes what changes. */
export class Persistence {
  private readonly storage: VersionedStorage;
  private readonly log: SessionLog;
  /** Has an entry for each loaded record: its stored value, or undefined if that is unknown. */
  private readonly storedValues = new Map<SliceRecord, unknown>();
  /** The revision of the log that `state.records` is based on. */
  private loadedRevision: string | null = null;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    keyValueStore: KeyValueStore,
    private readonly store: MiddlewareAPI<Dispatch, RootState>,
  ) {
    this.storage = new VersionedStorage(keyValueStore);
    this.log = new SessionLog(this.storage, (lostCount) => store.dispatch(damageFound(lostCount)));
  }

  /** A record whose read fails stays at its defaults, and each flush retries it. */
  load(): Promise<void> {
    return this.runTask(async () => {
      await catchStorageError(this.loadHistory());
      for (const record of SLICE_RECORDS) await catchStorageError(this.loadRecord(record));
      this.store.dispatch(loadSettled());
    });
  }

  /** Gives `task` exclusive use of the log, then flushes any repair, rollback or reload that it made necessary. */
  runTask<Result>(task: (log: SessionLog) => Promise<Result>, options?: FlushOptions): Promise<Result> {
    return this.enqueue(() => task(this.log)).finally(() => this.flush(options));
  }

  /** Writes all that is unsaved. A failure is reported in the state, and doesn't block other records. */
  flush({ isUserChange = false, onProgress }: FlushOptions = {}): Promise<void> {
    return this.enqueue(async () => {
      const errors = [
        await catchStorageError(this.storage.flush()),
        await catchStorageError(this.saveHistory(onProgress)),
      ];
      for (const record of SLICE_RECORDS) errors.push(await catchStorageError(this.saveRecord(record)));
      this.store.dispatch(flushSettled({ kind: errors.find(Boolean)?.kind, isUserChange }));
    });
  }

  /** Does nothing if the record is loaded. Call it only inside a task. */
  async loadRecord(record: SliceRecord): Promise<void> {
    if (this.storedValues.has(record)) return;
    await this.completeReset(record);
    const stored = await this.storage.read(record);
    const isDamaged = this.storage.isDamaged(record.name);
    this.storedValues.set(record, isDamaged ? undefined : (stored ?? record.select(INITIAL_STATE)));
    if (isDamaged) this.store.dispatch(damageFound(0));
    if (stored !== undefined) this.store.dispatch(record.createLoadAction(stored));
  }

  private async saveRecord(record: SliceRecord): Promise<void> {
    await this.loadRecord(record);
    const value = record.select(this.store.getState());
    if (shallowEqual(value, this.storedValues.get(record))) return;
    await this.completeReset(record);
    // A write can reject and still take effect.
    this.storedValues.set(record, undefined);
    await this.storage.write(record, value);
    this.storedValues.set(record, value);
  }

  /** An interrupted reset must remove the record before it is read or written again. */
  private async completeReset({ name, survivesReset }: SliceRecord): Promise<void> {
    if (!survivesReset && (await this.log.getHead()).discardedPrefixes.includes(name)) await this.log.flush();
  }

  /** Runs at launch, and again only after an import, a reset or a loss of sessions. */
  private async loadHistory(onProgress?: ProgressCallback): Promise<void> {
    if (this.loadedRevision === (await this.log.getHead()).revision) return;
    const stored = await this.log.readRecords(onProgress);
    this.loadedRevision = (await this.log.getHead()).revision;
    const records = applySessions(stored, selectUnsavedSessions(this.store.getState()));
    this.store.dispatch(recordsLoaded({ records }));
  }

  private async saveHistory(onProgress?: ProgressCallback): Promise<void> {
    await this.loadHistory(onProgress);
    // One snapshot, so that a session that finishes during the write is in neither the log nor the cache.
    const state = this.store.getState();
    const sessions = await this.log.orderLast(selectUnsavedSessions(state));
    if (sessions.length > 0) {
      await this.log.append({ sessions, carryover: (await this.log.getHead()).carryover });
      this.loadedRevision = (await this.log.getHead()).revision;
      this.store.dispatch(sessionsSaved(sessions.length));
    }
    await this.log.cacheRecords(state.records);
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => {});
    return result;
  }
}

export function createPersistenceMiddleware(persistence: Persistence): Middleware<object, RootState> {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    predicate: (action, state, previous) =>
      selectIsLoaded(state) &&
      (sessionFinished.match(action) ||
        SLICE_RECORDS.some(({ select }) => !shallowEqual(select(state), select(previous)))),
    // A repeated warning must not interrupt play.
    effect: (action) => persistence.flush({ isUserChange: !wordsShown.match(action) }),
  });
  return listener.middleware;
}
