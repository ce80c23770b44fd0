import type * as v from 'valibot';

import { decodeRecord, encodeRecord, getChecksum } from './envelope';
import type { TextStorage } from './text-storage';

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

/** A checksummed, validated record. A failed `read` gives no instance, so nothing can overwrite that record. */
export class StoredRecord<Data> {
  /** Undefined if the record is absent or has no valid copy. */
  data: Data | undefined;
  /** Whether a stored copy may differ from `data`. */
  isDirty = false;
  /** What was found if no copy was valid. The next write sets it aside. */
  damagedTexts: string[] = [];

  /** An absent record. Use it instead of `read` only for a name that is new or is being removed. */
  constructor(
    private readonly storage: TextStorage,
    readonly type: RecordType<Data>,
  ) {}

  /** Takes the first valid copy. It writes nothing, so that loading works on a full disk. */
  static async read<Data>(storage: TextStorage, type: RecordType<Data>): Promise<StoredRecord<Data>> {
    const copies = new Set(await Promise.all(listCopyNames(type).map((name) => storage.readText(name))));
    const texts = [...copies].filter((text) => text !== null);
    const record = new StoredRecord(storage, type);
    record.data = texts.map((text) => decodeRecord(text, type.schema)).find((data) => data !== undefined);
    if (record.data === undefined && type.kind !== 'cache') record.damagedTexts = texts;
    record.isDirty = copies.size > 1 || record.damagedTexts.length > 0;
    return record;
  }

  /** The primary copy is written last, and commits the change. On a rejection `this.data` stays as it was. */
  async write(data: Data): Promise<void> {
    // A write can reject and still take effect.
    this.isDirty = true;
    for (const text of this.damagedTexts) {
      await this.storage.writeText(`${DAMAGED_PREFIX}${this.type.name}.${getChecksum(text)}`, text);
    }
    this.damagedTexts = [];
    const text = encodeRecord(data);
    for (const name of listCopyNames(this.type).reverse()) await this.storage.writeText(name, text);
    this.data = data;
    this.isDirty = false;
  }

  /** Changes `this.data` now, and leaves the write to `flush`. */
  deferWrite(data: Data): void {
    this.data = data;
    this.isDirty = true;
  }

  /** Makes every copy hold `this.data`. That repairs a bad copy, and undoes a rejected write. */
  async flush(): Promise<void> {
    if (this.isDirty && this.data !== undefined) await this.write(this.data);
  }
}
