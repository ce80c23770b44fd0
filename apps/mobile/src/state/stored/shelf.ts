import * as v from 'valibot';

import type { KeyValueStore } from '@/services/services';

const PREFIX = 'eightwits.';

/** A record type: where it is kept, and what it must look like. */
export interface RecordType<Data> {
  name: string;
  version: number;
  schema: v.GenericSchema<unknown, Data>;
}

export type FaultKind = 'unread' | 'unwritten' | 'newer';

export class StorageFault extends Error {
  constructor(
    readonly kind: FaultKind,
    cause?: unknown,
  ) {
    super(`A record is ${kind}`, { cause });
  }
}

/** Resolves to the work's result or to its storage fault. Any other error is a bug, and still rejects. */
export async function orFault<Result>(work: Promise<Result>): Promise<Result | StorageFault> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof StorageFault) return error;
    throw error;
  }
}

function failAs(kind: FaultKind): (cause: unknown) => never {
  return (cause) => {
    throw new StorageFault(kind, cause);
  };
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown()) }),
);

/** Versioned, validated records in a key-value store. Every method rejects with a `StorageFault`. */
export class Shelf {
  // Every save reads first. While a record's text is unchanged, it needn't be parsed and checked again.
  private readonly lastSeen = new WeakMap<object, { text: string; data: unknown }>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly onDamage: () => void,
  ) {}

  /** Null if there is no such record, or if it was damaged and has now been set aside. */
  async read<Data>(type: RecordType<Data>): Promise<Data | null> {
    const text = await this.getText(type.name);
    const seen = this.lastSeen.get(type);
    if (seen?.text === text) return seen.data as Data;
    this.lastSeen.delete(type);
    if (text === null) return null;

    const envelope = v.safeParse(envelopeSchema, text);
    if (envelope.success) {
      if (envelope.output.version > type.version) throw new StorageFault('newer');
      const checked = v.safeParse(type.schema, envelope.output.data, { abortEarly: true });
      if (checked.success) {
        this.lastSeen.set(type, { text, data: checked.output });
        return checked.output;
      }
    }
    await this.setAside(type.name, text);
    return null;
  }

  /** Replaces the record that was just read, or makes a new one. */
  async write<Data>(type: RecordType<Data>, data: Data): Promise<void> {
    const text = JSON.stringify({ version: type.version, data });
    try {
      await this.setText(type.name, text);
    } catch (fault) {
      // iOS goes on serving a failed write from its cache, where it would pass for saved. Undoing it
      // puts the cache right, even if that write fails too.
      const seen = this.lastSeen.get(type);
      await orFault(seen ? this.setText(type.name, seen.text) : this.remove(type.name));
      throw fault;
    }
    this.lastSeen.set(type, { text, data });
  }

  remove(name: string): Promise<void> {
    return this.storage.removeItem(PREFIX + name).catch(failAs('unwritten'));
  }

  async names(): Promise<string[]> {
    const keys = await this.storage.getAllKeys().catch(failAs('unread'));
    return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
  }

  private async setAside(name: string, text: string, copy = 1): Promise<void> {
    const place = `damaged.${name}.${copy}`;
    const earlier = await this.getText(place);
    if (earlier !== null && earlier !== text) return this.setAside(name, text, copy + 1);
    await this.setText(place, text);
    await this.remove(name);
    this.onDamage();
  }

  private getText(name: string): Promise<string | null> {
    return this.storage.getItem(PREFIX + name).catch(failAs('unread'));
  }

  private setText(name: string, text: string): Promise<void> {
    return this.storage.setItem(PREFIX + name, text).catch(failAs('unwritten'));
  }
}
