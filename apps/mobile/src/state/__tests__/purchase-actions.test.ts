import { PREMIUM_PRODUCT_ID as PREMIUM } from '@/services/billing';

import { BillingStandIn } from '../../../test/billing-stand-in';
import { openTestStore } from '../../../test/open-test-store';
import {
  buyPremium,
  fetchPremiumProduct,
  recheckPremium,
  restorePremium,
  watchPurchases,
} from '../purchase-actions';

const START = '2026-06-10T08:00:00.000Z';

let billing, dispatch, entitlement;

beforeEach(async () => {
  billing = new BillingStandIn();
  const store = await openTestStore({ billing });
  dispatch = store.dispatch;
  entitlement = () => store.getState().entitlement;
  jest.useFakeTimers({ now: Date.parse(START) });
});
afterEach(() => jest.useRealTimers());

describe('the price', () => {
  test('is waited for until 8 seconds are up', async () => {
    billing.script.delayMs = 7999;
    const product = dispatch(fetchPremiumProduct()).unwrap();
    await jest.advanceTimersByTimeAsync(7999);
    expect(await product).toEqual({ productId: PREMIUM, localizedPrice: '$4.99' });
  });

  test('is given up on at 8 seconds', async () => {
    billing.script.delayMs = 8001;
    const product = dispatch(fetchPremiumProduct()).unwrap();
    jest.advanceTimersByTime(8000);
    await expect(product).rejects.toMatchObject({ message: 'Store request timed out after 8000 ms' });
  });
});

describe('buying', () => {
  test('success grants premium, with its dates', async () => {
    expect(await dispatch(buyPremium()).unwrap()).toEqual({ status: 'success' });
    expect(entitlement()).toEqual({
      premium: true,
      productId: PREMIUM,
      purchasedAt: START,
      lastVerifiedAt: START,
    });
  });

  test.each([{ status: 'cancelled' }, { status: 'pending' }, { status: 'failed', message: 'Declined' }])(
    '$status changes nothing, and the player can buy again',
    async (outcome) => {
      const before = entitlement();
      billing.script.outcome = outcome;
      expect(await dispatch(buyPremium()).unwrap()).toEqual(outcome);
      expect(entitlement()).toBe(before);
      billing.script.outcome = { status: 'success' };
      await dispatch(buyPremium());
      expect(entitlement().premium).toBe(true);
    },
  );

  test('two taps share one purchase, however long it takes', async () => {
    const buy = jest.spyOn(billing, 'buy');
    billing.script.delayMs = 120_000;
    const outcomes = Promise.all([dispatch(buyPremium()).unwrap(), dispatch(buyPremium()).unwrap()]);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(await outcomes).toEqual([{ status: 'success' }, { status: 'success' }]);
    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('a purchase that completes later grants premium, if it is of premium', () => {
    dispatch(watchPurchases());
    billing.approve('other');
    expect(entitlement().premium).toBe(false);
    billing.approve();
    expect(entitlement().premium).toBe(true);
  });
});

test.each([
  [{ owned: [PREMIUM] }, 'restored'],
  [{ owned: ['other'] }, 'nothing'],
  [{ owned: [] }, 'nothing'],
  [{ owned: [PREMIUM], offline: true }, 'failed'],
])('restoring from the store %j ends in "%s"', async (script, outcome) => {
  Object.assign(billing.script, script);
  expect(await dispatch(restorePremium()).unwrap()).toBe(outcome);
  expect(entitlement().premium).toBe(outcome === 'restored');
});

describe('an owner', () => {
  beforeEach(async () => {
    await dispatch(buyPremium());
    await jest.advanceTimersByTimeAsync(60_000);
  });

  test('keeps the date of purchase when the store confirms it again', async () => {
    await dispatch(recheckPremium());
    expect(entitlement()).toMatchObject({ purchasedAt: START, lastVerifiedAt: '2026-06-10T08:01:00.000Z' });
  });

  test.each([{ offline: true }, { owned: [], cached: {} }])(
    'keeps premium with the store %j',
    async (script) => {
      Object.assign(billing.script, script);
      await dispatch(recheckPremium());
      await dispatch(restorePremium());
      expect(entitlement()).toMatchObject({ premium: true, lastVerifiedAt: START });
    },
  );

  test("loses premium on the store's word of a refund", async () => {
    billing.script.cached = { [PREMIUM]: 'refunded' };
    await dispatch(recheckPremium());
    expect(entitlement()).toMatchObject({ premium: false, purchasedAt: null });
  });

  test('keeps a purchase made while word of an older refund was on its way', async () => {
    let answer;
    jest.spyOn(billing, 'checkOwnership').mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const check = dispatch(recheckPremium());
    await dispatch(buyPremium());
    answer('refunded');
    await check;
    expect(entitlement().premium).toBe(true);
  });
});
