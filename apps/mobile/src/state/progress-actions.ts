import { nanoid } from '@reduxjs/toolkit';

import type { Attempt } from '@/challenges/challenge';
import { getCircuitDate, recordCircuitSession } from '@/rules/circuit';
import { dayOf } from '@/rules/dates';
import { getGains } from '@/rules/gains';
import { applySessions } from '@/rules/records';
import { withScore, type SessionFacts } from '@/rules/session';

import { selectCircuit } from './circuit';
import { sessionFinished } from './events';
import type { Thunk } from './store';

export type PlayedSession = Omit<SessionFacts, 'id' | 'endedAt' | 'date' | 'orderOffsetMs'>;

export function finishSession(played: PlayedSession, attempts: readonly Attempt[]): Thunk {
  return (dispatch, getState, { usage }) => {
    const endedAt = new Date().toISOString();
    // The clock can be set back during play.
    const startedAt = played.startedAt < endedAt ? played.startedAt : endedAt;
    const session = withScore({ ...played, id: nanoid(10), startedAt, endedAt, date: dayOf(endedAt) });
    const previous = getState().records;
    const records = applySessions(previous, [session]);
    const previousCircuit = selectCircuit(getState(), getCircuitDate(session));
    const circuit = recordCircuitSession(previousCircuit, session, records.levels);
    const gains = getGains(session, previous, records);
    dispatch(sessionFinished({ session, records, circuit, attempts, gains }));
    usage.count(session.categoryId);
  };
}

/** Rejects with a `StorageError`, and changes nothing, if the reset can't be stored. */
export function resetProgress(): Thunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.reset();
}
