import { applySessions, NO_RECORDS } from '@/rules/records';

import { openTestStore } from '../../../test/open-test-store';
import { StandInStorage } from '../../../test/stand-in-storage';
import { clearFaults, failWrites, HEAD_KEY, listKeys } from '../../../test/storage-faults';
import {
  getPersistentState,
  loadPersistentState,
  pastSessions,
  play,
  settle,
  storageOf,
} from '../../../test/stored-player';
import { finishEndlessRun } from '../endless';
import { resetProgress } from '../progress-actions';
import { wordsShown } from '../recent-words';
import { flushStorage } from '../store';

const ENDLESS_RUN = finishEndlessRun({ categoryId: 'logic', relaxed: false, score: 12, attempts: [] });
const sessions = pastSessions(150);

describe('a reset', () => {
  let storage: StandInStorage;
  let store;
  beforeEach(async () => {
    storage = await storageOf(sessions);
    store = await openTestStore({ storage });
    store.dispatch(ENDLESS_RUN);
    store.dispatch(wordsShown(['apple']));
    await settle();
  });

  test('keeps only the purchase and the settings', async () => {
    await store.dispatch(resetProgress());
    expect(getPersistentState(store)).toEqual({
      ...getPersistentState(await openTestStore()),
      settings: expect.objectContaining({ language: 'de' }),
      records: NO_RECORDS,
      entitlement: expect.objectContaining({ premium: true }),
    });
    expect(await loadPersistentState(storage)).toEqual(getPersistentState(store));
  });

  test('that is refused keeps a session that was waiting to be saved', async () => {
    storage.getFault = ({ method }) => method === 'setItem' && 'refuse';
    const session = await play(store);
    await expect(store.dispatch(resetProgress())).rejects.toMatchObject({ kind: 'unwritten' });
    clearFaults(storage);
    await store.dispatch(flushStorage());
    const { records } = await loadPersistentState(storage);
    expect(records).toEqual(applySessions(NO_RECORDS, [...sessions, session]));
  });

  test('that is refused is not left in the second copy of the head', async () => {
    failWrites(storage, HEAD_KEY);
    const session = await play(store);
    await expect(store.dispatch(resetProgress())).rejects.toMatchObject({ kind: 'unwritten' });
    storage.values.delete(HEAD_KEY);
    const { records } = await loadPersistentState(new StandInStorage(storage.values));
    expect(records).toEqual(applySessions(NO_RECORDS, [...sessions, session]));
  });

  test('that is killed after its commit is completed at the next launch', async () => {
    storage.getFault = () => store.getState().records.lastPlayed === null && 'refuse';
    await store.dispatch(resetProgress());
    const nextStorage = new StandInStorage(storage.values);
    expect(await loadPersistentState(nextStorage)).toEqual(getPersistentState(store));
    expect(listKeys(nextStorage, /sessions\.|endlessBests|recentWords/)).toEqual([]);
  });

  test('that is completed late keeps a new Endless best that equals the old one', async () => {
    storage.getFault = () => store.getState().records.lastPlayed === null && 'refuse';
    await store.dispatch(resetProgress());
    clearFaults(storage);
    store.dispatch(ENDLESS_RUN);
    await settle();
    expect((await loadPersistentState(storage)).endlessBests).toEqual({ 'logic:standard': 12 });
  });
});
