import { PREMIUM_PRODUCT_ID, type Billing, type BuyOutcome, type StoreProduct } from '@/services/billing';

import { premiumConfirmed, premiumRefunded } from './entitlement';
import type { Thunk } from './store';

// Only the price has a time limit: buying and restoring wait for the player, who may be typing a password.
const PRICE_TIMEOUT_MS = 8000;

export type RestoreOutcome = 'restored' | 'nothing' | 'failed';

const openCheckouts = new WeakMap<Billing, Promise<BuyOutcome>>();

function now(): string {
  return new Date().toISOString();
}

/** Rejects when the store is unreachable or slow. */
export function fetchPremiumProduct(): Thunk<Promise<StoreProduct>> {
  return (_dispatch, _getState, { billing }) =>
    new Promise((resolve, reject) => {
      const timeout = setTimeout(() => reject(new Error('The store took too long')), PRICE_TIMEOUT_MS);
      void billing
        .getProduct(PREMIUM_PRODUCT_ID)
        .then(resolve, reject)
        .finally(() => clearTimeout(timeout));
    });
}

/** While one purchase is under way, another call joins it. */
export function buyPremium(): Thunk<Promise<BuyOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const checkout =
      openCheckouts.get(billing) ??
      billing.buy(PREMIUM_PRODUCT_ID).finally(() => openCheckouts.delete(billing));
    openCheckouts.set(billing, checkout);
    const outcome = await checkout;
    if (outcome.status === 'success') dispatch(premiumConfirmed(now()));
    return outcome;
  };
}

export function restorePremium(): Thunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const owned = await billing.restore().catch(() => null);
    if (!owned) return 'failed';
    if (!owned.includes(PREMIUM_PRODUCT_ID)) return 'nothing';
    dispatch(premiumConfirmed(now()));
    return 'restored';
  };
}

/** Asks the store silently. Only its word of a refund takes premium away: an error or no news never does. */
export function recheckPremium(): Thunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const before = getState().entitlement;
    const ownership = await billing.checkOwnership(PREMIUM_PRODUCT_ID).catch(() => null);
    if (ownership === 'owned') dispatch(premiumConfirmed(now()));
    // A purchase confirmed while the store was answering is newer than the refund it tells of.
    const isCurrent = getState().entitlement.lastVerifiedAt === before.lastVerifiedAt;
    if (ownership === 'refunded' && before.premium && isCurrent) dispatch(premiumRefunded(now()));
  };
}

/** Grants premium when a purchase completes later. Returns a way to stop. */
export function watchPurchases(): Thunk<() => void> {
  return (dispatch, _getState, { billing }) =>
    billing.onPurchase((productId) => {
      if (productId === PREMIUM_PRODUCT_ID) dispatch(premiumConfirmed(now()));
    });
}
