import type { Store, UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { KeyValueStore } from '@/services/services';

import { ENTITLEMENT_RECORD } from './entitlement';
import { summaryChanged } from './records';
import { damageFound, saveEnded, sessionsSettled } from './saving';
import { SETTINGS_RECORD } from './settings';
import type { RootState, Thunk } from './store';
import { absentFrom, commitPlay, dropUnlistedPages, readHead } from './stored/history-head';
import type { OnHeadway } from './stored/history-reading';
import { orFault, Shelf, StorageFault, type RecordType } from './stored/shelf';
import { readSummary } from './stored/summary-records';
import { summaryAfter } from './summary';

/** A record that is a copy of a slice of the state. */
export interface SliceRecord<Data> extends RecordType<Data> {
  initial: Data;
  select(state: RootState): Data;
  /** Settles it when the stored record is no longer `base`, the one that ours grew from. */
  merge(versions: { base: Data; ours: Data; stored: Data }): Data;
  adopt(data: Data): UnknownAction;
}

/** Keeps a store and its storage in step. Loading, saving, retrying and catching up with another tab are all `sync`. */
export class Saver {
  private readonly shelf: Shelf;
  private readonly bases = new Map<object, unknown>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    storage: KeyValueStore,
    private readonly store: Pick<Store<RootState>, 'dispatch' | 'getState'>,
  ) {
    this.shelf = new Shelf(storage, () => store.dispatch(damageFound()));
  }

  /** Gives a job the storage to itself, once the jobs before it have ended. */
  inTurn<Result>(job: (shelf: Shelf) => Promise<Result>): Promise<Result> {
    const turn = this.queue.then(async () => {
      try {
        return await job(this.shelf);
      } catch (error) {
        // The pages of an unfinished import may be what fills the disk.
        if (error instanceof StorageFault && error.kind === 'unwritten') {
          await orFault(dropUnlistedPages(this.shelf));
        }
        throw error;
      }
    });
    this.queue = turn.catch(() => {});
    return turn;
  }

  /** Reads each record, merges it with the state, and writes what differs. A fault in one step stops no other. */
  async sync({ afterChange = false, onHeadway }: SyncOptions = {}): Promise<void> {
    const steps = [
      () => this.saveSessions(),
      () => this.syncSlice(ENTITLEMENT_RECORD),
      () => this.syncSlice(SETTINGS_RECORD),
      () => this.syncSummary(onHeadway),
    ];
    const outcomes = await Promise.all(steps.map((step) => orFault(this.inTurn(step))));
    const kind = outcomes.find((outcome) => outcome instanceof StorageFault)?.kind;
    this.store.dispatch(saveEnded({ kind, afterChange }));
  }

  private async saveSessions(): Promise<void> {
    const { unsaved } = this.store.getState().saving;
    if (unsaved.length === 0) return;
    await commitPlay(this.shelf, await readHead(this.shelf), unsaved);
    this.store.dispatch(sessionsSettled(unsaved));
  }

  private async syncSlice<Data>(record: SliceRecord<Data>): Promise<void> {
    const found = await this.shelf.read(record);
    const base = (this.bases.get(record) as Data | undefined) ?? record.initial;
    const stored = found ?? base;
    const ours = record.select(this.store.getState());
    const merged = shallowEqual(stored, base) ? ours : record.merge({ base, ours, stored });
    this.bases.set(record, stored);
    if (!shallowEqual(merged, ours)) this.store.dispatch(record.adopt(merged));
    if (shallowEqual(merged, found ?? record.initial)) return;
    await this.shelf.write(record, merged);
    this.bases.set(record, merged);
  }

  private async syncSummary(onHeadway?: OnHeadway): Promise<void> {
    const head = await readHead(this.shelf);
    const { summary, store } = await readSummary(this.shelf, head, onHeadway);
    const unsaved = absentFrom(head, this.store.getState().saving.unsaved);
    this.store.dispatch(summaryChanged(summaryAfter(summary, unsaved)));
    await store();
  }
}

interface SyncOptions {
  /** The player has just changed something, and should hear of a fault even if it is not new. */
  afterChange?: boolean;
  onHeadway?: OnHeadway;
}

/** Resolves when all that came before it is stored, or has failed and left `saving.fault`. */
export function syncWithStorage(): Thunk<Promise<void>> {
  return (_dispatch, _getState, { saver }) => saver.sync();
}
