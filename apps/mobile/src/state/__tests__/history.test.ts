import { countPlays } from '@/rules/levels';

import { openTestStore } from '../../../test/open-test-store';
import type { StandInStorage } from '../../../test/stand-in-storage';
import { fillDisk, listPageKeys } from '../../../test/storage-faults';
import { pastSessions, play, storageOf } from '../../../test/stored-player';
import { loadLatestSessions, mergeSessions } from '../history';
import { selectStorageError } from '../storage-status';

const sessions = pastSessions(999);
const logicSessions = sessions.filter(({ categoryId }) => categoryId === 'logic');

const loadLogicSessions = (limit: number) =>
  loadLatestSessions({ categoryId: 'logic', limit, isMatch: () => true });

function countPageReads(storage: StandInStorage) {
  const pageKeys = listPageKeys(storage);
  return storage.calls.filter(({ method, key }) => method === 'getItem' && pageKeys.includes(key!)).length;
}

test('neither launch nor the session that fills a page reads a page', async () => {
  const storage = await storageOf(sessions);
  const store = await openTestStore({ storage });
  await play(store);
  expect(listPageKeys(storage)).toHaveLength(10);
  expect(countPageReads(storage)).toBe(0);
  expect(countPlays(store.getState().records.levels)).toBe(1000);
});

describe("a category's latest sessions", () => {
  test('come from the newest pages only, even after older sessions were imported', async () => {
    const storage = await storageOf(sessions.slice(499));
    const store = await openTestStore({ storage });
    await store.dispatch(mergeSessions(sessions));
    storage.calls = [];
    expect(await store.dispatch(loadLogicSessions(20))).toEqual(logicSessions.slice(-20));
    expect(countPageReads(storage)).toBe(2);
  });

  test('include an unsaved one', async () => {
    const storage = await storageOf(sessions);
    const store = await openTestStore({ storage });
    fillDisk(storage);
    const unsaved = await play(store);
    expect(selectStorageError(store.getState())).toEqual({ kind: 'unwritten' });
    expect(await store.dispatch(loadLogicSessions(500))).toEqual([...logicSessions, unsaved]);
  });
});
