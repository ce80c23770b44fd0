import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageErrorKind } from '@/storage/storage-error';

import { progressReset } from './events';

interface StorageStatus {
  /** Set when the reads at launch have settled, even if they failed. */
  isLoaded: boolean;
  /** Why the last flush failed. It is a new object each time that the player should be told. */
  error: { kind: StorageErrorKind } | null;
  /** Set once a record is found with no valid copy. */
  damage: { lostSessionCount: number } | null;
}

const initialState: StorageStatus = { isLoaded: false, error: null, damage: null };

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    loadSettled: (status) => ({ ...status, isLoaded: true }),
    /** After `isUserChange`, the player is told of a failure even if it is not new. */
    flushSettled(status, { payload }: PayloadAction<{ kind?: StorageErrorKind; isUserChange: boolean }>) {
      const { kind, isUserChange } = payload;
      if (isUserChange || kind !== status.error?.kind) status.error = kind ? { kind } : null;
    },
    damageFound(status, { payload: lostCount }: PayloadAction<number>) {
      status.damage = { lostSessionCount: (status.damage?.lostSessionCount ?? 0) + lostCount };
    },
    damageCleared: (status) => ({ ...status, damage: null }),
  },
  extraReducers: (builder) => builder.addCase(progressReset, (status) => ({ ...status, damage: null })),
  selectors: {
    selectIsLoaded: ({ isLoaded }) => isLoaded,
    selectStorageError: ({ error }) => error,
    selectDamage: ({ damage }) => damage,
  },
});

export const { loadSettled, flushSettled, damageFound, damageCleared } = storageStatusSlice.actions;
export const { selectIsLoaded, selectStorageError, selectDamage } = storageStatusSlice.selectors;
