import { countPlays } from '@/rules/levels';
import { applySessions, NO_RECORDS } from '@/rules/records';

import { openTestStore } from '../../../test/open-test-store';
import { StandInStorage } from '../../../test/stand-in-storage';
import {
  keptBy,
  keptIn,
  pastSessions,
  play,
  PURCHASE_TIME,
  settle,
  storageOf,
} from '../../../test/stored-player';
import { premiumConfirmed, premiumRefunded } from '../entitlement';
import { loadAllSessions, mergeSessions } from '../history';
import { resetProgress } from '../progress-actions';
import { syncWithStorage } from '../saver';
import { changeSettings } from '../settings';

const KEYS = ['sessions', 'progress', 'dailyPoints', 'achievements', 'entitlement', 'settings'].map(
  (name) => `eightwits.${name}`,
);
const old = pastSessions(150);

describe('a failed read', () => {
  test.each(KEYS)(
    'case 11: the old progress and the new session are both there after %s failed once',
    async (key) => {
      const storage = await storageOf(old);
      storage.mishapFor = (call) => call.key === key && 'refuse';
      const store = await openTestStore({ storage });
      expect(store.getState().saving.fault).toEqual({ kind: 'unread' });

      storage.mishapFor = () => false;
      const session = await play(store);

      const kept = await keptIn(storage);
      expect(kept.records).toEqual(applySessions(NO_RECORDS, [...old, session]));
      expect(kept).toMatchObject({ settings: { language: 'de' }, entitlement: { premium: true } });
      expect(keptBy(store)).toEqual(kept);
      expect(store.getState().saving.fault).toBeNull();
    },
  );

  test('runs on defaults, writes nothing, and joins the two once reading works', async () => {
    const storage = await storageOf(old);
    const before = new Map(storage.values);
    storage.mishapFor = ({ method }) => method === 'getItem' && 'refuse';
    const store = await openTestStore({ storage });
    const session = await play(store);
    store.dispatch(changeSettings({ sound: false }));
    store.dispatch(premiumConfirmed('2026-01-01T00:00:00.000Z'));
    await expect(store.dispatch(resetProgress())).rejects.toMatchObject({ kind: 'unread' });
    expect(store.getState().records).toEqual(applySessions(NO_RECORDS, [session]));
    expect(storage.values).toEqual(before);

    storage.mishapFor = () => false;
    await store.dispatch(syncWithStorage());
    expect(await keptIn(storage)).toMatchObject({
      records: applySessions(NO_RECORDS, [...old, session]),
      settings: { language: 'de', sound: false },
      entitlement: { purchasedAt: PURCHASE_TIME, lastVerifiedAt: '2026-01-01T00:00:00.000Z' },
    });
  });
});

test.each(['refuse', 'cacheOnly'] as const)(
  'a failed write (%s) keeps the state and is tried again',
  async (mishap) => {
    const storage = new StandInStorage();
    const store = await openTestStore({ storage });
    storage.mishapFor = ({ method }) => (method === 'setItem' || method === 'removeItem') && mishap;
    const session = await play(store);
    store.dispatch(premiumConfirmed(PURCHASE_TIME));
    await store.dispatch(syncWithStorage());
    expect(store.getState().saving.fault).toEqual({ kind: 'unwritten' });
    const shown = keptBy(store);
    expect(shown).toMatchObject({
      records: applySessions(NO_RECORDS, [session]),
      entitlement: { premium: true },
    });

    storage.mishapFor = () => false;
    await store.dispatch(syncWithStorage());
    storage.cache.clear();
    expect(await keptIn(storage)).toEqual(shown);
  },
);

