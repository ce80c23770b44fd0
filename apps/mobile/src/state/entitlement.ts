import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { PREMIUM_PRODUCT_ID } from '@/services/billing';
import type { Entitlement } from '@/storage/schemas';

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
    loaded(state, { payload: stored }: PayloadAction<Entitlement>) {
      if (state.lastVerifiedAt === null) return stored;
      // The store answered before the record was read. Its answer is newer, but lacks the purchase date.
      return state.premium && stored.premium ? { ...state, purchasedAt: stored.purchasedAt } : state;
    },
  },
  selectors: { selectIsPremium: ({ premium }) => premium },
});

export const { premiumConfirmed, premiumRefunded } = entitlementSlice.actions;
export const { selectIsPremium } = entitlementSlice.selectors;
