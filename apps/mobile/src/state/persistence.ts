import { createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { applySessions, type PlayerRecords } from '@/rules/records';
import type { Session } from '@/rules/session';
import type { KeyValueStore } from '@/services/services';
import { SessionLog } from '@/storage/session-log';
import { findErrorKind, type StorageErrorKind } from '@/storage/storage-error';
import { VersionedStorage } from '@/storage/versioned-storage';

import { progressReset, recordsLoaded, sessionFinished } from './events';
import { wordsShown } from './recent-words';
import type { RootState } from './root-reducer';
import { damageFound, flushSettled, loadSettled, selectIsLoaded } from './storage-status';
import { DEVICE_SLICES, hasStoredSliceChanged, PROGRESS_SLICES, type StoredSlice } from './stored-slices';

/** A slice that has been read. */
interface SliceRecord {
  /** Its own write queue, so that no record blocks another. */
  storage: VersionedStorage;
  /** The value last read or written. */
  storedValue: unknown;
}

/** Loads each record into the store once, and from then on writes what changes. One task runs at a time. */
export class Persistence {
  readonly listener = createListenerMiddleware<RootState>();
  private readonly log: SessionLog;
  /** Finished sessions that are not in the log yet. */
  private newSessions: Session[] = [];
  /** Whether `state.records` counts exactly the sessions in the log and `newSessions`. */
  private areRecordsLoaded = false;
  private readonly logStorage: VersionedStorage;
  private readonly sliceRecords = new Map<StoredSlice, SliceRecord>();
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly store: Pick<Store<RootState>, 'dispatch' | 'getState'>,
  ) {
    this.logStorage = new VersionedStorage(keyValueStore);
    this.log = new SessionLog(this.logStorage, (lostSessionCount) => {
      this.areRecordsLoaded = false;
      store.dispatch(damageFound(lostSessionCount));
    });
    this.listener.startListening({
      predicate: (action, state, previous) =>
        sessionFinished.match(action) || (selectIsLoaded(state) && hasStoredSliceChanged(state, previous)),
      effect: (action) => {
        if (sessionFinished.match(action)) this.newSessions.push(action.payload.session);
        // A repeated warning must not interrupt play.
        return this.flush({ isUserChange: !wordsShown.match(action) });
      },
    });
  }

  /** It writes nothing before the app can start, so that a full disk or a migration doesn't delay launch. */
  async load(): Promise<void> {
    await this.enqueueTask(() => this.syncAll());
    this.store.dispatch(loadSettled());
    await this.flush();
  }

  /** Retries failed reads, and writes all that is unsaved. A failure is reported in the state. */
  flush({ isUserChange = false } = {}): Promise<void> {
    return this.enqueueTask(async () => {
      const readErrorKind = await this.syncAll();
      const sliceFlushes = [...this.sliceRecords.values()].map(({ storage }) => storage.flush());
      const writeErrorKind = await findErrorKind([this.logStorage.flush(), ...sliceFlushes]);
      this.store.dispatch(flushSettled({ kind: readErrorKind ?? writeErrorKind, isUserChange }));
    });
  }

  /** Gives `task` exclusive use of the log, then flushes. Rejects with a `StorageError` if a read fails. */
  runTask<Result>(task: (log: SessionLog) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(() => this.syncLog().then(() => task(this.log))).finally(() => this.flush());
  }

  /** Rejects with a `StorageError` if this one of `PROGRESS_SLICES` is still unreadable. */
  ensureLoaded(slice: StoredSlice): Promise<void> {
    return this.runTask((log) => log.flushReset().then(() => this.syncSlice(slice)));
  }

  reset(): Promise<void> {
    return this.runTask(async (log) => {
      await log.reset(PROGRESS_SLICES.map(({ name }) => name));
      for (const slice of PROGRESS_SLICES) {
        const storage = new VersionedStorage(this.keyValueStore);
        this.sliceRecords.set(slice, { storage, storedValue: slice.getInitialState() });
      }
      this.newSessions = [];
      this.store.dispatch(progressReset());
    });
  }

  /** Replaces `state.records` with those of the whole log, and counts the new sessions again. */
  setRecords(logRecords: PlayerRecords): void {
    this.areRecordsLoaded = true;
    this.store.dispatch(recordsLoaded({ records: applySessions(logRecords, this.newSessions) }));
  }

  /** Reads what is still unread, and queues what has changed. An unreadable record stays at its defaults. */
  private syncAll(): Promise<StorageErrorKind | undefined> {
    const logSync = this.syncLog();
    // A reset must remove its records before they are read or written again.
    const resetFlush = logSync.then(() => this.log.flushReset());
    return findErrorKind([
      logSync.then(() => this.syncRecords()),
      ...PROGRESS_SLICES.map((slice) => resetFlush.then(() => this.syncSlice(slice))),
      ...DEVICE_SLICES.map((slice) => this.syncSlice(slice)),
    ]);
  }

  private async syncLog(): Promise<void> {
    await this.log.open();
    for (const session of this.newSessions.splice(0)) this.log.addSession(session);
  }

  private async syncRecords(): Promise<void> {
    if (!this.areRecordsLoaded) this.setRecords(await this.log.readRecords());
    // A session that has just finished is in the records, but not in the log until the next flush.
    if (this.newSessions.length === 0) await this.log.cacheRecords(this.store.getState().records);
  }

  private async syncSlice(slice: StoredSlice): Promise<void> {
    const { storage, storedValue } = this.sliceRecords.get(slice) ?? (await this.loadSlice(slice));
    const value = slice.selectSlice(this.store.getState());
    if (!shallowEqual(value, storedValue)) storage.writeRecord(slice, value, { isDeferred: true });
    this.sliceRecords.set(slice, { storage, storedValue: value });
  }

  private async loadSlice(slice: StoredSlice): Promise<SliceRecord> {
    const storage = new VersionedStorage(this.keyValueStore);
    const { data, damagedTexts } = await storage.readRecord(slice);
    if (data !== undefined) this.store.dispatch(slice.actions.loaded(data));
    if (damagedTexts.length === 0) return { storage, storedValue: data ?? slice.getInitialState() };
    storage.keepDamagedTexts(slice.name, damagedTexts);
    this.store.dispatch(damageFound(0));
    return { storage, storedValue: undefined };
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => {});
    return result;
  }
}
