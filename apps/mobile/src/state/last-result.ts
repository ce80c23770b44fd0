import { createSlice } from '@reduxjs/toolkit';

import type { Attempt } from '@/challenges/challenge';
import type { Gains } from '@/rules/gains';
import type { Session } from '@/rules/session';

import { progressReset, sessionFinished } from './events';

/** The session that Result shows. It is never stored. */
export interface LastResult {
  session: Session;
  gains: Gains;
  attempts: readonly Attempt[];
}

export const lastResultSlice = createSlice({
  name: 'lastResult',
  initialState: null as LastResult | null,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionFinished, (_, { payload: { records, circuit, ...result } }) => result)
      .addCase(progressReset, () => null),
});
