import type * as v from 'valibot';

import { decodeRecord, encodeRecord, getChecksum } from './envelope';
import type { TextStorage } from './text-storage';

export const COPY_SUFFIX = ':copy';
export const DAMAGED_PREFIX = 'damaged.';

export interface RecordType<Data> {
  name: string;
  schema: v.GenericSchema<unknown, Data>;
  isMirrored?: boolean;
}

/** Returns the first valid copy and queues the repair of the other, or else returns the texts that it found. */
export async function readRecord<Data>(
  storage: TextStorage,
  type: RecordType<Data>,
): Promise<{ data?: Data; damagedTexts: string[] }> {
  const names = type.isMirrored ? [type.name, type.name + COPY_SUFFIX] : [type.name];
  const reads = names.map((name) => storage.readText(name));
  const copies = new Set(await Promise.all(reads.map((read) => read.catch(() => null))));
  const texts = [...copies].filter((text) => text !== null);
  const data = texts.map((text) => decodeRecord(text, type.schema)).find((data) => data !== undefined);
  // Without a valid copy, a failed read must reject, or the caller would overwrite what may be intact.
  if (data === undefined) await Promise.all(reads);
  else if (copies.size > 1) writeRecord(storage, type, data);
  return { data, damagedTexts: data === undefined ? texts : [] };
}

/** Queues the primary copy last, so that its write commits the change. */
export function writeRecord<Data>(storage: TextStorage, type: RecordType<Data>, data: Data): void {
  const text = encodeRecord(data);
  if (type.isMirrored) storage.enqueueWrite(type.name + COPY_SUFFIX, text);
  storage.enqueueWrite(type.name, text);
}

/** Call it before overwriting a record that has no valid copy. */
export function keepDamagedTexts(storage: TextStorage, name: string, texts: string[]): void {
  for (const text of texts) storage.enqueueWrite(`${DAMAGED_PREFIX}${name}.${getChecksum(text)}`, text);
}
