import type { UnknownAction } from '@reduxjs/toolkit';

import {
  circuitSchema,
  endlessBestsSchema,
  entitlementSchema,
  preferencesSchema,
  recentWordsSchema,
} from '@/storage/schemas';
import type { RecordType } from '@/storage/versioned-storage';

import { circuitSlice } from './circuit';
import { endlessBestsSlice } from './endless';
import { entitlementSlice } from './entitlement';
import { recentWordsSlice } from './recent-words';
import type { RootState } from './root-reducer';
import { selectPreferences, settingsSlice } from './settings';

/** A record that stores a slice of the state. */
export interface SliceRecord<Data = unknown> extends RecordType<Data> {
  select(state: RootState): Data;
  createLoadAction(stored: Data): UnknownAction;
  /** Otherwise a reset removes the record, and the slice must handle `progressReset`. */
  survivesReset: boolean;
}

interface StoredSlice<Data> {
  name: string;
  selectSlice(state: RootState): NoInfer<Data>;
  /** `loaded` merges the stored value with any change that was made while it was unreadable. */
  actions: { loaded(stored: NoInfer<Data>): UnknownAction };
}

function defineRecord<Data>(
  { name, selectSlice, actions }: StoredSlice<Data>,
  schema: RecordType<Data>['schema'],
  options: Partial<SliceRecord<Data>> = {},
): SliceRecord<Data> {
  const defaults = { kind: 'single', survivesReset: false } as const;
  return { name, schema, select: selectSlice, createLoadAction: actions.loaded, ...defaults, ...options };
}

export const ENDLESS_BESTS_RECORD = defineRecord(endlessBestsSlice, endlessBestsSchema, { kind: 'mirrored' });

export const SLICE_RECORDS: SliceRecord[] = [
  defineRecord(entitlementSlice, entitlementSchema, { kind: 'mirrored', survivesReset: true }),
  defineRecord(settingsSlice, preferencesSchema, { select: selectPreferences, survivesReset: true }),
  ENDLESS_BESTS_RECORD,
  defineRecord(recentWordsSlice, recentWordsSchema),
  defineRecord(circuitSlice, circuitSchema),
];
