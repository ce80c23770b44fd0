import { deepEqual } from 'node:assert/strict';

import { sum } from '@/rules/arithmetic';
import { NO_RECORDS } from '@/rules/records';
import { resetProgress } from '@/state/progress-actions';

import { openTestStore } from '../../../test/open-test-store';
import { StandInStorage } from '../../../test/stand-in-storage';
import {
  exportText,
  importText,
  loadPersistentState,
  pastSessions,
  storageOf,
} from '../../../test/stored-player';

const SESSION_COUNT = 36_500;
const MAX_VALUE_LENGTH = 500_000;
const LOCAL_STORAGE_LENGTH = 5 * 2 ** 20;

describe('ten sessions a day for ten years', () => {
  const sessions = pastSessions(SESSION_COUNT);
  let storage: StandInStorage;
  let fileText: string;
  beforeAll(async () => {
    storage = await storageOf(sessions);
    fileText = await exportText(await openTestStore({ storage }));
  });

  const listEntryLengths = () => [...storage.values].map(([key, value]) => key.length + value.length);

  test("stay well within Android's limit for one value", () => {
    expect(Math.max(...listEntryLengths())).toBeLessThan(MAX_VALUE_LENGTH);
  });

  test("fit Chromium's localStorage", () => {
    expect(sum(listEntryLengths())).toBeLessThan(LOCAL_STORAGE_LENGTH);
  });

  test('are exported unchanged', () => {
    // Several times faster than toEqual.
    deepEqual(JSON.parse(fileText).sessions, sessions);
  });

  test('give the same progress after a reset and an import', async () => {
    const targetStorage = new StandInStorage(storage.values);
    const store = await openTestStore({ storage: targetStorage });
    await store.dispatch(resetProgress());
    expect((await loadPersistentState(targetStorage)).records).toEqual(NO_RECORDS);

    expect(await importText(store, fileText)).toBe(SESSION_COUNT);
    expect(await loadPersistentState(targetStorage)).toEqual(await loadPersistentState(storage));
  });
});
