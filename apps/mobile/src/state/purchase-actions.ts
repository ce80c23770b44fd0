import { PREMIUM_PRODUCT_ID, type Billing, type BuyOutcome, type StoreProduct } from '@/services/billing';

import { premiumConfirmed, premiumRefunded } from './entitlement';
import { createAppAsyncThunk, type Thunk } from './store';

// Only the price has a timeout: buying and restoring wait for the player, who may be typing a password.
const PRICE_TIMEOUT_MS = 8000;

type RestoreOutcome = 'restored' | 'nothing' | 'failed';

const openCheckouts = new WeakMap<Billing, Promise<BuyOutcome>>();

function getTimestamp(): string {
  return new Date().toISOString();
}

/** Is rejected when the store is unreachable or slow. */
export const fetchPremiumProduct = createAppAsyncThunk(
  'purchase/fetchProduct',
  (_: void, { extra: { billing } }) =>
    new Promise<StoreProduct>((resolve, reject) => {
      const timeout = setTimeout(
        () => reject(new Error(`getProduct timed out after ${PRICE_TIMEOUT_MS} ms`)),
        PRICE_TIMEOUT_MS,
      );
      void billing
        .getProduct(PREMIUM_PRODUCT_ID)
        .then(resolve, reject)
        .finally(() => clearTimeout(timeout));
    }),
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
    if (outcome.status === 'success') dispatch(premiumConfirmed(getTimestamp()));
    return outcome;
  },
);

export const restorePremium = createAppAsyncThunk(
  'purchase/restore',
  async (_: void, { dispatch, extra: { billing } }): Promise<RestoreOutcome> => {
    const ownedIds = await billing.restore().catch(() => null);
    if (!ownedIds) return 'failed';
    if (!ownedIds.includes(PREMIUM_PRODUCT_ID)) return 'nothing';
    dispatch(premiumConfirmed(getTimestamp()));
    return 'restored';
  },
);

/** Queries the store silently. Only a reported refund revokes premium: an error or `unknown` never does. */
export const recheckPremium = createAppAsyncThunk(
  'purchase/recheck',
  async (_: void, { dispatch, getState, extra: { billing } }) => {
    const previous = getState().entitlement;
    const ownership = await billing.checkOwnership(PREMIUM_PRODUCT_ID);
    if (ownership === 'owned') dispatch(premiumConfirmed(getTimestamp()));
    // A purchase confirmed during the query is newer than the refund that it reports.
    const isCurrent = getState().entitlement === previous;
    if (ownership === 'refunded' && previous.premium && isCurrent) dispatch(premiumRefunded(getTimestamp()));
  },
);

/** Grants premium when a purchase completes later. Returns the unsubscribe function. */
export function watchPurchases(): Thunk<() => void> {
  return (dispatch, _getState, { billing }) =>
    billing.onPurchase((productId) => {
      if (productId === PREMIUM_PRODUCT_ID) dispatch(premiumConfirmed(getTimestamp()));
    });
}
