import { CATEGORY_IDS } from '@/rules/categories';
import { highestUnlocked } from '@/rules/levels';
import { applySessions, NO_RECORDS } from '@/rules/records';

import { openTestStore } from '../../../test/open-test-store';
import { played } from '../../../test/played';
import { StandInStorage } from '../../../test/stand-in-storage';
import {
  editValue,
  failReads,
  fillDisk,
  HEAD_KEY,
  listKeys,
  listPageKeys,
  makeUnreadable,
  truncateBothCopies,
  truncateValue,
} from '../../../test/storage-faults';
import {
  exportText,
  importText,
  loadPersistentState,
  loadSessions,
  pastSessions,
  storageOf,
} from '../../../test/stored-player';
import { loadLatestSessions, mergeSessions } from '../history';
import { resetProgress } from '../progress-actions';
import { selectTotalPoints } from '../records';
import { selectDamage } from '../storage-status';
import { flushStorage } from '../store';

const sessions = pastSessions(119);
const records = applySessions(NO_RECORDS, sessions);

let storage: StandInStorage;
beforeEach(async () => {
  storage = await storageOf(sessions);
});

function listStoredSessions() {
  const text = [...storage.values.values()].join();
  return sessions.filter(({ id }) => text.includes(id));
}

describe('one damaged copy', () => {
  test.each([
    ['truncated', truncateValue],
    ['unreadable', makeUnreadable],
  ])('that is %s is repaired from the other', async (_, damageValue) => {
    const values = new Map(storage.values);
    for (const key of [HEAD_KEY, ...listPageKeys(storage), 'eightwits.entitlement'])
      damageValue(storage, key);
    expect(await loadSessions(await openTestStore({ storage }))).toEqual(sessions);
    expect(storage.values).toEqual(values);
  });

  test('is not taken for a loss while the other is unreadable', async () => {
    truncateValue(storage, HEAD_KEY);
    makeUnreadable(storage, `${HEAD_KEY}:copy`);
    const values = new Map(storage.values);
    const { storageStatus } = (await openTestStore({ storage })).getState();
    expect(storageStatus).toMatchObject({ error: { kind: 'unread' }, damage: null });
    expect(storage.values).toEqual(values);
  });

  test('and a failed read of the daily points still show every point', async () => {
    truncateValue(storage, HEAD_KEY);
    failReads(storage, 'eightwits.dailyPoints');
    expect((await loadPersistentState(storage)).records).toEqual(records);
  });

  test('does not affect the points of sessions imported for the same day', async () => {
    storage = await storageOf([played(), played(), played()]);
    truncateValue(storage, HEAD_KEY);
    const store = await openTestStore({ storage });
    await store.dispatch(mergeSessions([played(), played(), played()]));
    expect(selectTotalPoints(store.getState())).toBe(420);
  });

  test('that is still valid JSON deletes no page', async () => {
    editValue(storage, HEAD_KEY, (value) => value.replace('"discardedPrefixes":[', '$&"sessions."'));
    expect(await loadSessions(await openTestStore({ storage }))).toEqual(sessions);
  });

  test('with an impossible score still gives an export that imports', async () => {
    editValue(storage, listPageKeys(storage)[0], (value) => value.replace(',8,10,', ',18,10,'));
    expect(await importText(await openTestStore(), await exportText(await openTestStore({ storage })))).toBe(
      119,
    );
  });

  test('of the head does not revive an import that was killed', async () => {
    const store = await openTestStore({ storage });
    storage.getFault = () =>
      storage.calls.filter(({ method }) => method === 'setItem').length > 3 && 'refuse';
    await expect(store.dispatch(mergeSessions(pastSessions(400, 2)))).rejects.toThrow();

    const nextStorage = new StandInStorage(storage.values);
    truncateValue(nextStorage, HEAD_KEY);
    expect(await loadSessions(await openTestStore({ storage: nextStorage }))).toEqual(sessions);
    expect(listKeys(nextStorage, /sessions\./)).toHaveLength(2);
  });

  test("of the head and of a page leaves a game's trend complete", async () => {
    for (const key of [HEAD_KEY, ...listPageKeys(storage)]) truncateValue(storage, key);
    const store = await openTestStore({ storage });
    const query = { categoryId: 'logic', limit: 100, isMatch: () => true };
    const expected = sessions.filter(({ categoryId }) => categoryId === 'logic');
    expect(await store.dispatch(loadLatestSessions(query))).toEqual(expected);
  });

  describe('with no room for its repair', () => {
    beforeEach(() => {
      truncateValue(storage, HEAD_KEY);
      fillDisk(storage);
    });

    test('does not block an export', async () => {
      expect(JSON.parse(await exportText(await openTestStore({ storage }))).sessions).toEqual(sessions);
    });

    test('does not block a reset', async () => {
      await (await openTestStore({ storage })).dispatch(resetProgress());
      expect(listStoredSessions()).toEqual([]);
    });
  });
});

