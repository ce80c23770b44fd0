import type { KeyValueStore } from '@/services/services';

import type { ProgressCallback } from './progress-callback';
import { StorageError, type StorageErrorKind } from './storage-error';

const KEY_PREFIX = 'eightwits.';

function rethrowAs(kind: StorageErrorKind, message: string): (cause: unknown) => Promise<never> {
  return (cause) => Promise.reject(new StorageError(kind, message, cause));
}

/**
 * The app's keys in a key-value store. Writes are queued, and stored strictly in order. A failed write therefore
 * leaves the store as a kill would, and the next flush continues from it.
 */
export class TextStorage {
  queue: { name: string; text: string | null }[] = [];

  constructor(private readonly store: KeyValueStore) {}

  /** Sees the queued writes. */
  async readText(name: string): Promise<string | null> {
    const queued = this.queue.findLast((write) => write.name === name);
    if (queued) return queued.text;
    return this.store.getItem(KEY_PREFIX + name).catch(rethrowAs('unread', `Failed to read "${name}"`));
  }

  async listStoredNames(prefixes: readonly string[]): Promise<string[]> {
    const keys = await this.store.getAllKeys().catch(rethrowAs('unread', 'Failed to list the keys'));
    return keys
      .filter((key) => prefixes.some((prefix) => key.startsWith(KEY_PREFIX + prefix)))
      .map((key) => key.slice(KEY_PREFIX.length));
  }

  /** A null `text` removes the key. */
  enqueueWrite(name: string, text: string | null): void {
    this.queue.push({ name, text });
  }

  async flush(onProgress?: ProgressCallback): Promise<void> {
    const writes = [...this.queue];
    for (const [index, { name, text }] of writes.entries()) {
      await onProgress?.(index / writes.length);
      const key = KEY_PREFIX + name;
      const write = text === null ? this.store.removeItem(key) : this.store.setItem(key, text);
      await write.catch(rethrowAs('unwritten', `Failed to write "${name}" (length ${text?.length ?? 0})`));
      this.queue.shift();
    }
  }
}
