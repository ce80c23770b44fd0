import { range } from '@/rules/arithmetic';
import { applySessions, NO_RECORDS } from '@/rules/records';

import { openTestStore } from '../../../test/open-test-store';
import { StandInStorage } from '../../../test/stand-in-storage';
import { clearFaults, failReads, failWrites, fillDisk, listPageKeys } from '../../../test/storage-faults';
import {
  getPersistentState,
  loadPersistentState,
  pastSessions,
  play,
  PURCHASE_TIME,
  settle,
  storageOf,
} from '../../../test/stored-player';
import { finishEndlessRun, selectEndlessBest } from '../endless';
import { premiumConfirmed } from '../entitlement';
import { mergeSessions } from '../history';
import { resetProgress } from '../progress-actions';
import { selectRecentWords, wordsShown } from '../recent-words';
import { selectReview } from '../review';
import { changeSettings } from '../settings';
import { selectStorageError } from '../storage-status';
import { flushStorage } from '../store';

const KEYS = ['sessions', 'progress', 'dailyPoints', 'achievements', 'entitlement', 'settings'].map(
  (name) => `eightwits.${name}`,
);
const NEWER_VALUE = '{"version":3,"data":"of another shape"}';
const VERIFIED_AT = '2026-01-01T00:00:00.000Z';
const sessions = pastSessions(150);

const finishRun = (score: number, relaxed = false) =>
  finishEndlessRun({ categoryId: 'logic', relaxed, score, attempts: [] });

async function changeEveryRecord(store) {
  store.dispatch(changeSettings({ sound: false }));
  store.dispatch(premiumConfirmed(VERIFIED_AT));
  return play(store);
}

let storage: StandInStorage;
beforeEach(async () => {
  storage = await storageOf(sessions);
});

test('a settings change is one write and no read', async () => {
  const store = await openTestStore({ storage });
  storage.calls = [];
  store.dispatch(changeSettings({ sound: false }));
  await settle();
  expect(storage.calls).toMatchObject([{ method: 'setItem', key: 'eightwits.settings' }]);
});

test('a finished session is saved without a read', async () => {
  const store = await openTestStore({ storage });
  storage.calls = [];
  await play(store);
  expect(storage.calls.map(({ method }) => method)).toEqual(Array(6).fill('setItem'));
});

test('launch reads each key once and writes nothing', async () => {
  await openTestStore({ storage });
  const readKeys = storage.calls.filter(({ method }) => method === 'getItem').map(({ key }) => key);
  expect(new Set(readKeys).size).toBe(storage.calls.length);
});

describe.each(KEYS)('%s', (key) => {
  test('is not overwritten while it is unreadable', async () => {
    const value = storage.values.get(key);
    failReads(storage, key);
    const store = await openTestStore({ storage });
    await changeEveryRecord(store);
    expect(selectStorageError(store.getState())).toEqual({ kind: 'unread' });
    expect(storage.values.get(key)).toBe(value);
  });

  test('is merged with the changes made meanwhile once a retry reads it', async () => {
    failReads(storage, key);
    const store = await openTestStore({ storage });
    const session = await changeEveryRecord(store);
    clearFaults(storage);
    await store.dispatch(flushStorage());

    expect(store.getState()).toMatchObject({
      records: applySessions(NO_RECORDS, [...sessions, session]),
      settings: { language: 'de', sound: false },
      entitlement: { purchasedAt: PURCHASE_TIME, lastVerifiedAt: VERIFIED_AT },
      storageStatus: { error: null },
    });
    expect(await loadPersistentState(storage)).toEqual(getPersistentState(store));
  });

  test('is left alone if it is from a newer version', async () => {
    storage.values.set(key, NEWER_VALUE);
    const store = await openTestStore({ storage });
    await changeEveryRecord(store);
    expect(storage.values.get(key)).toBe(NEWER_VALUE);
    expect(selectStorageError(store.getState())).toEqual({ kind: 'newer' });
  });
});

test('a page from a newer version blocks an import, and is left alone', async () => {
  const [pageKey] = listPageKeys(storage);
  storage.values.set(pageKey, NEWER_VALUE);
  const store = await openTestStore({ storage });
  await changeEveryRecord(store);
  await expect(store.dispatch(mergeSessions(pastSessions(5, 2)))).rejects.toMatchObject({ kind: 'newer' });
  expect(storage.values.get(pageKey)).toBe(NEWER_VALUE);
});

test('with nothing readable, the app runs on defaults and writes nothing', async () => {
  const values = new Map(storage.values);
  failReads(storage);
  const store = await openTestStore({ storage });
  const session = await changeEveryRecord(store);
  await expect(store.dispatch(resetProgress())).rejects.toMatchObject({ kind: 'unread' });
  expect(store.getState().records).toEqual(applySessions(NO_RECORDS, [session]));
  expect(storage.values).toEqual(values);
});

