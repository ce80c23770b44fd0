import type { KeyValueStore } from '@/services/services';

const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;

export interface StorageCall {
  method: keyof KeyValueStore;
  key?: string;
  value?: string;
}

/**
 * Each one rejects. `refuse` does nothing, and `misreport` does the work all the same.
 * With `cacheOnly`, as on a full iPhone, a write misses the disk but reads see it while the app runs.
 */
export type Mishap = 'refuse' | 'misreport' | 'cacheOnly';

/** AsyncStorage with Android's limits: 6 MB in all, and a value over 2 MB writes but can't be read. */
export class StandInStorage implements KeyValueStore {
  readonly values: Map<string, string>;
  readonly cache = new Map<string, string>();
  calls: StorageCall[] = [];
  capacity = ANDROID_TOTAL_BYTES;
  mishapFor: (call: StorageCall) => Mishap | false = () => false;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  get bytes() {
    return bytesOf(this.values);
  }

  getItem(key: string) {
    return this.call({ method: 'getItem', key }, () => {
      const value = this.cache.get(key) ?? this.values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_VALUE_BYTES) throw new Error('Row too big');
      return value;
    });
  }

  setItem(key: string, value: string) {
    return this.call({ method: 'setItem', key, value }, () => {
      if (bytesOf(new Map(this.values).set(key, value)) > this.capacity) throw new Error('Disk is full');
      this.values.set(key, value);
      this.cache.delete(key);
    });
  }

  removeItem(key: string) {
    return this.call({ method: 'removeItem', key }, () => {
      this.values.delete(key);
      this.cache.delete(key);
    });
  }

  getAllKeys() {
    return this.call({ method: 'getAllKeys' }, () => [...this.values.keys()]);
  }

  private async call<Result>(call: StorageCall, work: () => Result) {
    this.calls.push(call);
    const mishap = this.mishapFor(call);
    if (!mishap) return work();
    if (mishap === 'misreport') work();
    if (mishap === 'cacheOnly' && call.key && call.value) this.cache.set(call.key, call.value);
    if (mishap === 'cacheOnly' && call.key && call.method === 'removeItem') this.cache.delete(call.key);
    throw new Error(`${call.method} failed`);
  }
}

function bytesOf(values: Map<string, string>) {
  let bytes = 0;
  values.forEach((value, key) => (bytes += key.length + Buffer.byteLength(value)));
  return bytes;
}