describe.each([
  { name: 'head', getKey: () => HEAD_KEY, remaining: sessions.slice(0, 100) },
  { name: 'page', getKey: () => listPageKeys(storage)[0], remaining: sessions.slice(100) },
])('two damaged copies of a $name', ({ getKey, remaining }) => {
  beforeEach(() => truncateBothCopies(storage, getKey()));

  async function openAndReadHistory() {
    const store = await openTestStore({ storage });
    await store.dispatch(loadLatestSessions({ categoryId: 'logic', limit: 100, isMatch: () => true }));
    return store;
  }

  test('are reported with their session count', async () => {
    const store = await openAndReadHistory();
    expect(selectDamage(store.getState())).toEqual({ lostSessionCount: 119 - remaining.length });
  });

  test('are reported only once', async () => {
    await openAndReadHistory();
    expect(selectDamage((await openAndReadHistory()).getState())).toBeNull();
  });

  test('are kept as they were found', async () => {
    const damagedValue = storage.values.get(getKey());
    await openAndReadHistory();
    expect([...storage.values.values()]).toContain(damagedValue);
  });

  test('cost no unlock or achievement, even after a rebuild', async () => {
    await openAndReadHistory();
    ['progress', 'achievements'].forEach((name) => storage.values.delete(`eightwits.${name}`));
    const { levels, achievements } = (await loadPersistentState(storage)).records;
    expect(achievements).toEqual(records.achievements);
    expect(CATEGORY_IDS.map((id) => highestUnlocked(levels, id))).toEqual(Array(8).fill(10));
  });

  test('cost no unlock or achievement in an import of other sessions', async () => {
    const store = await openTestStore({ storage });
    await store.dispatch(mergeSessions([played()]));
    const { levels, achievements } = store.getState().records;
    expect(achievements).toMatchObject(records.achievements);
    expect(CATEGORY_IDS.map((id) => highestUnlocked(levels, id))).toEqual(Array(8).fill(10));
  });

  test('leave the points of the remaining sessions', async () => {
    const store = await openAndReadHistory();
    expect(store.getState().records.dailyPoints).toEqual(applySessions(NO_RECORDS, remaining).dailyPoints);
  });

  test('are restored by an earlier export', async () => {
    const store = await openAndReadHistory();
    await store.dispatch(mergeSessions(sessions));
    expect(store.getState().records).toEqual(records);
  });

  test('on a full disk give an export that restores the same records', async () => {
    fillDisk(storage);
    const [source, target] = [await openTestStore({ storage }), await openTestStore()];
    expect(await importText(target, await exportText(source))).toBe(remaining.length);
    expect(target.getState().records).toEqual(source.getState().records);
  });

  test('are removed by a reset', async () => {
    await (await openAndReadHistory()).dispatch(resetProgress());
    expect(listStoredSessions()).toEqual([]);
  });

  test('are removed by a reset on a full disk', async () => {
    fillDisk(storage);
    await (await openAndReadHistory()).dispatch(resetProgress());
    expect(listStoredSessions()).toEqual([]);
  });
});

// Version 1 has no checksum, so only the schema can reject these.
describe.each(['{"version":1,"data":{"premium":7}}', 'null'])('the invalid value %s', (invalidValue) => {
  test.each(['sessions', 'progress', 'dailyPoints', 'achievements', 'entitlement'])(
    'in one copy of %s changes no state',
    async (name) => {
      const expected = await loadPersistentState(storage);
      storage.values.set(`eightwits.${name}`, invalidValue);
      expect(await loadPersistentState(storage)).toEqual(expected);
    },
  );

  test('in one copy of a page loses no session', async () => {
    storage.values.set(listPageKeys(storage)[0], invalidValue);
    expect(await loadSessions(await openTestStore({ storage }))).toEqual(sessions);
  });

  test('in the settings resets only the settings', async () => {
    const { settings } = await loadPersistentState(new StandInStorage());
    const expected = { ...(await loadPersistentState(storage)), settings };
    storage.values.set('eightwits.settings', invalidValue);
    expect(await loadPersistentState(storage)).toEqual(expected);
  });
});

describe('two damaged copies of the entitlement', () => {
  beforeEach(() => truncateBothCopies(storage, 'eightwits.entitlement'));

  test('reset only the entitlement, and are reported', async () => {
    expect((await openTestStore({ storage })).getState()).toMatchObject({
      records,
      settings: { language: 'de' },
      entitlement: { premium: false },
      storageStatus: { damage: { lostSessionCount: 0 }, error: null },
    });
  });

  test('are kept as they were found', async () => {
    const damagedValue = storage.values.get('eightwits.entitlement');
    await openTestStore({ storage });
    expect(storage.values.get(listKeys(storage, /damaged\.entitlement/)[0])).toBe(damagedValue);
  });
});

describe('damaged settings', () => {
  beforeEach(() => void storage.values.set('eightwits.settings', '{"version":2,"che'));

  test('fall back to the defaults, and are reported', async () => {
    expect((await openTestStore({ storage })).getState()).toMatchObject({
      settings: { language: 'system' },
      storageStatus: { damage: { lostSessionCount: 0 }, error: null },
    });
  });

  test('do not overwrite those that were set aside earlier', async () => {
    await openTestStore({ storage });
    storage.values.set('eightwits.settings', 'null');
    await openTestStore({ storage });
    const damagedValues = listKeys(storage, /damaged\.settings/).map((key) => storage.values.get(key));
    expect(damagedValues).toEqual(['{"version":2,"che', 'null']);
  });

  test('stay in place until there is room to set them aside', async () => {
    fillDisk(storage);
    const store = await openTestStore({ storage });
    expect(storage.values.get('eightwits.settings')).toBe('{"version":2,"che');

    storage.capacity = Infinity;
    await store.dispatch(flushStorage());
    expect(storage.values.get(listKeys(storage, /damaged\.settings/)[0])).toBe('{"version":2,"che');
  });
});