describe.each([...KEYS, 'eightwits.sessions.0.0'])('%s', (key) => {
  test.each(['{"version":1,"da', '{"version":1,"data":{"premium":7}}', 'null'])(
    'damaged to %s is set aside and costs no other record',
    async (damaged) => {
      const storage = await storageOf(old);
      const before = await keptIn(storage);
      storage.values.set(key, damaged);
      const store = await openTestStore({ storage });
      await store.dispatch(loadAllSessions());

      expect(store.getState().saving).toMatchObject({ foundDamage: true, fault: null });
      expect(storage.values.get(`${key.replace('.', '.damaged.')}.1`)).toBe(damaged);
      const after = await keptIn(storage);
      expect(after.records).toEqual(before.records);
      expect(after.entitlement.premium).toBe(!key.endsWith('entitlement'));
      expect(after.settings.language).toBe(key.endsWith('settings') ? 'system' : 'de');
    },
  );

  test('from a newer version is left alone', async () => {
    const storage = await storageOf(old);
    const newer = '{"version":2,"data":"of another shape"}';
    storage.values.set(key, newer);
    const store = await openTestStore({ storage });
    await play(store);
    store.dispatch(changeSettings({ sound: false }));
    store.dispatch(premiumConfirmed('2026-01-01T00:00:00.000Z'));
    const refusal = await store.dispatch(mergeSessions(pastSessions(5, 2))).catch((fault) => fault);

    expect(storage.values.get(key)).toBe(newer);
    expect(store.getState().saving.fault ?? refusal).toMatchObject({ kind: 'newer' });
  });
});

test('a damaged head keeps the sealed pages, and an earlier export brings back the rest', async () => {
  const storage = await storageOf(old);
  storage.values.set('eightwits.sessions', '');
  const store = await openTestStore({ storage });
  expect(await store.dispatch(loadAllSessions())).toEqual(old.slice(0, 100));
  expect(await store.dispatch(mergeSessions(old))).toBe(50);
  expect(store.getState().records).toEqual(applySessions(NO_RECORDS, old));
});

test('a damaged record stays in place until there is room for its copy, and no copy replaces another', async () => {
  const storage = await storageOf(old);
  storage.values.set('eightwits.damaged.settings.1', 'first').set('eightwits.settings', 'second');
  storage.capacity = storage.bytes;
  const store = await openTestStore({ storage });
  expect(storage.values.get('eightwits.settings')).toBe('second');

  storage.capacity = Infinity;
  await store.dispatch(syncWithStorage());
  expect([1, 2].map((copy) => storage.values.get(`eightwits.damaged.settings.${copy}`))).toEqual([
    'first',
    'second',
  ]);
});

test('a reset clears play and its pages, and keeps the purchase and the settings', async () => {
  const storage = await storageOf(old);
  await (await openTestStore({ storage })).dispatch(resetProgress());
  expect([...storage.values.keys()].sort()).toEqual([...KEYS].sort());
  const kept = await keptIn(storage);
  expect(kept.records).toEqual(NO_RECORDS);
  expect(kept).toMatchObject({
    settings: { language: 'de', lastCategoryId: null, lastLevel: null },
    entitlement: { premium: true },
  });
});

describe('a second tab', () => {
  async function twoTabs(storage: StandInStorage) {
    return [await openTestStore({ storage }), await openTestStore({ storage })];
  }

  test("erases none of the first one's play, settings or premium", async () => {
    const storage = new StandInStorage();
    const [first, second] = await twoTabs(storage);
    first.dispatch(changeSettings({ language: 'fr' }));
    first.dispatch(premiumConfirmed(PURCHASE_TIME));
    const sessions = [await play(first), await play(second, { categoryId: 'memory' })];
    second.dispatch(changeSettings({ sound: false }));
    await settle(second);

    expect(await keptIn(storage)).toMatchObject({
      records: applySessions(NO_RECORDS, sessions),
      settings: { language: 'fr', sound: false, lastCategoryId: 'memory' },
      entitlement: { premium: true },
    });
  });

  test('undoes neither a reset nor a refund', async () => {
    const storage = await storageOf(old);
    const [first, second] = await twoTabs(storage);
    first.dispatch(premiumRefunded('2026-01-01T00:00:00.000Z'));
    await first.dispatch(resetProgress());
    const session = await play(second);

    const kept = await keptIn(storage);
    expect(kept.records).toEqual(applySessions(NO_RECORDS, [session]));
    expect(kept.entitlement.premium).toBe(false);
  });

  test('can finish a session while the first is importing', async () => {
    const storage = await storageOf(old);
    const [first, second] = await twoTabs(storage);
    const onHeadway = jest.fn().mockImplementationOnce(() => play(second));
    await first.dispatch(mergeSessions(pastSessions(10, 2), onHeadway));
    expect(countPlays((await keptIn(storage)).records.levels)).toBe(161);
  });
});
