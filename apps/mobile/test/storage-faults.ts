import type { StandInStorage } from './stand-in-storage';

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

export function failReads(storage: StandInStorage, key?: string) {
  storage.getFault = (call) => call.method === 'getItem' && (!key || call.key === key) && 'refuse';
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
