import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Gains } from '@/rules/gains';
import type { Session } from '@/rules/session';

export interface Miss {
  /** Counted from 1. */
  trialNumber: number;
  trial: unknown;
  answer: unknown;
}

/** The session that Result and its review show. It is never stored. */
export interface LastResult {
  session: Session;
  gains: Gains;
  misses: Miss[];
}

export const lastResultSlice = createSlice({
  name: 'lastResult',
  initialState: null as LastResult | null,
  reducers: {
    resultChanged: (_, { payload }: PayloadAction<LastResult | null>) => payload,
  },
});

export const { resultChanged } = lastResultSlice.actions;
