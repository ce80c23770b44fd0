import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Attempt } from '@/challenges/challenge';
import type { Gains } from '@/rules/gains';
import type { Session } from '@/rules/session';

/** The session that Result shows. It is never stored. */
export interface LastResult {
  session: Session;
  gains: Gains;
  attempts: readonly Attempt[];
}

export const lastResultSlice = createSlice({
  name: 'lastResult',
  initialState: null as LastResult | null,
  reducers: {
    resultChanged: (_, { payload }: PayloadAction<LastResult | null>) => payload,
  },
});

export const { resultChanged } = lastResultSlice.actions;
