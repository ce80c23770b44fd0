import { PREMIUM_PRODUCT_ID as PREMIUM, STORE_UNAVAILABLE } from '@/services/billing';

import { storeBilling as billing } from '..';
import appConfig from '../../app.json';
import { describeBillingContract } from '../../test/billing-contract';
import { installFakeIap, NATIVE_CALLS } from '../../test/fake-iap-module';

const SUCCESS = { status: 'success' };
const PENDING = { status: 'pending' };
const CANCEL = { code: 'user-cancelled', message: 'Cancelled' };
const ALREADY_OWNED = { code: 'already-owned', message: 'You already own this item' };
const REFUNDED = { revocationDateIOS: Date.parse('2026-06-01') };

const advanceTime = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let iap;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the plugin is bare, so no hosted service is configured', () => {
  expect(appConfig.expo.plugins).toContain('expo-iap');
});

describe.each(['ios', 'android'])('on %s', (system) => {
  const finishCall = system === 'ios' ? 'finishTransaction' : 'acknowledgePurchaseAndroid';
  beforeEach(() => {
    iap = installFakeIap(system);
  });

  describeBillingContract('expo-iap', () => ({
    billing,
    price: '4,99 €',
    cancelNext: () => (iap.sheet = CANCEL),
    declineNext: (message) => (iap.sheet = { code: 'purchase-error', message }),
    holdNext: () => iap.needApproval(),
    approve: () => iap.approve(),
    ownAlready: () => iap.addPurchase(),
    goOffline: () => (iap.failing = NATIVE_CALLS),
  }));

  test.each(['getProduct', 'buy', 'restore', 'checkOwnership'])('%s connects every time', async (call) => {
    const first = await billing[call](PREMIUM);
    iap.connected = false;
    expect(await billing[call](PREMIUM)).toEqual(first);
    expect(iap.connected).toBe(true);
  });

  test('where payments are restricted, nothing is offered or requested', async () => {
    iap.restricted = true;
    await expect(billing.getProduct(PREMIUM)).rejects.toThrow();
    expect(await billing.buy(PREMIUM)).toEqual(STORE_UNAVAILABLE);
    expect(iap.calls).toEqual(['initConnection', 'initConnection']);
  });

  describe.each([[['event']], [['promise']], [['event', 'promise']]])(
    'when the answer comes by %j',
    (ways) => {
      test.each([
        [{ purchaseState: 'purchased' }, SUCCESS],
        [CANCEL, { status: 'cancelled' }],
        [{ code: 'deferred-payment', message: 'Deferred' }, PENDING],
        [{ purchaseState: 'pending' }, PENDING],
        [{ purchaseState: 'unknown' }, STORE_UNAVAILABLE],
        [
          { code: 'purchase-error', message: 'Declined' },
          { status: 'failed', message: 'Declined' },
        ],
      ])('%j is %j, and leaves nothing running', async (sheet, outcome) => {
        Object.assign(iap, { sheet, answersBy: ways });
        expect(await billing.buy(PREMIUM)).toEqual(outcome);
        await advanceTime();
        expect(iap.calls.filter((call) => call === finishCall)).toHaveLength(outcome === SUCCESS ? 1 : 0);
        expect(iap.listeners.size).toBe(0);
        expect(jest.getTimerCount()).toBe(0);
      });
    },
  );

  test('after an empty promise, the event for this product decides', async () => {
    iap.answersBy = [];
    const outcome = billing.buy(PREMIUM);
    await advanceTime(30_000);
    iap.emit('purchase-updated', iap.addPurchase({ productId: 'other' }));
    iap.emit('purchase-updated', iap.addPurchase({ purchaseState: 'pending' }));
    expect(await outcome).toEqual(PENDING);
  });

  test('after an empty promise and no event, it asks what is owned', async () => {
    iap.answersBy = [];
    const outcome = billing.buy(PREMIUM);
    await advanceTime(60_000);
    expect(await outcome).toEqual(SUCCESS);
  });

  test('a price fetch that fails during a purchase does not fail the purchase', async () => {
    Object.assign(iap, { answersBy: [], failing: ['fetchProducts'] });
    const outcome = billing.buy(PREMIUM);
    await advanceTime();
    await expect(billing.getProduct(PREMIUM)).rejects.toThrow('No network');
    iap.emit('purchase-updated', iap.purchases[0]);
    expect(await outcome).toEqual(SUCCESS);
  });

  test.each([
    [['purchased'], SUCCESS],
    [['pending'], PENDING],
    [[], { status: 'failed', message: ALREADY_OWNED.message, reason: 'owned' }],
  ])('"already owned" with the purchases %j is %j', async (states, outcome) => {
    states.forEach((purchaseState) => iap.addPurchase({ purchaseState }));
    iap.sheet = ALREADY_OWNED;
    expect(await billing.buy(PREMIUM)).toEqual(outcome);
  });

  test.each([
    [{ code: 'billing-unavailable' }, 'account'],
    [
      { code: 'billing-unavailable', subResponseCodeAndroid: 'payment-declined-due-to-insufficient-funds' },
      'declined',
    ],
    [{ code: 'iap-not-available' }, 'restricted'],
    [{ code: 'network-error' }, 'network'],
    [{ code: 'item-unavailable' }, 'product'],
    [{ code: 'transaction-validation-failed' }, 'unverified'],
    [{ code: 'service-disconnected' }, 'unavailable'],
    [{ code: 'unknown' }, undefined],
  ])('the error %j has the reason %s', async (error, expectedReason) => {
    iap.sheet = { ...error, message: 'Billing API version is not supported' };
    expect((await billing.buy(PREMIUM)).reason).toBe(expectedReason);
  });

  test('a purchase is finished as a non-consumable', async () => {
    await billing.buy(PREMIUM);
    expect(iap.acknowledged()).toEqual([PREMIUM]);
  });

  test('a pending purchase is acknowledged on approval, and not before', async () => {
    billing.onPurchase(() => {});
    iap.needApproval();
    await billing.buy(PREMIUM);
    await billing.checkOwnership(PREMIUM);
    expect(iap.calls).not.toContain(finishCall);
    iap.approve();
    expect(iap.acknowledged()).toEqual([PREMIUM]);
  });

  test.each([
    ['silently refused', { refusesAcknowledgement: true }],
    ['rejected', { failing: [finishCall] }],
  ])('a %s acknowledgement costs no purchase, and the next check repeats it', async (_how, fault) => {
    Object.assign(iap, fault);
    expect(await billing.buy(PREMIUM)).toEqual(SUCCESS);
    expect(iap.acknowledged()).toEqual([]);
    Object.assign(iap, { refusesAcknowledgement: false, failing: [] });
    await billing.checkOwnership(PREMIUM);
    expect(iap.acknowledged()).toEqual([PREMIUM]);
  });

  test('a purchase that sent no event is found with no sign-in', async () => {
    iap.addPurchase();
    expect(await billing.checkOwnership(PREMIUM)).toBe('owned');
    expect(iap.calls).toEqual(['initConnection', 'getAvailableItems', finishCall]);
  });

  test('an empty list is no proof of a refund', async () => {
    await billing.buy(PREMIUM);
    iap.coldCache = true;
    expect(await billing.checkOwnership(PREMIUM)).toBe('unknown');
  });

  test('a list that cannot be read is not an empty list', async () => {
    iap.failing = ['getAvailableItems'];
    await expect(billing.restore()).rejects.toThrow('No network');
  });
});

