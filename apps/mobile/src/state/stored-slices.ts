import type { UnknownAction } from '@reduxjs/toolkit';

import * as schemas from '@/storage/schemas';
import type { RecordType } from '@/storage/versioned-storage';

import { circuitSlice } from './circuit';
import { endlessBestsSlice } from './endless';
import { entitlementSlice } from './entitlement';
import { recentWordsSlice } from './recent-words';
import type { RootState } from './root-reducer';
import { settingsSlice } from './settings';

/** A slice that is stored as the record of the same name. */
export interface StoredSlice<Data = unknown> extends RecordType<Data> {
  getInitialState(): NoInfer<Data>;
  selectSlice(state: RootState): NoInfer<Data>;
  /** `loaded` merges the stored value with any change that was made while it was unreadable. */
  actions: { loaded(stored: NoInfer<Data>): UnknownAction };
}

/** Type-checks the slice against its schema. */
function defineSlice<Data>(slice: StoredSlice<Data>): StoredSlice {
  return slice;
}

export const STORED_BESTS = defineSlice({
  ...endlessBestsSlice,
  schema: schemas.endlessBestsSchema,
  isMirrored: true,
});

/** A reset removes these records, so each slice must handle `progressReset`. */
export const PROGRESS_SLICES = [
  STORED_BESTS,
  defineSlice({ ...recentWordsSlice, schema: schemas.recentWordsSchema }),
  defineSlice({ ...circuitSlice, schema: schemas.circuitSchema }),
];

export const DEVICE_SLICES = [
  defineSlice({ ...entitlementSlice, schema: schemas.entitlementSchema, isMirrored: true }),
  defineSlice({ ...settingsSlice, schema: schemas.settingsSchema }),
];

export function hasStoredSliceChanged(state: RootState, previous: RootState): boolean {
  return [...PROGRESS_SLICES, ...DEVICE_SLICES].some(
    (slice) => slice.selectSlice(state) !== slice.selectSlice(previous),
  );
}
