import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { NO_RECORDS, type PlayerRecords } from '@/rules/records';

export const recordsSlice = createSlice({
  name: 'records',
  initialState: NO_RECORDS,
  reducers: {
    recordsChanged: (_, { payload }: PayloadAction<PlayerRecords>) => payload,
  },
});

export const { recordsChanged } = recordsSlice.actions;
