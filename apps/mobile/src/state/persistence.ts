import {
  createListenerMiddleware,
  type Middleware,
  type MiddlewareAPI,
  type Dispatch,
} from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { applySessions, type PlayerRecords } from '@/rules/records';
import { SessionLog } from '@/storage/session-log';
import { catchStorageError } from '@/storage/storage-error';
import { StoredRecord } from '@/storage/stored-record';
import type { TextStorage } from '@/storage/text-storage';

import { progressReset, recordsLoaded, sessionFinished } from './events';
import { wordsShown } from './recent-words';
import type { RootState } from './root-reducer';
import {
  damageFound,
  flushSettled,
  loadSettled,
  selectIsLoaded,
  selectUnsavedSessions,
  sessionsSaved,
} from './storage-status';
import { STORED_SLICES, type StoredSlice } from './stored-slices';

/** Loads each record into the store once, and from then on writes what changes. One task runs at a time. */
export class Persistence {
  private log: SessionLog | undefined;
  private readonly sliceRecords = new Map<StoredSlice, StoredRecord<unknown>>();
  /** Whether `state.records` counts exactly the sessions in the log and the unsaved ones. */
  private areRecordsLoaded = false;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: TextStorage,
    private readonly store: MiddlewareAPI<Dispatch, RootState>,
  ) {}

  /** A record whose read fails stays at its defaults, and each flush retries it. */
  async load(): Promise<void> {
    await this.enqueue(async () => {
      await catchStorageError(this.loadRecords());
      for (const slice of STORED_SLICES) await catchStorageError(this.loadSlice(slice));
      this.store.dispatch(loadSettled());
    });
    await this.flush();
  }

  /** Writes all that is unsaved. A failure is reported in the state, and doesn't block other records. */
  flush({ isUserChange = false } = {}): Promise<void> {
    return this.enqueue(async () => {
      const errors = [
        await catchStorageError(this.loadRecords()),
        await catchStorageError(this.saveHistory()),
      ];
      for (const slice of STORED_SLICES) errors.push(await catchStorageError(this.saveSlice(slice)));
      this.store.dispatch(flushSettled({ kind: errors.find(Boolean)?.kind, isUserChange }));
    });
  }

  /** Gives `task` exclusive use of the log, then flushes any repair or rollback that it made necessary. */
  runTask<Result>(task: (log: SessionLog) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => task(await this.getLog())).finally(() => this.flush());
  }

  /** Rejects with a `StorageError` if the slice is still unreadable. */
  async ensureLoaded(slice: StoredSlice): Promise<void> {
    await this.enqueue(() => this.loadSlice(slice));
  }

  reset(): Promise<void> {
    const slices = STORED_SLICES.filter(({ survivesReset }) => !survivesReset);
    return this.runTask(async (log) => {
      await log.reset(slices.map(({ name }) => name));
      for (const slice of slices) this.sliceRecords.set(slice, new StoredRecord(this.storage, slice));
      this.store.dispatch(progressReset());
    });
  }

  /** Replaces `state.records` with those of the whole log, and counts the unsaved sessions again. */
  setRecords(logRecords: PlayerRecords): void {
    const records = applySessions(logRecords, selectUnsavedSessions(this.store.getState()));
    this.areRecordsLoaded = true;
    this.store.dispatch(recordsLoaded({ records }));
  }

  private async getLog(): Promise<SessionLog> {
    this.log ??= await SessionLog.open(this.storage, (lostSessionCount) => {
      this.areRecordsLoaded = false;
      this.store.dispatch(damageFound(lostSessionCount));
    });
    return this.log;
  }

  private async loadRecords(): Promise<void> {
    const log = await this.getLog();
    if (!this.areRecordsLoaded) this.setRecords(await log.readRecords());
  }

  private async saveHistory(): Promise<void> {
    const log = await this.getLog();
    // One snapshot, so that a session that finishes during the write is in neither the log nor the cache.
    const state = this.store.getState();
    const sessions = selectUnsavedSessions(state);
    if (sessions.length > 0) {
      await log.append(log.orderLast(sessions));
      this.store.dispatch(sessionsSaved(sessions.length));
    }
    await log.flush();
    if (this.areRecordsLoaded) await log.cacheRecords(state.records);
  }

  private async loadSlice(slice: StoredSlice): Promise<StoredRecord<unknown>> {
    const loadedRecord = this.sliceRecords.get(slice);
    if (loadedRecord) return loadedRecord;
    await this.completeReset(slice);
    const record = await StoredRecord.read(this.storage, slice);
    this.sliceRecords.set(slice, record);
    if (record.damagedTexts.length > 0) this.store.dispatch(damageFound(0));
    if (record.data !== undefined) this.store.dispatch(slice.actions.loaded(record.data));
    return record;
  }

  private async saveSlice(slice: StoredSlice): Promise<void> {
    const record = await this.loadSlice(slice);
    const value = slice.selectSlice(this.store.getState());
    if (!record.isDirty && shallowEqual(value, record.data ?? slice.getInitialState())) return;
    await this.completeReset(slice);
    await record.write(value);
  }

  /** An interrupted reset must remove the slice's record before it is read or written again. */
  private async completeReset({ survivesReset }: StoredSlice): Promise<void> {
    if (!survivesReset) await (await this.getLog()).completeReset();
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
        STORED_SLICES.some((slice) => slice.selectSlice(state) !== slice.selectSlice(previous))),
    // A repeated warning must not interrupt play.
    effect: (action) => persistence.flush({ isUserChange: !wordsShown.match(action) }),
  });
  return listener.middleware;
}
