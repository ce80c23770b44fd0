import * as fc from 'fast-check';

import { applySessions, NO_RECORDS } from '@/rules/records';
import type { Session } from '@/rules/session';

import { openTestStore } from '../../../test/open-test-store';
import { StandInStorage } from '../../../test/stand-in-storage';
import { keptBy, pastSessions, play, PURCHASE_TIME, storageOf } from '../../../test/stored-player';
import { loadAllSessions, mergeSessions } from '../history';
import { resetProgress } from '../progress-actions';
import { syncWithStorage } from '../saver';
import type { AppStore } from '../store';

type Step = 'play' | 'reset' | 'import';

/** What befalls the storage call that comes `since` calls after the chosen one. */
const MISHAPS = {
  kill: (since: number) => since >= 0 && 'refuse',
  failure: (since: number) => since === 0 && 'refuse',
  outage: (since: number) => since >= 0 && since < 12 && 'cacheOnly',
  misreport: (since: number) => since === 0 && 'misreport',
} as const;

const idsOf = (sessions: Session[]) =>
  sessions
    .map(({ id }) => id)
    .sort()
    .join();

/** Takes a step, and tells the history that it should leave and whether the app said that it had worked. */
async function take(step: Step, store: AppStore, history: Session[], file: Session[]) {
  if (step === 'play') return { next: [...history, await play(store)], worked: true };
  const work = step === 'reset' ? store.dispatch(resetProgress()) : store.dispatch(mergeSessions(file));
  const [{ status }] = await Promise.allSettled([work]);
  return {
    next: step === 'reset' ? [] : [...new Set([...history, ...file])],
    worked: status === 'fulfilled',
  };
}

interface Story {
  start: StandInStorage;
  saved: Session[];
  file: Session[];
  steps: Step[];
}

/** Lives through a story with a mishap at one storage call, relaunches, and checks. False if there was no such call. */
async function survives({ start, saved, file, steps }: Story, mishap: keyof typeof MISHAPS, at: number) {
  const storage = new StandInStorage(start.values);
  storage.mishapFor = () => MISHAPS[mishap](storage.calls.length - at);
  const isDead = () => mishap === 'kill' && storage.calls.length >= at;

  const store = await openTestStore({ storage });
  let allowed = [saved];
  for (const step of steps) {
    if (isDead()) break;
    jest.setSystemTime(Date.now() + 3_600_000);
    const [history] = allowed;
    const { next, worked } = await take(step, store, history, file);
    const isCertain = step !== 'play' || !isDead();
    allowed = isCertain ? [worked ? next : history] : [history, next];
  }
  if (storage.calls.length < at) return false;

  const died = isDead();
  storage.mishapFor = () => false;
  if (!died) await store.dispatch(syncWithStorage());

  storage.cache.clear();
  const relaunched = await openTestStore({ storage });
  const found = await relaunched.dispatch(loadAllSessions());
  const { records, settings, entitlement, saving } = relaunched.getState();
  const expected = allowed.find((history) => idsOf(history) === idsOf(found)) ?? allowed[0];
  const inOrder = [...expected].sort((a, b) => Date.parse(a.endedAt) - Date.parse(b.endedAt));
  expect({ mishap, at, ids: idsOf(found) }).toEqual({ mishap, at, ids: idsOf(expected) });
  expect(records).toEqual(applySessions(NO_RECORDS, inOrder));
  expect(settings).toMatchObject({ language: 'de', lastCategoryId: inOrder.at(-1)?.categoryId ?? null });
  expect(entitlement).toMatchObject({ premium: true, purchasedAt: PURCHASE_TIME });
  expect(saving).toMatchObject({ fault: null, foundDamage: false });
  if (!died) expect(keptBy(store)).toEqual(keptBy(relaunched));
  return true;
}

afterEach(() => jest.useRealTimers());

test('failing or killing each storage call in turn leaves the old state or the new, and loses nothing', async () => {
  jest.useFakeTimers({ now: Date.parse('2026-06-10T08:00:00Z'), doNotFake: ['setImmediate'] });
  let schedules = 0;
  // A page is sealed at 120 sessions and again at 220.
  const savedCount = fc.constantFrom(0, 3, 118, 119, 130);
  const fileCount = fc.constantFrom(2, 125);
  const stepList = fc.array(fc.constantFrom<Step>('play', 'reset', 'import'), { minLength: 2, maxLength: 3 });
  const property = fc.asyncProperty(savedCount, fileCount, stepList, async (savedSize, fileSize, steps) => {
    const saved = pastSessions(savedSize);
    const file = [...saved.slice(0, 2), ...pastSessions(fileSize, 2)];
    const story = { start: await storageOf(saved), saved, file, steps };
    for (const mishap of Object.keys(MISHAPS) as (keyof typeof MISHAPS)[]) {
      for (let at = 1; await survives(story, mishap, at); at += 1) schedules += 1;
    }
  });
  const examples: [number, number, Step[]][] = [
    [119, 2, ['play', 'reset', 'play']],
    [3, 225, ['import', 'play']],
  ];
  await fc.assert(property, { seed: 8, numRuns: 8, examples, endOnFailure: true });
  expect(schedules).toBeGreaterThanOrEqual(1000);
}, 180_000);
