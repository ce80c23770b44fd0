import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { premiumConfirmed } from './entitlement';

type PurchaseNoticeKind = 'thanks' | 'restored';

interface PurchaseStatus {
  isAwaitingApproval: boolean;
  /** What to tell the player once the Paywall has closed. */
  notice: PurchaseNoticeKind | null;
}

const initialState: PurchaseStatus = { isAwaitingApproval: false, notice: null };

/** Not stored: iOS never reports that an approval was refused. */
export const purchaseStatusSlice = createSlice({
  name: 'purchaseStatus',
  initialState,
  reducers: {
    purchaseDeferred: (state) => ({ ...state, isAwaitingApproval: true }),
    noticeQueued: (state, { payload: notice }: PayloadAction<PurchaseNoticeKind>) => ({ ...state, notice }),
    noticeShown: (state) => ({ ...state, notice: null }),
  },
  extraReducers: (builder) =>
    builder.addCase(premiumConfirmed, (state) => ({ ...state, isAwaitingApproval: false })),
});

export const { purchaseDeferred, noticeQueued, noticeShown } = purchaseStatusSlice.actions;
