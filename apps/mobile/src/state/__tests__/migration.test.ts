import { deepEqual } from 'node:assert';
import { readFileSync } from 'node:fs';

import { encodeRecord } from '@/storage/envelope';

import storedVersion1 from '../../../test/fixtures/stored-v1.json';
import storedVersion2 from '../../../test/fixtures/stored-v2.json';
import { openTestStore } from '../../../test/open-test-store';
import { StandInStorage } from '../../../test/stand-in-storage';
import {
  editValue,
  failWrites,
  FAULT_SCHEDULES,
  fillDisk,
  HEAD_KEY,
  listKeys,
  memoizeRelaunch,
  seedMathRandom,
  truncateValue,
} from '../../../test/storage-faults';
import { exportText, getPersistentState, importText, loadSessions, play } from '../../../test/stored-player';
import { selectTotalPoints } from '../records';
import { selectDamage, selectStorageError } from '../storage-status';

// The fixtures are data that players already have. Never regenerate them; add new ones beside them.
const exportedText = readFileSync(require.resolve('../../../test/fixtures/export-v1.json'), 'utf8');

const PAGE_KEY = 'eightwits.sessions.0.0';
const TOTAL_POINTS = 89_840;

const createStorage = (fixture: object = storedVersion1) => new StandInStorage(Object.entries(fixture));

async function loadPlayer(storage: StandInStorage) {
  const store = await openTestStore({ storage });
  return {
    sessions: await loadSessions(store),
    ...getPersistentState(store),
    damage: selectDamage(store.getState()),
  };
}

const reloadPlayer = memoizeRelaunch(loadPlayer);

/** Does what version 1 did with a damaged record. */
function setAside(storage: StandInStorage, key: string) {
  storage.values.set(`${key.replace('.', '.damaged.')}.1`, storage.values.get(key)!.slice(0, -1));
  storage.values.delete(key);
}

function writeEmptyHead(storage: StandInStorage, resetAt: number, pages: number[]) {
  const data = { stamp: { resetAt, edition: 'rebuilt', count: 0 }, pages, recent: [] };
  storage.values.set(HEAD_KEY, JSON.stringify({ version: 1, data }));
}

let storage: StandInStorage;
let expected;
beforeAll(async () => {
  expected = await loadPlayer(createStorage());
});
beforeEach(() => {
  storage = createStorage();
});
afterEach(() => jest.restoreAllMocks());

test('an export of version 1 imports', async () => {
  const store = await openTestStore();
  expect(await importText(store, exportedText)).toBe(16);
  expect(selectTotalPoints(store.getState())).toBe(3480);
});

test('storage of version 2 opens whole', async () => {
  expect(await loadPlayer(createStorage(storedVersion2))).toEqual({
    ...expected,
    endlessBests: { 'logic:standard': 12 },
    recentWords: ['Äpfel'],
  });
});

test('summaries from earlier rules are rebuilt', async () => {
  storage = createStorage(storedVersion2);
  const { data } = JSON.parse(storedVersion2['eightwits.progress']);
  storage.values.set(
    'eightwits.progress',
    encodeRecord({ ...data, fields: { ...data.fields, ratings: {} } }),
  );
  expect((await loadPlayer(storage)).records.ratings).toEqual(expected.records.ratings);
});

