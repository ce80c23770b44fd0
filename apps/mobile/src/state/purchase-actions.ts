import { PREMIUM_PRODUCT_ID, type Billing, type BuyOutcome } from '@/services/billing';

import { premiumConfirmed, premiumRefunded, selectIsPremium } from './entitlement';
import { noticeQueued, purchaseDeferred } from './purchase-status';
import { createAppAsyncThunk, type Thunk } from './store';

const PRICE_TIMEOUT_MS = 8000;
// Long enough to sign in. Buying has no timeout, since the payment sheet can stay open indefinitely.
const RESTORE_TIMEOUT_MS = 60_000;

type RestoreOutcome = 'restored' | 'pending' | 'nothing' | 'failed';

const openCheckouts = new WeakMap<Billing, Promise<BuyOutcome>>();

function getTimestamp(): string {
  return new Date().toISOString();
}

function rejectOnTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`Store request timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

/** The store reports a purchase many times, and only the first queues the thank-you. */
function grantPremium(): Thunk {
  return (dispatch, getState) => {
    if (!selectIsPremium(getState())) dispatch(noticeQueued('thanks'));
    dispatch(premiumConfirmed(getTimestamp()));
  };
}

/** Is rejected when the store is unreachable or slow. */
export const fetchPremiumProduct = createAppAsyncThunk(
  'purchase/fetchProduct',
  (_: void, { extra: { billing } }) =>
    rejectOnTimeout(billing.getProduct(PREMIUM_PRODUCT_ID), PRICE_TIMEOUT_MS),
);

/** While one purchase is in progress, another call joins it. */
export const buyPremium = createAppAsyncThunk(
  'purchase/buy',
  async (_: void, { dispatch, extra: { billing } }) => {
    const checkout =
      openCheckouts.get(billing) ??
      billing.buy(PREMIUM_PRODUCT_ID).finally(() => openCheckouts.delete(billing));
    openCheckouts.set(billing, checkout);
    const outcome = await checkout;
    if (outcome.status === 'success') dispatch(grantPremium());
    if (outcome.status === 'pending') dispatch(purchaseDeferred());
    return outcome;
  },
);

/** A purchase that the store finds after the timeout is still granted. */
export const restorePremium = createAppAsyncThunk(
  'purchase/restore',
  (_: void, { dispatch, getState, extra: { billing } }): Promise<RestoreOutcome> => {
    const request = billing.restore().then((ownedIds): RestoreOutcome => {
      if (!ownedIds.includes(PREMIUM_PRODUCT_ID)) {
        return getState().purchaseStatus.isAwaitingApproval ? 'pending' : 'nothing';
      }
      dispatch(premiumConfirmed(getTimestamp()));
      dispatch(noticeQueued('restored'));
      return 'restored';
    });
    return rejectOnTimeout(request, RESTORE_TIMEOUT_MS).catch(() => 'failed');
  },
);

/** Queries the store silently. Only a reported refund revokes premium: an error or `unknown` never does. */
export const recheckPremium = createAppAsyncThunk(
  'purchase/recheck',
  async (_: void, { dispatch, getState, extra: { billing } }) => {
    const previous = getState().entitlement;
    const ownership = await billing.checkOwnership(PREMIUM_PRODUCT_ID);
    if (ownership === 'owned') dispatch(grantPremium());
    if (ownership === 'pending') dispatch(purchaseDeferred());
    // A purchase confirmed during the query is newer than the refund that it reports.
    const isCurrent = getState().entitlement === previous;
    if (ownership === 'refunded' && previous.premium && isCurrent) dispatch(premiumRefunded(getTimestamp()));
  },
);

/** Grants premium when a purchase completes later. Returns the unsubscribe function. */
export function watchPurchases(): Thunk<() => void> {
  return (dispatch, _getState, { billing }) =>
    billing.onPurchase((productId) => {
      if (productId === PREMIUM_PRODUCT_ID) dispatch(grantPremium());
    });
}
