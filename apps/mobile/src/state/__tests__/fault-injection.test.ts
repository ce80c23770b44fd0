import * as fc from 'fast-check';
import { deepEqual } from 'node:assert';

import { applySessions, NO_RECORDS } from '@/rules/records';
import type { Session } from '@/rules/session';

import { openTestStore } from '../../../test/open-test-store';
import { StandInStorage } from '../../../test/stand-in-storage';
import {
  FAULT_SCHEDULES,
  listKeys,
  listPageKeys,
  memoizeRelaunch,
  seedMathRandom,
} from '../../../test/storage-faults';
import {
  getPersistentState,
  loadSessions,
  pastSessions,
  play,
  PURCHASE_TIME,
  storageOf,
} from '../../../test/stored-player';
import { mergeSessions } from '../history';
import { resetProgress } from '../progress-actions';
import { flushStorage, type AppStore } from '../store';

type Step = 'play' | 'reset' | 'import';

const joinIds = (sessions: Session[]) => sessions.map(({ id }) => id).join();

/** The fake `Date` is slow, so it is installed only while the session finishes. */
function playAtMinute(store: AppStore, minute: number) {
  jest.useFakeTimers({ now: Date.UTC(2026, 5, 10, 8, minute), doNotFake: ['setImmediate'] });
  const session = play(store);
  jest.useRealTimers();
  return session;
}

/** Returns the history that `step` should leave, and whether the app reported success. */
async function runStep(step: Step, store: AppStore, history: Session[], imported: Session[]) {
  if (step === 'play')
    return { next: [...history, await playAtMinute(store, history.length)], succeeded: true };
  const task = step === 'reset' ? store.dispatch(resetProgress()) : store.dispatch(mergeSessions(imported));
  const [{ status }] = await Promise.allSettled([task]);
  const merged = [...new Set([...history, ...imported])].sort(
    (a, b) => Date.parse(a.endedAt) - Date.parse(b.endedAt),
  );
  return { next: step === 'reset' ? [] : merged, succeeded: status === 'fulfilled' };
}

async function readOutcome(store: AppStore) {
  const ids = joinIds(await loadSessions(store));
  return { ids, state: getPersistentState(store), status: store.getState().storageStatus };
}

const relaunch = memoizeRelaunch(async (storage) => {
  const outcome = await readOutcome(await openTestStore({ storage }));
  return { ...outcome, pageCount: listPageKeys(storage).length };
});

const verifiedStates = new WeakSet();

/** Asserts that the history is one of `allowed`, and that the rest of the state matches it. */
function expectConsistent({ ids, state, status }, allowed: Session[][]) {
  const expected = allowed.find((history) => joinIds(history) === ids) ?? allowed[0];
  expect(ids).toBe(joinIds(expected));
  if (verifiedStates.has(state)) return expected;
  // Several times faster than toEqual.
  deepEqual(state.records, applySessions(NO_RECORDS, expected));
  expect(state.records.lastPlayed?.categoryId).toBe(expected.at(-1)?.categoryId);
  expect(state.settings.language).toBe('de');
  expect(state.entitlement).toMatchObject({ premium: true, purchasedAt: PURCHASE_TIME });
  expect(status).toMatchObject({ error: null, damage: null });
  verifiedStates.add(state);
  return expected;
}

/** Runs a scenario with a fault at one storage call, then relaunches. False if there were fewer calls. */
async function runWithFault({ values, saved, imported, steps }, schedule: string, callNumber: number) {
  seedMathRandom();
  const storage = new StandInStorage(values);
  storage.getFault = () => FAULT_SCHEDULES[schedule](storage.calls.length - callNumber);
  const isKilled = () => schedule === 'kill' && storage.calls.length >= callNumber;

  const store = await openTestStore({ storage });
  let allowed = [saved];
  for (const step of steps) {
    if (isKilled()) break;
    const [history] = allowed;
    const { next, succeeded } = await runStep(step, store, history, imported);
    allowed = isKilled() && (step === 'play' || !succeeded) ? [history, next] : [succeeded ? next : history];
  }
  if (storage.calls.length < callNumber) return false;

  const wasKilled = isKilled();
  storage.getFault = () => wasKilled && 'refuse';
  await store.dispatch(flushStorage());

  const relaunched = await relaunch(storage);
  const history = expectConsistent(relaunched, allowed);
  expect(relaunched.pageCount).toBe(Math.floor(history.length / 100));
  if (!wasKilled) deepEqual(getPersistentState(store), relaunched.state);
  return true;
}