describe('storage of version 1', () => {
  test('opens whole', async () => {
    expect(expected.sessions).toHaveLength(122);
    expect(expected.sessions.slice(0, 16)).toEqual(JSON.parse(exportedText).sessions);
    expect(selectTotalPoints(expected)).toBe(TOTAL_POINTS);
    expect(expected).toMatchObject({
      records: {
        levels: JSON.parse(storedVersion1['eightwits.progress']).data.levels,
        achievements: JSON.parse(storedVersion1['eightwits.achievements']).data.achievements,
        lastPlayed: { categoryId: 'logic' },
      },
      settings: { language: 'de' },
      entitlement: { premium: true },
      damage: null,
    });
  });

  test('opens without a storage error', async () => {
    expect(selectStorageError((await openTestStore({ storage })).getState())).toBeNull();
  });

  test('gets its second copies at the first launch', async () => {
    await openTestStore({ storage });
    const addedKeys = listKeys(storage).filter((key) => !(key in storedVersion1));
    expect(addedKeys.sort()).toEqual(['eightwits.entitlement:copy', `${PAGE_KEY}:copy`, `${HEAD_KEY}:copy`]);
  });

  test('gets the second copy of a page at the next launch if its write failed', async () => {
    failWrites(storage, `${PAGE_KEY}:copy`);
    await openTestStore({ storage });
    const nextStorage = new StandInStorage(storage.values);
    await openTestStore({ storage: nextStorage });
    expect(listKeys(nextStorage)).toContain(`${PAGE_KEY}:copy`);
  });

  test('saves a session while there is no room for the second copy of a page', async () => {
    storage.capacity = storage.byteCount + 3000;
    const session = await play(await openTestStore({ storage }));
    expect((await reloadPlayer(storage)).sessions.at(-1)?.id).toBe(session.id);
  });

  test.each([
    ['a full disk', () => fillDisk(storage)],
    ['a truncated head', () => truncateValue(storage, HEAD_KEY)],
    ['a truncated page', () => truncateValue(storage, PAGE_KEY)],
    ['a truncated summary', () => truncateValue(storage, 'eightwits.dailyPoints')],
    [
      'a changed reset time',
      () => editValue(storage, HEAD_KEY, (text) => text.replace('"resetAt":0', '"resetAt":1')),
    ],
    ['a page that it had set aside', () => setAside(storage, PAGE_KEY)],
    [
      'the page of a killed import',
      () => storage.values.set('eightwits.sessions.0.1', storedVersion1[PAGE_KEY].replaceAll('["', '["x')),
    ],
  ])('opens whole with %s', async (_, prepareStorage) => {
    prepareStorage();
    expect(await loadPlayer(storage)).toEqual(expected);
  });

  test('opens whole with a head that it had set aside', async () => {
    setAside(storage, HEAD_KEY);
    writeEmptyHead(storage, 0, [0]);
    expect(await loadPlayer(storage)).toEqual(expected);
  });

  test('revives nothing from before a reset', async () => {
    setAside(storage, HEAD_KEY);
    writeEmptyHead(storage, Date.parse('2026-01-01'), []);
    const player = await loadPlayer(storage);
    expect([player.sessions, selectTotalPoints(player)]).toEqual([[], 0]);
  });

  describe.each([
    ['intact', () => {}],
    ['with a lost page', () => storage.values.delete(PAGE_KEY)],
    ['with a truncated head', () => truncateValue(storage, HEAD_KEY)],
  ])('%s', (_, prepareStorage) => {
    test.each(['kill', 'failure'])('survives a %s at any storage call of the migration', async (schedule) => {
      prepareStorage();
      const uninterrupted = await reloadPlayer(storage);
      const reference = new StandInStorage(storage.values);
      await openTestStore({ storage: reference });
      for (const [index, { method }] of reference.calls.entries()) {
        // A kill during a read leaves the same data as one at the next write.
        if (schedule === 'kill' && method !== 'setItem') continue;
        seedMathRandom();
        const interrupted = new StandInStorage(storage.values);
        interrupted.getFault = () => FAULT_SCHEDULES[schedule](interrupted.calls.length - 1 - index);
        await openTestStore({ storage: interrupted });
        const player = await reloadPlayer(interrupted);
        // Several times faster than toEqual. A loss is reported by only one of the launches.
        deepEqual({ ...player, damage: null }, { ...uninterrupted, damage: null });
      }
    });
  });
});

describe('the points of sessions that version 1 lost', () => {
  let store;
  beforeEach(async () => {
    storage.values.delete(PAGE_KEY);
    store = await openTestStore({ storage });
  });

  test('stay, with their levels and achievements', () => {
    const { dailyPoints, achievements } = expected.records;
    expect(store.getState()).toMatchObject({
      records: {
        dailyPoints,
        achievements,
        levels: JSON.parse(storedVersion1['eightwits.progress']).data.levels,
      },
      storageStatus: { damage: { lostSessionCount: 100 } },
    });
  });

  test('are added to those of later play, also in a rebuild', async () => {
    const { points } = await play(store);
    storage.values.delete('eightwits.dailyPoints');
    expect(selectTotalPoints(await loadPlayer(storage))).toBe(TOTAL_POINTS + points);
  });

  test('are restored by an export, however often it is imported', async () => {
    const [text, target] = [await exportText(store), await openTestStore()];
    await importText(target, text);
    await importText(target, text);
    const { levels, dailyPoints, achievements } = store.getState().records;
    expect(target.getState().records).toEqual(expect.objectContaining({ levels, dailyPoints, achievements }));
  });

  test('are not doubled when an import restores the sessions', async () => {
    expect(await importText(store, exportedText)).toBe(16);
    expect(selectTotalPoints(store.getState())).toBe(TOTAL_POINTS);
  });
});
