import { dayOf } from '@/rules/dates';
import { countPlays } from '@/rules/levels';
import type { Session } from '@/rules/session';
import type { ChosenFile } from '@/services/file-choice';

import { loadAllSessions, notAmong } from './history';
import { progressFileText, readProgressFile } from './progress-file';
import { syncWithStorage } from './saver';
import type { Thunk } from './store';
import { inHalves, type OnHeadway } from './stored/history-reading';

export interface OutgoingProgress {
  name: string;
  text: string;
  /** Sessions that were played but whose records were damaged, and which the file therefore lacks. */
  missing: number;
}

export interface IncomingProgress {
  /** Oldest first. */
  sessions: Session[];
  newCount: number;
}

export function packProgress(onHeadway?: OnHeadway): Thunk<Promise<OutgoingProgress>> {
  return async (dispatch, getState) => {
    await dispatch(syncWithStorage());
    const sessions = await dispatch(loadAllSessions(onHeadway));
    const now = new Date();
    return {
      name: `eightwits-progress-${dayOf(now)}.json`,
      text: progressFileText(sessions, now),
      missing: Math.max(0, countPlays(getState().records.levels) - sessions.length),
    };
  };
}

/** Checks a file and compares it with the history. Nothing changes until `mergeSessions`. */
export function inspectProgressFile(
  file: ChosenFile,
  onHeadway?: OnHeadway,
): Thunk<Promise<IncomingProgress>> {
  return async (dispatch) => {
    const [checking, comparing] = inHalves(onHeadway);
    const sessions = await readProgressFile(file, checking);
    return { sessions, newCount: notAmong(await dispatch(loadAllSessions(comparing)), sessions).length };
  };
}
