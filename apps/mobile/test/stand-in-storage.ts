import type { KeyValueStore } from '@/services/services';

const ANDROID_TOTAL_BYTES = 128 * 1024 * 1024;
const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;

interface StorageCall {
  method: keyof KeyValueStore;
  key?: string;
  value?: string;
}

/**
 * Each fault rejects. `refuse` has no effect, and `misreport` takes effect anyway.
 * With `cacheOnly`, as on a full iPhone, a write misses the disk but reads return it while the app runs.
 */
type Fault = 'refuse' | 'misreport' | 'cacheOnly';

/** AsyncStorage with the app's limits on Android: 128 MB in total, and a value over 2 MB can't be read back. */
export class StandInStorage implements KeyValueStore {
  readonly values: Map<string, string>;
  readonly cache = new Map<string, string>();
  calls: StorageCall[] = [];
  capacity = ANDROID_TOTAL_BYTES;
  getFault: (call: StorageCall) => Fault | false = () => false;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  /** Counts one byte per character. */
  get byteCount() {
    let byteCount = 0;
    this.values.forEach((value) => (byteCount += value.length));
    return byteCount;
  }

  getItem(key: string) {
    return this.runCall({ method: 'getItem', key }, () => {
      const value = this.cache.get(key) ?? this.values.get(key) ?? null;
      if (value && value.length > ANDROID_VALUE_BYTES) throw new Error('Row too big');
      return value;
    });
  }

  setItem(key: string, value: string) {
    return this.runCall({ method: 'setItem', key, value }, () => {
      const growth = value.length - (this.values.get(key)?.length ?? 0);
      if (this.byteCount + growth > this.capacity) throw new Error('Disk is full');
      this.values.set(key, value);
      this.cache.delete(key);
    });
  }

  removeItem(key: string) {
    return this.runCall({ method: 'removeItem', key }, () => {
      this.values.delete(key);
      this.cache.delete(key);
    });
  }

  getAllKeys() {
    return this.runCall({ method: 'getAllKeys' }, () => [...this.values.keys()]);
  }

  private async runCall<Result>(call: StorageCall, operation: () => Result) {
    this.calls.push(call);
    const fault = this.getFault(call);
    if (!fault) return operation();
    if (fault === 'misreport') operation();
    if (fault === 'cacheOnly' && call.key && call.value) this.cache.set(call.key, call.value);
    if (fault === 'cacheOnly' && call.key && call.method === 'removeItem') this.cache.delete(call.key);
    throw new Error(`${call.method} failed`);
  }
}
