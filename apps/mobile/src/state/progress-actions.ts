import { nanoid } from '@reduxjs/toolkit';

import type { Attempt } from '@/challenges/challenge';
import { dayOf } from '@/rules/dates';
import { gainsFrom } from '@/rules/gains';
import { withScore, type SessionFacts } from '@/rules/session';

import { resultChanged } from './last-result';
import { summaryChanged } from './records';
import { sessionQueued, sessionsSettled } from './saving';
import type { Thunk } from './store';
import { commitReset, readHead } from './stored/history-head';
import { EMPTY_SUMMARY, summaryAfter } from './summary';

export type PlayedSession = Omit<SessionFacts, 'id' | 'endedAt' | 'date'>;

export function finishSession(played: PlayedSession, attempts: readonly Attempt[]): Thunk {
  return (dispatch, getState, { usage }) => {
    const endedAt = new Date().toISOString();
    // The clock can be put back during play.
    const startedAt = played.startedAt < endedAt ? played.startedAt : endedAt;
    const session = withScore({ ...played, id: nanoid(10), startedAt, endedAt, date: dayOf(endedAt) });
    const before = getState().records;
    const after = summaryAfter({ ...EMPTY_SUMMARY, ...before }, [session]);
    dispatch(summaryChanged(after));
    dispatch(sessionQueued(session));
    dispatch(resultChanged({ session, gains: gainsFrom(session, before, after), attempts }));
    usage.count(session.categoryId);
  };
}

/** Rejects with a `StorageFault`, and changes nothing, if the reset can't be stored. */
export function resetProgress(): Thunk<Promise<void>> {
  return async (dispatch, getState, { saver }) => {
    const { unsaved } = getState().saving;
    await saver.inTurn(async (shelf) => {
      await commitReset(shelf, await readHead(shelf));
      dispatch(sessionsSettled(unsaved));
      dispatch(summaryChanged(EMPTY_SUMMARY));
      dispatch(resultChanged(null));
    });
    await saver.sync();
  };
}
