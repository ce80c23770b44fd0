import { nanoid } from '@reduxjs/toolkit';

import { dayOf } from '@/rules/dates';
import { gainsFrom } from '@/rules/gains';
import { applySessions, NO_RECORDS } from '@/rules/records';
import { withScore, type SessionFacts } from '@/rules/session';

import { resultChanged, type Miss } from './last-result';
import { recordsChanged } from './records';
import { changeSettings } from './settings';
import type { Thunk } from './store';

export type PlayedSession = Omit<SessionFacts, 'id' | 'endedAt' | 'date'>;

export function finishSession(played: PlayedSession, misses: Miss[]): Thunk {
  return (dispatch, getState, { usage }) => {
    const now = new Date();
    const session = withScore({ ...played, id: nanoid(10), endedAt: now.toISOString(), date: dayOf(now) });
    const before = getState().records;
    const after = applySessions(before, [session]);
    dispatch(recordsChanged(after));
    dispatch(changeSettings({ lastCategoryId: session.categoryId, lastLevel: session.level }));
    dispatch(resultChanged({ session, gains: gainsFrom(session, before, after), misses }));
    usage.count(session.categoryId);
  };
}

export function resetProgress(): Thunk {
  return (dispatch) => {
    dispatch(recordsChanged(NO_RECORDS));
    dispatch(changeSettings({ lastCategoryId: null, lastLevel: null }));
    dispatch(resultChanged(null));
  };
}
