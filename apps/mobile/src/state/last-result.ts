import { createSlice } from '@reduxjs/toolkit';

import { progressReset, sessionFinished, type FinishedSession } from './events';

/** The session that Result shows. It is never stored. */
export type LastResult = Pick<FinishedSession, 'session' | 'gains' | 'attempts'>;

export const lastResultSlice = createSlice({
  name: 'lastResult',
  initialState: null as LastResult | null,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionFinished, (_, { payload: { records, circuit, ...result } }) => result)
      .addCase(progressReset, () => null),
});
