import { createAction } from '@reduxjs/toolkit';

import type { Attempt } from '@/challenges/challenge';
import type { Circuit } from '@/rules/circuit';
import type { Gains } from '@/rules/gains';
import type { PlayerRecords } from '@/rules/records';
import type { Session } from '@/rules/session';

export interface FinishedSession {
  session: Session;
  gains: Gains;
  attempts: readonly Attempt[];
  /** The records with the session counted. */
  records: PlayerRecords;
  /** The circuit of the day on which the session began, with the session counted. */
  circuit: Circuit;
}

export const sessionFinished = createAction<FinishedSession>('progress/sessionFinished');

export const recordsLoaded = createAction<{ records: PlayerRecords }>('progress/recordsLoaded');

export const progressReset = createAction('progress/reset');