test('a session is saved while an unreadable page blocks the rebuild of the summaries', async () => {
  storage.values.delete('eightwits.progress');
  failReads(storage, listPageKeys(storage)[0]);
  const session = await play(await openTestStore({ storage }));
  const { records } = await loadPersistentState(new StandInStorage(storage.values));
  expect(records).toEqual(applySessions(NO_RECORDS, [...sessions, session]));
});

test.each(['refuse', 'cacheOnly', 'misreport'] as const)('a failed write (%s) is retried', async (fault) => {
  const store = await openTestStore({ storage });
  storage.getFault = () => fault;
  const session = await changeEveryRecord(store);
  expect(selectStorageError(store.getState())).toEqual({ kind: 'unwritten' });

  clearFaults(storage);
  await store.dispatch(flushStorage());
  expect(store.getState().records).toEqual(applySessions(NO_RECORDS, [...sessions, session]));
  expect(await loadPersistentState(storage)).toEqual(getPersistentState(store));
});

test('changes stay in the state while their write fails', async () => {
  storage = new StandInStorage();
  const store = await openTestStore({ storage });
  fillDisk(storage);
  const session = await changeEveryRecord(store);
  expect(store.getState()).toMatchObject({
    records: applySessions(NO_RECORDS, [session]),
    settings: { sound: false },
    entitlement: { premium: true },
    storageStatus: { error: { kind: 'unwritten' } },
  });
});

test.each([
  ['sessions:copy', ['records']],
  ['progress', []],
  ['endlessBests:copy', ['endlessBests']],
  ['recentWords', ['recentWords']],
  ['circuit', ['circuit']],
  ['entitlement:copy', ['entitlement']],
  ['settings', ['settings']],
])('a failing write of %s blocks no other record', async (name, unsavedSliceNames) => {
  const store = await openTestStore({ storage });
  const initialState = store.getState();
  failWrites(storage, `eightwits.${name}`);
  for (const score of [1, 2]) {
    store.dispatch(finishRun(score));
    store.dispatch(wordsShown([`word${score}`]));
    await changeEveryRecord(store);
  }
  const expected = getPersistentState(store);
  for (const sliceName of unsavedSliceNames) expected[sliceName] = initialState[sliceName];
  expect(await loadPersistentState(new StandInStorage(storage.values))).toEqual(expected);
});

test('only the latest summary waits for a full disk', async () => {
  const store = await openTestStore({ storage });
  fillDisk(storage);
  await play(store);
  await play(store);
  storage.capacity = Infinity;
  storage.calls = [];
  await store.dispatch(flushStorage());
  expect(storage.calls.filter(({ key }) => key === 'eightwits.progress')).toHaveLength(1);
});

test('an import that leaves no room for any write frees its pages', async () => {
  const store = await openTestStore({ storage });
  const values = new Map(storage.values);
  const maxByteCount = storage.byteCount + 10_000;
  storage.getFault = ({ method }) => method === 'setItem' && storage.byteCount > maxByteCount && 'refuse';
  await expect(store.dispatch(mergeSessions(pastSessions(400, 2)))).rejects.toThrow();
  expect(storage.values).toEqual(values);
});

describe('an Endless run', () => {
  test('stores the best score for each pace', async () => {
    const store = await openTestStore({ storage });
    [finishRun(12), finishRun(7), finishRun(20, true)].forEach((action) => store.dispatch(action));
    await settle();
    const state = (await openTestStore({ storage })).getState();
    expect([false, true].map((relaxed) => selectEndlessBest(state, 'logic', relaxed))).toEqual([12, 20]);
    expect(selectEndlessBest(state, 'memory', false)).toBeNull();
  });

  test("replaces the last session's review", async () => {
    const store = await openTestStore();
    await play(store, { categoryId: 'memory' });
    store.dispatch(finishRun(3));
    expect(selectReview(store.getState())).toEqual({ categoryId: 'logic', attempts: [] });
  });
});

describe('recent words', () => {
  test('are the last 300 distinct ones, oldest first', async () => {
    const words = range(310).map((index) => `слово${index}`);
    const store = await openTestStore({ storage });
    store.dispatch(wordsShown(words));
    store.dispatch(wordsShown([words[10]]));
    await settle();
    expect(selectRecentWords((await openTestStore({ storage })).getState())).toEqual([
      ...words.slice(11),
      words[10],
    ]);
  });

  test('do not repeat a storage warning during play', async () => {
    const store = await openTestStore({ storage });
    fillDisk(storage);
    await play(store);
    const error = selectStorageError(store.getState());
    store.dispatch(wordsShown(['apple']));
    await settle();
    expect(error).toEqual({ kind: 'unwritten' });
    expect(selectStorageError(store.getState())).toBe(error);
  });
});
