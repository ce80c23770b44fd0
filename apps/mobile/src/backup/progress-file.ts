import { shallowEqual } from 'react-redux';
import * as v from 'valibot';

import type { EndlessBests } from '@/rules/endless-bests';
import { sortSessions, type History } from '@/rules/history';
import type { Session } from '@/rules/session';
import type { PickedFile } from '@/services/file-types';
import type { ProgressCallback } from '@/storage/progress-callback';
import { carryoverSchema, countSchema, endlessBestsSchema } from '@/storage/schemas';
import { getInvalidField, sessionSchema } from '@/storage/session-schema';

import { ImportError } from './import-error';
import { readJson } from './read-json';

const FORMAT = 'eightwits-progress';
const VERSION = 1;
const SESSIONS_PER_STEP = 500;

export interface ProgressData extends History {
  endlessBests: EndlessBests;
}

const headerSchema = v.object({ format: v.literal(FORMAT), version: v.pipe(countSchema, v.minValue(1)) });

const bodySchema = v.object({
  sessions: v.custom<unknown[]>(Array.isArray),
  endlessBests: v.nullish(endlessBestsSchema, {}),
  carryover: v.nullish(carryoverSchema, null),
});

async function parseSessions(entries: unknown[], onProgress?: ProgressCallback): Promise<Session[]> {
  const sessions = new Map<string, Session>();
  for (let position = 1; position <= entries.length; position += 1) {
    if (position % SESSIONS_PER_STEP === 0) await onProgress?.(position / entries.length);
    const { success, output, issues } = v.safeParse(sessionSchema, entries[position - 1], {
      abortEarly: true,
    });
    if (!success) throw new ImportError('badSession', { position, field: getInvalidField(issues[0]) });
    if (!shallowEqual(sessions.get(output.id) ?? output, output)) {
      throw new ImportError('badSession', { position, field: 'id' });
    }
    sessions.set(output.id, output);
  }
  return sortSessions([...sessions.values()]);
}

/** Rejects with an `ImportError` unless the whole file is valid. */
export async function parseProgressFile(
  file: PickedFile,
  onProgress?: ProgressCallback,
): Promise<ProgressData> {
  const json = await readJson(file);
  if (!v.is(headerSchema, json)) throw new ImportError('foreign');
  if (json.version > VERSION) throw new ImportError('newer');
  const body = v.safeParse(bodySchema, json, { abortEarly: true });
  if (!body.success) throw new ImportError('incomplete');
  return { ...body.output, sessions: await parseSessions(body.output.sessions, onProgress) };
}

export function serializeProgress(progress: ProgressData, exportedAt: Date): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, ...progress });
}

export function isProgressEmpty({ sessions, endlessBests, carryover }: ProgressData): boolean {
  return sessions.length === 0 && Object.keys(endlessBests).length === 0 && !carryover;
}
