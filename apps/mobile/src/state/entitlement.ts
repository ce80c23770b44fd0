import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { PREMIUM_PRODUCT_ID } from '@/services/billing';

import type { SliceRecord } from './saver';

const entitlementSchema = v.object({
  premium: v.boolean(),
  productId: v.string(),
  purchasedAt: v.nullable(v.string()),
  /** When the store last said that the player owns premium, or that it was refunded. */
  lastVerifiedAt: v.nullable(v.string()),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

const initialState: Entitlement = {
  premium: false,
  productId: PREMIUM_PRODUCT_ID,
  purchasedAt: null,
  lastVerifiedAt: null,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    premiumConfirmed: (state, { payload: now }: PayloadAction<string>) => ({
      ...state,
      premium: true,
      purchasedAt: state.purchasedAt ?? now,
      lastVerifiedAt: now,
    }),
    premiumRefunded: (state, { payload: now }: PayloadAction<string>) => ({
      ...state,
      premium: false,
      purchasedAt: null,
      lastVerifiedAt: now,
    }),
    entitlementRead: (_, { payload }: PayloadAction<Entitlement>) => payload,
  },
  selectors: { selectIsPremium: ({ premium }) => premium },
});

export const { premiumConfirmed, premiumRefunded } = entitlementSlice.actions;
export const { selectIsPremium } = entitlementSlice.selectors;

export const ENTITLEMENT_RECORD: SliceRecord<Entitlement> = {
  name: 'entitlement',
  version: 1,
  schema: entitlementSchema,
  initial: initialState,
  select: (state) => state.entitlement,
  merge({ ours, stored }) {
    if ((stored.lastVerifiedAt ?? '') >= (ours.lastVerifiedAt ?? '')) return stored;
    // The store can confirm a purchase before the record that knows its date has been read.
    return ours.premium && stored.premium ? { ...ours, purchasedAt: stored.purchasedAt } : ours;
  },
  adopt: entitlementSlice.actions.entitlementRead,
};