afterEach(() => jest.restoreAllMocks());

test('a failure or a kill at any storage call leaves the old state or the new', async () => {
  let runCount = 0;
  const property = fc.asyncProperty(
    // A page is full at 100 sessions.
    fc.constantFrom(0, 3, 98, 99, 110),
    fc.constantFrom(2, 105),
    fc.array(fc.constantFrom<Step>('play', 'reset', 'import'), { minLength: 2, maxLength: 3 }),
    async (savedCount, importedCount, steps) => {
      const saved = pastSessions(savedCount);
      const imported = [...saved.slice(0, 2), ...pastSessions(importedCount, 2)];
      // With the seed of the runs, a run would repeat the stored revision.
      seedMathRandom(2);
      const scenario = { values: (await storageOf(saved)).values, saved, imported, steps };
      for (const schedule of Object.keys(FAULT_SCHEDULES)) {
        for (let callNumber = 1; await runWithFault(scenario, schedule, callNumber); callNumber += 1)
          runCount += 1;
      }
    },
  );
  const examples: [number, number, Step[]][] = [
    [99, 2, ['play', 'reset', 'play']],
    [3, 205, ['import', 'play']],
    [0, 2, ['import', 'play', 'play']],
    [0, 2, ['play', 'reset', 'import', 'reset']],
    [3, 2, ['reset', 'import']],
  ];
  await fc.assert(property, { seed: 8, numRuns: 8, examples, endOnFailure: true });
  expect(runCount).toBeGreaterThanOrEqual(1000);
}, 180_000);

const CORRUPTIONS = {
  truncate: (value, index) => value.slice(0, index),
  delete: () => null,
  replace: (value, index, character) => value.slice(0, index) + character + value.slice(index + 1),
};

const corruptionArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys(CORRUPTIONS)),
  keyIndex: fc.noBias(fc.nat()),
  // Half of the positions are in the envelope's header.
  position: fc.noBias(fc.oneof(fc.nat(42), fc.nat())),
  character: fc.constantFrom(...'0123456789",]}x'),
});

function corruptOneKey(storage: StandInStorage, { kind, keyIndex, position, character }) {
  const keys = listKeys(storage, /sessions|progress|dailyPoints|achievements/);
  if (keys.length === 0) return;
  const key = keys[keyIndex % keys.length];
  const value = storage.values.get(key)!;
  const corrupted = CORRUPTIONS[kind](value, position % value.length, character);
  if (corrupted === null) storage.values.delete(key);
  else storage.values.set(key, corrupted);
}

test('corrupting any one history or summary key at any time loses and doubles nothing', async () => {
  const files = [pastSessions(4, 2), pastSessions(98, 3), pastSessions(103, 4)];
  const stepArbitrary = fc.record({
    step: fc.constantFrom<Step>('play', 'play', 'play', 'import', 'import', 'import', 'reset'),
    fileIndex: fc.nat(files.length - 1),
    relaunches: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 2, maxLength: 6 }),
    fc.nat(),
    corruptionArbitrary,
    async (steps, corruptionIndex, corruption) => {
      const storage = await storageOf([]);
      let store = await openTestStore({ storage });
      let history: Session[] = [];
      for (const [index, { step, fileIndex, relaunches }] of steps.entries()) {
        history = (await runStep(step, store, history, files[fileIndex])).next;
        if (index === corruptionIndex % steps.length) corruptOneKey(storage, corruption);
        if (relaunches) store = await openTestStore({ storage });
      }
      expectConsistent(await relaunch(storage), [history]);
      expectConsistent(await readOutcome(store), [history]);
    },
  );
  await fc.assert(property, { seed: 12, numRuns: 100 });
}, 180_000);
