import * as fc from 'fast-check';

import { applySessions, NO_RECORDS } from '@/rules/records';
import { finishEndlessRun } from '@/state/endless';
import { resetProgress } from '@/state/progress-actions';

import { openTestStore } from '../../../test/open-test-store';
import { played } from '../../../test/played';
import { StandInStorage } from '../../../test/stand-in-storage';
import { failReads, fillDisk, listPageKeys } from '../../../test/storage-faults';
import {
  createPickedFile,
  exportText,
  getPersistentState,
  importText,
  loadPersistentState,
  loadSessions,
  pastSessions,
  play,
  storageOf,
} from '../../../test/stored-player';
import { exportProgress, planImport } from '../backup-actions';
import { serializeProgress } from '../progress-file';

const sessions = pastSessions(250);

const createFileText = (progress: object) =>
  serializeProgress({ sessions: [], carryover: null, endlessBests: {}, ...progress }, new Date(0));

const finishRun = (categoryId, score: number) =>
  finishEndlessRun({ categoryId, relaxed: false, score, attempts: [] });

afterEach(() => jest.useRealTimers());

describe('an export', () => {
  test('restores the same progress after a reset', async () => {
    const storage = await storageOf(sessions);
    const store = await openTestStore({ storage });
    await play(store, { relaxed: true, correct: 0, avgReactionMs: null, measure: -35 });
    store.dispatch(finishRun('logic', 12));
    // The day's circuit is not exported.
    const expected = { ...getPersistentState(store), circuit: null };
    const text = await exportText(store);
    await store.dispatch(resetProgress());

    expect(await importText(store, text)).toBe(251);
    expect(getPersistentState(store)).toEqual(expected);
    expect(await loadPersistentState(storage)).toEqual(expected);
  });

  test('and a rebuild give the records of live play, whatever the clock did', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    const dates = ['2026-06-10', '2026-06-12', '2026-06-11', '2026-06-13', '1969-12-31', '2300-01-01'];
    const stepArbitrary = fc.record({ date: fc.constantFrom(...dates), correct: fc.nat(10) });
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1 }), async (steps) => {
      const storage = new StandInStorage();
      const [store, target] = [await openTestStore({ storage }), await openTestStore()];
      for (const { date, correct } of steps) {
        const startedAt = new Date().toISOString();
        jest.setSystemTime(Date.parse(`${date}T12:00:00Z`));
        await play(store, { startedAt, correct });
      }
      await importText(target, await exportText(store));
      storage.values.delete('eightwits.progress');
      expect(target.getState().records).toEqual(store.getState().records);
      expect((await loadPersistentState(storage)).records).toEqual(store.getState().records);
    });
    const example = dates.slice(0, 3).map((date) => ({ date, correct: 8 }));
    await fc.assert(property, { seed: 3, numRuns: 40, examples: [[example]] });
  });

  test('includes a session that could not be saved', async () => {
    const storage = await storageOf(sessions);
    const store = await openTestStore({ storage });
    fillDisk(storage);
    const unsaved = await play(store);
    expect(JSON.parse(await exportText(store)).sessions).toEqual([...sessions, unsaved]);
  });

  test('gives no file without progress', async () => {
    expect(await (await openTestStore()).dispatch(exportProgress())).toBeNull();
  });

  test.each(['a page', 'the Endless bests'])('fails if it cannot read %s', async (name) => {
    const storage = await storageOf(sessions);
    failReads(storage, name === 'a page' ? listPageKeys(storage)[1] : 'eightwits.endlessBests');
    await expect(exportText(await openTestStore({ storage }))).rejects.toMatchObject({ kind: 'unread' });
  });
});

describe('an import', () => {
  test('never grants premium', async () => {
    const store = await openTestStore();
    await importText(store, createFileText({ sessions, premium: true, entitlement: { premium: true } }));
    expect(store.getState().entitlement.premium).toBe(false);
  });

  test('adds the sessions whose ids are new, in order of play', async () => {
    const store = await openTestStore({ storage: await storageOf(sessions.slice(100)) });
    expect(await importText(store, createFileText({ sessions: sessions.slice(0, 130) }))).toBe(100);
    expect(store.getState().records).toEqual(applySessions(NO_RECORDS, sessions));
  });

  test('of known sessions has no changes', async () => {
    const store = await openTestStore({ storage: await storageOf(sessions) });
    const plan = await store.dispatch(planImport(createPickedFile(await exportText(store))));
    expect(plan).toMatchObject({ newSessionCount: 0, hasChanges: false });
  });

  test('of known sessions writes nothing', async () => {
    const storage = await storageOf(sessions);
    expect(await importText(await openTestStore({ storage }), createFileText({ sessions }))).toBe(0);
    expect(storage.calls.filter(({ method }) => method !== 'getItem')).toEqual([]);
  });

  test('with no new session keeps the higher of each Endless best', async () => {
    const store = await openTestStore();
    store.dispatch(finishRun('logic', 12));
    store.dispatch(finishRun('speed', 30));
    const text = createFileText({ endlessBests: { 'logic:standard': 15, 'speed:standard': 4 } });
    expect(await store.dispatch(planImport(createPickedFile(text)))).toMatchObject({
      newBestCount: 1,
      hasChanges: true,
    });
    await importText(store, text);
    expect(store.getState().endlessBests).toEqual({ 'logic:standard': 15, 'speed:standard': 30 });
  });

  test.each([
    [
      'duration',
      { sessions: [played({ startedAt: '1900-01-01T00:00:00.000Z', endedAt: '8999-06-10T12:00:00.000Z' })] },
    ],
    ['order offset', { sessions: [played({ date: '2300-01-01', orderOffsetMs: 1e15 })] }],
  ])('with the highest valid %s loses no earlier or later session', async (_, progress) => {
    const storage = await storageOf(sessions.slice(0, 8));
    const store = await openTestStore({ storage });
    await importText(store, createFileText(progress));
    await play(store);
    expect(await loadSessions(await openTestStore({ storage }))).toHaveLength(10);
  });

  test.each([
    ['fills the disk', 9000],
    ['would leave no room to play', 60_000],
  ])('that %s changes nothing', async (_, freeBytes) => {
    const storage = await storageOf(sessions.slice(0, 8));
    const store = await openTestStore({ storage });
    const [values, state] = [new Map(storage.values), getPersistentState(store)];
    storage.capacity = storage.byteCount + freeBytes;
    await expect(importText(store, createFileText({ sessions }))).rejects.toMatchObject({
      kind: 'unwritten',
    });
    expect(storage.values).toEqual(values);
    expect(getPersistentState(store)).toEqual(state);
  });
});
