import { buf as crc32 } from 'crc-32';
import * as v from 'valibot';

import { StorageError } from './storage-error';

const FORMAT_VERSION = 2;
const HEADER_PATTERN = /^\{"version":(\d+),(?:"checksum":(\d+),)?"data":/;

/** Seeded with the version, so that a damaged version number can't pass for a newer format. */
export function getChecksum(text: string): number {
  // `crc-32` is several times faster on bytes than on a string.
  return crc32(new TextEncoder().encode(text), FORMAT_VERSION) >>> 0;
}

export function encodeRecord(data: unknown): string {
  const json = JSON.stringify(data);
  return `{"version":${FORMAT_VERSION},"checksum":${getChecksum(json)},"data":${json}}`;
}

/** Returns undefined if `text` is damaged. Throws a `StorageError` if its format is newer. */
export function decodeRecord<Data>(text: string, schema: v.GenericSchema<unknown, Data>): Data | undefined {
  const match = HEADER_PATTERN.exec(text);
  if (!match || !text.endsWith('}')) return undefined;
  const [header, version, checksum] = match;
  const json = text.slice(header.length, -1);
  // Version 1 had no checksum.
  if (checksum ? Number(checksum) === getChecksum(json) : version === '1') {
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json, { abortEarly: true });
    return result.success ? result.output : undefined;
  }
  if (Number(version) <= FORMAT_VERSION) return undefined;
  throw new StorageError('newer', `Record has version ${version}, expected at most ${FORMAT_VERSION}`);
}
