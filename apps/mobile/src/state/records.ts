import { createAction, type Reducer } from '@reduxjs/toolkit';

import { NO_RECORDS, type PlayerRecords } from '@/rules/records';

import type { HistorySummary } from './stored/summaries';

export const summaryChanged = createAction<HistorySummary>('records/summaryChanged');

/** Most saves only confirm what is shown. Keeping the old object spares the screens a second render. */
function unlessSame<Part>(shown: Part, next: Part): Part {
  return shown === next || JSON.stringify(shown) === JSON.stringify(next) ? shown : next;
}

/** A plain reducer, because a slice would walk and freeze years of daily points on every change. */
export const recordsReducer: Reducer<PlayerRecords> = (records = NO_RECORDS, action) => {
  if (!summaryChanged.match(action)) return records;
  const { levels, dailyPoints, achievements, daybreak } = action.payload;
  return unlessSame(records, { levels, dailyPoints, achievements, daybreak });
};
