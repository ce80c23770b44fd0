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

interface QueuedWrite {
  name: string;
  /** Null removes the key. */
  text: string | null;
  isMirrored?: boolean;
  /** It stays behind the other writes, so that it can't block them, and a later write of `name` replaces it. */
  isDeferred?: boolean;
}

/** The primary copy comes first. */
function listCopyNames({ name, isMirrored }: Pick<QueuedWrite, 'name' | 'isMirrored'>): string[] {
  return isMirrored ? [name, name + COPY_SUFFIX] : [name];
}

function rethrowAs(kind: StorageErrorKind, message: string): (cause: unknown) => Promise<never> {
  return (cause) => Promise.reject(new StorageError(kind, message, cause));
}

/**
 * The app's records in a key-value store. Writes are queued, and stored in order. A failed write
 * therefore leaves the store as a kill would, and the next flush continues from it.
 */
export class VersionedStorage {
  queue: QueuedWrite[] = [];

  constructor(private readonly store: KeyValueStore) {}

  /** Returns the first valid copy and queues the repair of the other, or else the texts that it found. */
  async readRecord<Data>(type: RecordType<Data>): Promise<{ data?: Data; damagedTexts: string[] }> {
    const reads = listCopyNames(type).map((name) => this.readText(name));
    const copies = new Set(await Promise.all(reads.map((read) => read.catch(() => null))));
    const texts = [...copies].filter((text) => text !== null);
    const data = texts.map((text) => decodeRecord(text, type.schema)).find((data) => data !== undefined);
    // Without a valid copy, a failed read must reject, or the caller would overwrite what may be intact.
    if (data === undefined) await Promise.all(reads);
    else if (copies.size > 1) this.writeRecord(type, data, { isDeferred: type.isRepairDeferred });
    return { data, damagedTexts: data === undefined ? texts : [] };
  }

  writeRecord<Data>({ name, isMirrored }: RecordType<Data>, data: Data, { isDeferred = false } = {}): void {
    this.enqueueWrite({ name, text: encodeRecord(data), isMirrored, isDeferred });
  }

  /** Call it before overwriting a record that has no valid copy. */
  keepDamagedTexts(name: string, texts: string[]): void {
    for (const text of texts)
      this.enqueueWrite({ name: `${DAMAGED_PREFIX}${name}.${getChecksum(text)}`, text });
  }

  /** Sees the queued writes. */
  async readText(name: string): Promise<string | null> {
    const queued = this.queue.findLast((write) => listCopyNames(write).includes(name));
    if (queued) return queued.text;
    return this.store.getItem(KEY_PREFIX + name).catch(rethrowAs('unread', `Failed to read "${name}"`));
  }

  async listStoredNames(prefixes: readonly string[]): Promise<string[]> {
    const keys = await this.store.getAllKeys().catch(rethrowAs('unread', 'Failed to list the keys'));
    return keys
      .filter((key) => prefixes.some((prefix) => key.startsWith(KEY_PREFIX + prefix)))
      .map((key) => key.slice(KEY_PREFIX.length));
  }

  enqueueWrite(write: QueuedWrite): void {
    this.queue = this.queue.filter(({ name, isDeferred }) => !isDeferred || name !== write.name);
    if (write.isDeferred) this.queue.push(write);
    else this.queue.splice(this.queue.findLastIndex(({ isDeferred }) => !isDeferred) + 1, 0, write);
  }

  async flush(onProgress?: ProgressCallback): Promise<void> {
    const writes = [...this.queue];
    for (const [index, write] of writes.entries()) {
      await onProgress?.(index / writes.length);
      // The primary copy is written last, and commits the change.
      for (const name of listCopyNames(write).reverse()) await this.storeText(KEY_PREFIX + name, write.text);
      this.queue = this.queue.filter((queued) => queued !== write);
    }
  }

  private storeText(key: string, text: string | null): Promise<void> {
    const request = text === null ? this.store.removeItem(key) : this.store.setItem(key, text);
    return request.catch(rethrowAs('unwritten', `Failed to write "${key}" (length ${text?.length ?? 0})`));
  }
}