describe('only on iOS', () => {
  beforeEach(() => {
    iap = installFakeIap('ios');
  });

  test('restore syncs with the App Store before it asks what is owned', async () => {
    iap.addPurchase();
    iap.coldCache = true;
    expect(await billing.restore()).toEqual([PREMIUM]);
  });

  test('a failed sync fails the restore', async () => {
    iap.failing = ['syncIOS'];
    await expect(billing.restore()).rejects.toThrow('No network');
  });

  test('a revocation date proves a refund, and grants nothing by event or by restore', async () => {
    const listener = jest.fn();
    billing.onPurchase(listener);
    iap.emit('purchase-updated', iap.addPurchase(REFUNDED));
    expect(listener).not.toHaveBeenCalled();
    expect(await billing.checkOwnership(PREMIUM)).toBe('refunded');
    expect(await billing.restore()).toEqual([]);
  });

  test('buying again outweighs an earlier refund', async () => {
    iap.addPurchase(REFUNDED);
    await billing.buy(PREMIUM);
    expect(await billing.checkOwnership(PREMIUM)).toBe('owned');
  });
});

test('on Android, the silent check reports a pending purchase', async () => {
  iap = installFakeIap('android');
  iap.addPurchase({ purchaseState: 'pending' });
  expect(await billing.checkOwnership(PREMIUM)).toBe('pending');
});

test('on Android, an acknowledged purchase is not acknowledged again', async () => {
  iap = installFakeIap('android');
  iap.addPurchase({ isAcknowledgedAndroid: true });
  expect(await billing.checkOwnership(PREMIUM)).toBe('owned');
  expect(iap.calls).not.toContain('acknowledgePurchaseAndroid');
});
