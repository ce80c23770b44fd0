import type { CategoryId } from '@/rules/categories';
import { listNewSessions, mergeHistories, replayHistory, sortSessions, type History } from '@/rules/history';
import type { Session } from '@/rules/session';
import { splitProgress, type ProgressCallback } from '@/storage/progress-callback';

import { selectUnsavedSessions } from './storage-status';
import type { Thunk } from './store';

/** The whole history, with any unsaved sessions. Rejects with a `StorageError` if it can't be read. */
export function loadHistory(onProgress?: ProgressCallback): Thunk<Promise<History>> {
  return (_, getState, { persistence }) =>
    persistence.runTask(async (log) => {
      const { sessions, carryover } = await log.readHistory(onProgress);
      return { sessions: sessions.concat(log.orderLast(selectUnsavedSessions(getState()))), carryover };
    });
}

/** A category's latest sessions, in order of play. Rejects with a `StorageError` if they can't be read. */
export function loadLatestSessions(
  categoryId: CategoryId,
  limit: number,
  isMatch: (session: Session) => boolean = () => true,
): Thunk<Promise<Session[]>> {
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
  const [onReadProgress, onWriteProgress] = splitProgress(onProgress);
  return (_, getState, { persistence }) =>
    persistence.runTask(async (log) => {
      const stored = await log.readHistory(onReadProgress);
      // The next flush appends the unsaved sessions, which an export includes.
      const incoming = sortSessions(listNewSessions(selectUnsavedSessions(getState()), sessions));
      const added = listNewSessions(stored.sessions, incoming);
      if (added.length === 0 && !carryover) return 0;
      const merged = mergeHistories(stored, { sessions: incoming, carryover });
      await log.append(added, merged.carryover, onWriteProgress);
      persistence.setRecords(replayHistory(merged));
      return added.length;
    });
}
