import { createHash } from 'node:crypto';

import { seededRandom } from '@/rules/random';

import { StandInStorage } from './stand-in-storage';

export const HEAD_KEY = 'eightwits.sessions';

export function listKeys(storage: StandInStorage, pattern = /./) {
  return [...storage.values.keys()].filter((key) => pattern.test(key));
}

/** The primary copy of each page, in the order written. */
export function listPageKeys(storage: StandInStorage) {
  return listKeys(storage, /^eightwits\.sessions\..*\d$/);
}

export function editValue(storage: StandInStorage, key: string, edit: (value: string) => string) {
  const value = storage.values.get(key)!;
  if (edit(value) === value) throw new Error(`The edit did not change key "${key}"`);
  storage.values.set(key, edit(value));
}

export function truncateValue(storage: StandInStorage, key: string) {
  editValue(storage, key, (value) => value.slice(0, -1));
}

export function truncateBothCopies(storage: StandInStorage, key: string) {
  truncateValue(storage, key);
  truncateValue(storage, `${key}:copy`);
}

export function fillDisk(storage: StandInStorage) {
  storage.capacity = storage.byteCount;
}

/** Fails the reads of both copies of the record at `key`, or of every record. */
export function failReads(storage: StandInStorage, key?: string) {
  storage.getFault = (call) =>
    call.method === 'getItem' && (!key || [key, `${key}:copy`].includes(call.key!)) && 'refuse';
}

export function failWrites(storage: StandInStorage, key: string) {
  storage.getFault = (call) => call.method === 'setItem' && call.key === key && 'refuse';
}

/** Like a file with invalid UTF-8 on iOS, the value at `key` is unreadable until it is overwritten. */
export function makeUnreadable(storage: StandInStorage, key: string) {
  const unreadableValue = '\uFFFD';
  storage.values.set(key, unreadableValue);
  storage.getFault = (call) =>
    call.method === 'getItem' && storage.values.get(call.key!) === unreadableValue && 'refuse';
}

/** Leaves the storage as the next launch would find it. */
export function clearFaults(storage: StandInStorage) {
  storage.getFault = () => false;
  storage.cache.clear();
}

/** The fault of the storage call that comes `offset` calls after the chosen one. */
export const FAULT_SCHEDULES = {
  kill: (offset: number) => offset >= 0 && 'refuse',
  failure: (offset: number) => offset === 0 && 'refuse',
  outage: (offset: number) => offset >= 0 && offset < 12 && 'cacheOnly',
  misreport: (offset: number) => offset === 0 && 'misreport',
} as const;

/** Makes session ids and revisions repeat from one run to the next. */
export function seedMathRandom(seed = 1) {
  const random = seededRandom(seed);
  jest.spyOn(Math, 'random').mockImplementation(() => random.int(1, 1e9 - 1) / 1e9);
}

/** Most faults leave the same stored values as another, and `relaunch` depends on nothing else. */
export function memoizeRelaunch<Result>(relaunch: (storage: StandInStorage) => Result) {
  const results = new Map<string, Result>();
  return ({ values }: StandInStorage) => {
    const key = createHash('sha1')
      .update([...values].flat().join('\n'))
      .digest('hex');
    if (!results.has(key)) results.set(key, relaunch(new StandInStorage(values)));
    return results.get(key)!;
  };
}
