import type * as v from 'valibot';

import type { KeyValueStore } from '@/services/services';

import { decodeRecord, encodeRecord, getChecksum } from './envelope';
import type { ProgressCallback } from './progress-callback';
import { StorageError, type StorageErrorKind } from './storage-error';

const KEY_PREFIX = 'eightwits.';
export const COPY_SUFFIX = ':copy';
export const DAMAGED_PREFIX = 'damaged.';

export interface RecordType<Data> {
  name: string;
  schema: v.GenericSchema<unknown, Data>;
  isMirrored?: boolean;
  isRepairDeferred?: boolean;
}

function rethrowAs(kind: StorageErrorKind, message: string): (cause: unknown) => Promise<never> {
  return (cause) => Promise.reject(new StorageError(kind, message, cause));
}

/**
 * The app's records in a key-value store. Writes are queued, and stored strictly in order. A failed write
 * therefore leaves the store as a kill would, and the next flush continues from it.
 */
export class VersionedStorage {
  queue: { name: string; text: string | null; isDeferred: boolean }[] = [];

  constructor(private readonly store: KeyValueStore) {}

  /** Returns the first valid copy and queues the repair of the other, or else the texts that it found. */
  async readRecord<Data>(type: RecordType<Data>): Promise<{ data?: Data; damagedTexts: string[] }> {
    const names = type.isMirrored ? [type.name, type.name + COPY_SUFFIX] : [type.name];
    const reads = names.map((name) => this.readText(name));
    const copies = new Set(await Promise.all(reads.map((read) => read.catch(() => null))));
    const texts = [...copies].filter((text) => text !== null);
    const data = texts.map((text) => decodeRecord(text, type.schema)).find((data) => data !== undefined);
    // Without a valid copy, a failed read must reject, or the caller would overwrite what may be intact.
    if (data === undefined) await Promise.all(reads);
    else if (copies.size > 1) this.writeRecord(type, data, type.isRepairDeferred);
    return { data, damagedTexts: data === undefined ? texts : [] };
  }

  /** Queues the primary copy last, so that its write commits the change. */
  writeRecord<Data>(type: RecordType<Data>, data: Data, isDeferred = !type.isMirrored): void {
    const text = encodeRecord(data);
    if (type.isMirrored) this.enqueueWrite(type.name + COPY_SUFFIX, text, isDeferred);
    this.enqueueWrite(type.name, text, isDeferred);
  }

  /** Call it before overwriting a record that has no valid copy. */
  keepDamagedTexts(name: string, texts: string[]): void {
    for (const text of texts) this.enqueueWrite(`${DAMAGED_PREFIX}${name}.${getChecksum(text)}`, text);
  }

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

  /** A null `text` removes the key. A deferred write stays behind the others, until a later one replaces it. */
  enqueueWrite(name: string, text: string | null, isDeferred = false): void {
    this.queue = this.queue.filter((write) => !write.isDeferred || write.name !== name);
    const index = isDeferred ? this.queue.length : this.queue.findLastIndex((write) => !write.isDeferred) + 1;
    this.queue.splice(index, 0, { name, text, isDeferred });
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
