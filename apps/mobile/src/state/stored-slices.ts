import type { UnknownAction } from '@reduxjs/toolkit';

import {
  circuitSchema,
  endlessBestsSchema,
  entitlementSchema,
  recentWordsSchema,
  settingsSchema,
} from '@/storage/schemas';
import type { RecordType } from '@/storage/stored-record';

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
  /** Otherwise a reset removes the record, and the slice must handle `progressReset`. */
  survivesReset?: boolean;
}

/** Type-checks the slice against its schema. */
function defineSlice<Data>(slice: StoredSlice<Data>): StoredSlice {
  return slice;
}

export const STORED_BESTS = defineSlice({
  ...endlessBestsSlice,
  schema: endlessBestsSchema,
  kind: 'mirrored',
});

export const STORED_SLICES = [
  defineSlice({ ...entitlementSlice, schema: entitlementSchema, kind: 'mirrored', survivesReset: true }),
  defineSlice({ ...settingsSlice, schema: settingsSchema, kind: 'single', survivesReset: true }),
  STORED_BESTS,
  defineSlice({ ...recentWordsSlice, schema: recentWordsSchema, kind: 'single' }),
  defineSlice({ ...circuitSlice, schema: circuitSchema, kind: 'single' }),
];
