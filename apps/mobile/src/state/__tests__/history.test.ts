import { sum } from '@/rules/arithmetic';
import { countPlays } from '@/rules/levels';

import { openTestStore } from '../../../test/open-test-store';
import type { StandInStorage } from '../../../test/stand-in-storage';
import { pastSessions, play, storageOf } from '../../../test/stored-player';
import { loadAllSessions, loadLatestSessions, mergeSessions } from '../history';

function pagesRead({ calls }: StandInStorage) {
  return calls.filter(({ method, key }) => method === 'getItem' && key?.includes('.sessions.')).length;
}

test('36,500 sessions fit Android and a browser, and neither launch nor play reads a page', async () => {
  const sessions = pastSessions(36_519);
  const storage = await storageOf(sessions);
  const store = await openTestStore({ storage });
  // The first of these seals a page.
  sessions.push(await play(store), await play(store));

  expect(pagesRead(storage)).toBe(0);
  expect(countPlays(store.getState().records.levels)).toBe(sessions.length);
  const bytesAtTwoEach = [...storage.values].map(([key, value]) => 2 * (key.length + value.length));
  expect(Math.max(...bytesAtTwoEach)).toBeLessThan(1e6);
  expect(sum(bytesAtTwoEach)).toBeLessThan(5 * 2 ** 20);
  expect(await store.dispatch(loadAllSessions())).toEqual(sessions);
});

describe("a category's latest sessions", () => {
  const sessions = pastSessions(1000);
  const logic = sessions.filter(({ categoryId }) => categoryId === 'logic');

  test('come from the newest pages alone, also after older sessions were imported', async () => {
    const storage = await storageOf(sessions.slice(500));
    const store = await openTestStore({ storage });
    await store.dispatch(mergeSessions(sessions));
    storage.calls = [];
    expect(await store.dispatch(loadLatestSessions('logic', 20))).toEqual(logic.slice(-20));
    expect(pagesRead(storage)).toBe(2);
  });

  test('include one that could not be saved yet', async () => {
    const storage = await storageOf(sessions);
    const store = await openTestStore({ storage });
    storage.capacity = storage.bytes;
    const unsaved = await play(store);
    expect(store.getState().saving.unsaved).toEqual([unsaved]);
    expect(await store.dispatch(loadLatestSessions('logic', 500))).toEqual([...logic, unsaved]);
  });
});
