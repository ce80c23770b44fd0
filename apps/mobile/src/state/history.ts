import { listNewSessions, mergeHistories, replayHistory, sortSessions, type History } from '@/rules/history';
import type { Session } from '@/rules/session';
import { splitProgress, type ProgressCallback } from '@/storage/progress-callback';
import type { SessionQuery } from '@/storage/session-log';

import type { Thunk } from './store';

export function loadHistory(onProgress?: ProgressCallback): Thunk<Promise<History>> {
  return (_dispatch, _getState, { persistence }) => persistence.runTask((log) => log.readHistory(onProgress));
}

export function loadLatestSessions(query: SessionQuery): Thunk<Promise<Session[]>> {
  return (_dispatch, _getState, { persistence }) =>
    persistence.runTask((log) => log.readLatestSessions(query));
}

/** Adds the sessions whose ids are new, and returns their count. On a `StorageError` it adds none. */
export function mergeSessions(
  sessions: Session[],
  carryover: History['carryover'] = null,
  onProgress?: ProgressCallback,
): Thunk<Promise<number>> {
  const [onReadProgress, onWriteProgress] = splitProgress(onProgress);
  return (_dispatch, _getState, { persistence }) =>
    persistence.runTask(async (log) => {
      const stored = await log.readHistory(onReadProgress);
      const added = sortSessions(listNewSessions(stored.sessions, sessions));
      if (added.length === 0 && !carryover) return 0;
      const merged = mergeHistories(stored, { sessions, carryover });
      await log.importHistory({ sessions: added, carryover: merged.carryover }, onWriteProgress);
      persistence.setRecords(replayHistory(merged));
      return added.length;
    });
}
