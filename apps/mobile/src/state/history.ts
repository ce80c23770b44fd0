import type { CategoryId } from '@/rules/categories';
import { listNewSessions, mergeCarryovers, sortSessions, type History } from '@/rules/history';
import type { Session } from '@/rules/session';
import { splitProgress, type ProgressCallback } from '@/storage/progress-callback';
import type { SessionLog } from '@/storage/session-log';

import { selectUnsavedSessions } from './storage-status';
import type { RootState, Thunk } from './store';

async function readFullHistory(
  log: SessionLog,
  state: RootState,
  onProgress?: ProgressCallback,
): Promise<History> {
  const { sessions, carryover } = await log.readHistory(onProgress);
  return { sessions: sessions.concat(await log.orderLast(selectUnsavedSessions(state))), carryover };
}

/** The whole history, with any unsaved sessions. Rejects with a `StorageError` if it can't be read. */
export function loadHistory(onProgress?: ProgressCallback): Thunk<Promise<History>> {
  return (_, getState, { persistence }) =>
    persistence.runTask((log) => readFullHistory(log, getState(), onProgress));
}

/** A category's latest sessions, in order of play. Rejects with a `StorageError` if they can't be read. */
export function loadLatestSessions(categoryId: CategoryId, limit: number, isMatch: (session: Session) => boolean = () => true): Thunk<Promise<Session[]>> {
  return (_, getState, { persistence }) =>
    persistence.runTask(async (log) => {
      const stored = await log.readLatestSessions(categoryId, limit, isMatch);
      const unsaved = selectUnsavedSessions(getState()).filter(
        (session) => session.categoryId === categoryId && isMatch(session),
      );
      return stored.concat(unsaved).slice(-limit);
    });
}

/** Adds the sessions whose ids are new, and returns their count. On a `StorageError` it adds none. */
export function mergeSessions(
  sessions: Session[],
  carryover: History['carryover'] = null,
  onProgress?: ProgressCallback,
): Thunk<Promise<number>> {
  const incoming = { sessions, carryover };
  const [onReadProgress, onReloadProgress] = splitProgress(onProgress);
  return (_, getState, { persistence }) =>
    persistence.runTask(
      async (log) => {
        const current = await readFullHistory(log, getState(), onReadProgress);
        const added = sortSessions(listNewSessions(current, incoming));
        await onReadProgress(1);
        if (added.length > 0 || carryover) {
          await log.append({ sessions: added, carryover: mergeCarryovers(current, incoming) });
        }
        return added.length;
      },
      { onProgress: onReloadProgress },
    );
}
