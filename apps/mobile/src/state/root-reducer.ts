import { combineSlices } from '@reduxjs/toolkit';

import { circuitSlice } from './circuit';
import { endlessBestsSlice } from './endless';
import { entitlementSlice } from './entitlement';
import { lastResultSlice } from './last-result';
import { purchaseStatusSlice } from './purchase-status';
import { recentWordsSlice } from './recent-words';
import { recordsReducer } from './records';
import { reviewSlice } from './review';
import { settingsSlice } from './settings';
import { storageStatusSlice } from './storage-status';

export const rootReducer = combineSlices(
  circuitSlice,
  endlessBestsSlice,
  entitlementSlice,
  lastResultSlice,
  purchaseStatusSlice,
  recentWordsSlice,
  reviewSlice,
  settingsSlice,
  storageStatusSlice,
  { records: recordsReducer },
);

export type RootState = ReturnType<typeof rootReducer>;
