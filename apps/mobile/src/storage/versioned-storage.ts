import type * as v from 'valibot';

import type { KeyValueStore } from '@/services/services';

import { decodeRecord, encodeRecord, getChecksum } from './envelope';
import { StorageError } from './storage-error';

const KEY_PREFIX = 'eightwits.';
export const COPY_SUFFIX = ':copy';
export const DAMAGED_PREFIX = 'damaged.';

export interface RecordType<Data> {
  name: string;
  schema: v.GenericSchema<unknown, Data>;
  /** A `mirrored` record is stored twice. A damaged record is set aside, unless it is a `cache`. */
  kind: 'mirrored' | 'single' | 'cache';
}

/** The primary copy comes first. */
function listCopyNames({ name, kind }: RecordType<unknown>): string[] {
  return kind === 'mirrored' ? [name, name + COPY_SUFFIX] : [name];
}

/** Checksummed, validated records in a key-value store. Methods reject with a `StorageError`. */
export class VersionedStorage {
  private readonly unreadNames = new Set<string>();
  private readonly damagedTexts = new Map<string, string[]>();
  private readonly scheduledWrites = new Map<string, () => Promise<void>>();

  constructor(private readonly store: KeyValueStore) {}

  /** Returns the first valid copy and schedules the repair of the other, or undefined if there is none. */
  async read<Data>(type: RecordType<Data>): Promise<Data | undefined> {
    this.unreadNames.add(type.name);
    const copies = new Set(await Promise.all(listCopyNames(type).map((name) => this.readText(name))));
    const texts = [...copies].filter((text) => text !== null);
    const data = texts.map((text) => decodeRecord(text, type.schema)).find((copy) => copy !== undefined);
    this.unreadNames.delete(type.name);
    this.damagedTexts.set(type.name, data === undefined && type.kind !== 'cache' ? texts : []);
    if (data !== undefined && copies.size > 1) this.scheduleWrite(type, data);
    return data;
  }

  /** Whether the last read found the record, but no valid copy of it. */
  isDamaged(name: string): boolean {
    return Boolean(this.damagedTexts.get(name)?.length);
  }

  /** Lets the next write replace a damaged record without setting it aside. */
  discardDamaged(name: string): void {
    this.damagedTexts.delete(name);
  }

  /** The primary copy is written last, and commits the change. An unreadable record is never overwritten. */
  async write<Data>(type: RecordType<Data>, data: Data): Promise<void> {
    if (this.unreadNames.has(type.name)) await this.read(type);
    for (const damagedText of this.damagedTexts.get(type.name) ?? []) {
      await this.writeText(`${DAMAGED_PREFIX}${type.name}.${getChecksum(damagedText)}`, damagedText);
    }
    this.discardDamaged(type.name);
    const text = encodeRecord(data);
    for (const name of listCopyNames(type).reverse()) await this.writeText(name, text);
    this.scheduledWrites.delete(type.name);
  }

  /** Defers a write to `flush`, so that loading works on a full disk. */
  scheduleWrite<Data>(type: RecordType<Data>, data: Data): void {
    this.scheduledWrites.set(type.name, () => this.write(type, data));
  }

  async flush(names = [...this.scheduledWrites.keys()]): Promise<void> {
    for (const name of names) await this.scheduledWrites.get(name)?.();
  }

  async listNames(prefixes: readonly string[]): Promise<string[]> {
    const keys = await this.store.getAllKeys().catch((cause: unknown) => {
      throw new StorageError('unread', 'Failed to list the keys', cause);
    });
    return keys
      .filter((key) => prefixes.some((prefix) => key.startsWith(KEY_PREFIX + prefix)))
      .map((key) => key.slice(KEY_PREFIX.length));
  }

  async removeByPrefix(prefixes: readonly string[]): Promise<void> {
    for (const name of await this.listNames(prefixes)) {
      await this.store.removeItem(KEY_PREFIX + name).catch((cause: unknown) => {
        throw new StorageError('unwritten', `Failed to remove record "${name}"`, cause);
      });
      const primaryName = name.replace(COPY_SUFFIX, '');
      this.scheduledWrites.delete(primaryName);
      this.discardDamaged(primaryName);
    }
  }

  readText(name: string): Promise<string | null> {
    return this.store.getItem(KEY_PREFIX + name).catch((cause: unknown) => {
      throw new StorageError('unread', `Failed to read record "${name}"`, cause);
    });
  }

  writeText(name: string, text: string): Promise<void> {
    return this.store.setItem(KEY_PREFIX + name, text).catch((cause: unknown) => {
      throw new StorageError(
        'unwritten',
        `Failed to write record "${name}" (${text.length} characters)`,
        cause,
      );
    });
  }
}
