import { applySessions, NO_RECORDS } from '@/rules/records';

import { openTestStore } from '../../../test/open-test-store';
import { fileOf, keptBy, keptIn, pastSessions, play, storageOf } from '../../../test/stored-player';
import { mergeSessions } from '../history';
import { resetProgress } from '../progress-actions';
import { progressFileText, readProgressFile } from '../progress-file';
import type { AppStore } from '../store';
import { inspectProgressFile, packProgress } from '../transfer-actions';

const sessions = pastSessions(250);
const few = sessions.slice(0, 8);
const clean = progressFileText(few, new Date(0));

async function importText(store: AppStore, text: string) {
  const found = await store.dispatch(inspectProgressFile(fileOf(text)));
  expect(await store.dispatch(mergeSessions(found.sessions))).toBe(found.newCount);
  return found.newCount;
}

const edited = (changes: object) => JSON.stringify({ ...JSON.parse(clean), ...changes });

test('case 10: export, reset and import give the same progress', async () => {
  const storage = await storageOf(sessions);
  const store = await openTestStore({ storage });
  await play(store, { relaxed: true, correct: 0, avgReactionMs: null, measure: -35 });
  // The clock was put back during this one.
  await play(store, { startedAt: new Date(Date.now() + 60_000).toISOString() });
  const before = keptBy(store);
  const { text, missing } = await store.dispatch(packProgress());
  await store.dispatch(resetProgress());

  expect(missing).toBe(0);
  expect(await importText(store, text)).toBe(252);
  expect(keptBy(store)).toEqual(before);
  expect(await keptIn(storage)).toEqual(before);
});

test('case 10: a file never grants premium', async () => {
  const store = await openTestStore();
  expect(await importText(store, edited({ premium: true, entitlement: { premium: true } }))).toBe(8);
  expect(store.getState().entitlement.premium).toBe(false);
});

test('an import merges by id, and twice is the same as once', async () => {
  const storage = await storageOf(sessions.slice(100));
  const store = await openTestStore({ storage });
  const text = progressFileText(sessions.slice(0, 130), new Date());
  expect(await importText(store, text)).toBe(100);
  expect(store.getState().records).toEqual(applySessions(NO_RECORDS, sessions));

  const once = new Map(storage.values);
  expect(await importText(store, text)).toBe(0);
  expect(storage.values).toEqual(once);
});

test('an import that fills the disk leaves everything as it was', async () => {
  const storage = await storageOf(few);
  const store = await openTestStore({ storage });
  const [stored, shown] = [new Map(storage.values), keptBy(store)];
  storage.capacity = storage.bytes + 9000;
  await expect(store.dispatch(mergeSessions(sessions))).rejects.toMatchObject({ kind: 'unwritten' });
  expect(storage.values).toEqual(stored);
  expect(keptBy(store)).toEqual(shown);
});

test('an export fails on a page that it cannot read, and counts the sessions of a damaged one', async () => {
  const storage = await storageOf(sessions);
  const store = await openTestStore({ storage });
  storage.mishapFor = ({ key }) => key === 'eightwits.sessions.0.1' && 'refuse';
  await expect(store.dispatch(packProgress())).rejects.toMatchObject({ kind: 'unread' });

  storage.mishapFor = () => false;
  storage.values.set('eightwits.sessions.0.1', '[');
  expect(await store.dispatch(packProgress())).toMatchObject({ missing: 100 });
});

test('an import after damage takes back no level or achievement', async () => {
  const storage = await storageOf(sessions.slice(0, -1));
  storage.values.set('eightwits.sessions.0.0', '[');
  const store = await openTestStore({ storage });
  const { achievements, levels } = store.getState().records;
  await store.dispatch(mergeSessions(sessions.slice(-1)));
  expect(achievements.allLevels).toBeDefined();
  expect(store.getState().records).toMatchObject({
    achievements,
    levels: { 'speed:10': levels['speed:10'] },
  });
});

describe('a file', () => {
  const keysBackwards = [...Object.keys(JSON.parse(clean)), ...Object.keys(few[0])].reverse();

  test.each([
    ['a byte-order mark', `\uFEFF${clean}`],
    ['indents and CRLF', `${JSON.stringify(JSON.parse(clean), null, '\t')}\n`.replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(JSON.parse(clean), keysBackwards)],
    ['reordered and repeated sessions', edited({ sessions: [...few, few[2]].reverse() })],
    ['times with an offset', clean.replaceAll('Z"', '+00:00"')],
  ])('reads the same with %s', async (_, text) => {
    expect(await readProgressFile(fileOf(text))).toEqual(few);
  });

  test.each([
    ['incomplete', fileOf(clean.slice(0, -40))],
    ['incomplete', fileOf('')],
    ['incomplete', fileOf(edited({ sessions: undefined }))],
    ['foreign', fileOf('{"version":1,"sessions":[]}')],
    ['foreign', fileOf('null')],
    ['foreign', fileOf('date;points\n2026-01-01;80')],
    ['newer', fileOf(edited({ version: 2, sessions: 'packed' }))],
    ['tooLarge', { ...fileOf(clean), bytes: 50_000_001 }],
    ['unreadable', { bytes: 10, text: () => Promise.reject(new Error('Gone')) }],
  ])('is refused as %s', async (reason, file) => {
    await expect(readProgressFile(file)).rejects.toMatchObject({ reason });
  });

  test.each([
    ['id', ''],
    ['id', 'a","b'],
    ['id', 'x'.repeat(37)],
    ['id', few[0].id],
    ['categoryId', 'chess'],
    ['level', 11],
    ['level', '1'],
    ['correct', 11],
    ['correct', -1],
    ['total', 0],
    ['total', 5000],
    ['accuracy', 1],
    ['points', 99_999],
    ['avgReactionMs', -5],
    ['measure', 1e300],
    ['startedAt', '2030-01-01T00:00:00.000Z'],
    ['endedAt', '2026-02-30T10:00:00.000Z'],
    ['endedAt', '9999-12-31T23:00:00.000Z'],
    ['date', '2025-01-01'],
    ['relaxed', undefined],
  ])('is refused, naming the place, when a session has the %s %j', async (field, value) => {
    const text = edited({ sessions: [few[0], { ...few[1], [field]: value }] });
    await expect(readProgressFile(fileOf(text))).rejects.toMatchObject({
      reason: 'badSession',
      place: { position: 2, field },
    });
  });
});
