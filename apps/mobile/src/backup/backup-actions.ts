import { dayOf } from '@/rules/dates';
import { listImprovedBests } from '@/rules/endless-bests';
import { listNewSessions } from '@/rules/history';
import type { PickedFile, TextFile } from '@/services/file-types';
import { circuitUpdated, selectCircuit } from '@/state/circuit';
import { endlessBestsImported } from '@/state/endless';
import { loadHistory, mergeSessions } from '@/state/history';
import { damageCleared } from '@/state/storage-status';
import { flushStorage, type Thunk } from '@/state/store';
import { STORED_BESTS } from '@/state/stored-slices';
import { splitProgress, type ProgressCallback } from '@/storage/progress-callback';

import { ImportError } from './import-error';
import { isProgressEmpty, parseProgressFile, serializeProgress, type ProgressData } from './progress-file';

// Leaves years of play before an export would exceed the size limit of an import.
const MAX_SESSION_COUNT = 150_000;

export interface ImportPlan {
  progress: ProgressData;
  newSessionCount: number;
  newBestCount: number;
  hasChanges: boolean;
}

function loadProgress(onProgress?: ProgressCallback): Thunk<Promise<ProgressData>> {
  return async (dispatch, getState, { persistence }) => {
    await persistence.ensureLoaded(STORED_BESTS);
    return { ...(await dispatch(loadHistory(onProgress))), endlessBests: getState().endlessBests };
  };
}

/** Resolves to null if there is nothing to export. Rejects with a `StorageError` if any of it is unreadable. */
export function exportProgress(onProgress?: ProgressCallback): Thunk<Promise<TextFile | null>> {
  return async (dispatch) => {
    const progress = await dispatch(loadProgress(onProgress));
    if (isProgressEmpty(progress)) return null;
    const now = new Date();
    return { name: `eightwits-progress-${dayOf(now)}.json`, text: serializeProgress(progress, now) };
  };
}

/** Validates a file and compares it with the player's progress. Nothing changes until `importProgress`. */
export function planImport(file: PickedFile, onProgress?: ProgressCallback): Thunk<Promise<ImportPlan>> {
  return async (dispatch) => {
    const [onParseProgress, onLoadProgress] = splitProgress(onProgress);
    const progress = await parseProgressFile(file, onParseProgress);
    const current = await dispatch(loadProgress(onLoadProgress));
    const newSessionCount = listNewSessions(current.sessions, progress.sessions).length;
    // Only a merge is limited: any export can be restored.
    const maxCount = Math.max(MAX_SESSION_COUNT, current.sessions.length, progress.sessions.length);
    if (current.sessions.length + newSessionCount > maxCount) {
      throw new ImportError('tooManySessions', { limit: MAX_SESSION_COUNT });
    }
    const newBestCount = listImprovedBests(current.endlessBests, progress.endlessBests).length;
    const hasNewCarryover = progress.carryover !== null && current.carryover === null;
    const hasChanges = newSessionCount > 0 || newBestCount > 0 || hasNewCarryover;
    return { progress, newSessionCount, newBestCount, hasChanges };
  };
}

/** Resolves to the number of sessions added. On a `StorageError` nothing is imported. */
export function importProgress(
  progress: ProgressData,
  onProgress?: ProgressCallback,
): Thunk<Promise<number>> {
  return async (dispatch, getState) => {
    const previousState = getState();
    const addedCount = await dispatch(mergeSessions(progress.sessions, progress.carryover, onProgress));
    // Today's circuit keeps its plan, unless there was no history to plan it from.
    if (addedCount > 0 && previousState.records.lastPlayed) {
      dispatch(circuitUpdated(selectCircuit(previousState, dayOf(new Date()))));
    }
    dispatch(endlessBestsImported(progress.endlessBests));
    dispatch(damageCleared());
    await dispatch(flushStorage());
    return addedCount;
  };
}
