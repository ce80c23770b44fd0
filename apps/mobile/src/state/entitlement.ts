import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { PREMIUM_PRODUCT_ID } from '@/services/billing';

export interface Entitlement {
  premium: boolean;
  productId: string;
  purchasedAt: string | null;
  /** When the store last said that the player owns premium, or that it was refunded. */
  lastVerifiedAt: string | null;
}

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
  },
});

export const { premiumConfirmed, premiumRefunded } = entitlementSlice.actions;
