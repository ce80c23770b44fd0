import { createAction, type Reducer } from '@reduxjs/toolkit';

import { NO_RECORDS, type PlayerRecords } from '@/rules/records';

import type { HistorySummary } from './summary';

export const summaryChanged = createAction<HistorySummary>('records/summaryChanged');

/** A plain reducer, because a slice would walk and freeze years of daily points on every change. */
export const recordsReducer: Reducer<PlayerRecords> = (records = NO_RECORDS, action) => {
  if (!summaryChanged.match(action)) return records;
  const { levels, dailyPoints, achievements, daybreak } = action.payload;
  // Most saves only confirm what is shown, and needn't cause a render. Every session changes the levels.
  const isShown = JSON.stringify(levels) === JSON.stringify(records.levels);
  return isShown ? records : { levels, dailyPoints, achievements, daybreak };
};
