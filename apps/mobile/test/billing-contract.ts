import { PREMIUM_PRODUCT_ID as PREMIUM, STORE_UNAVAILABLE, type Billing } from '@/services/billing';

/** A Billing, and functions that script its store. */
interface StoreUnderTest {
  billing: Billing;
  price: string;
  cancelNext(): void;
  declineNext(message: string): void;
  holdNext(): void;
  approve(): void;
  ownAlready(): void;
  goOffline(): void;
}

/** What the app expects of every Billing. */
export function describeBillingContract(name: string, open: () => StoreUnderTest) {
  describe(`the Billing contract: ${name}`, () => {
    let store: StoreUnderTest;
    let billing: Billing;
    beforeEach(() => {
      store = open();
      billing = store.billing;
    });

    async function expectOwned(owned: boolean) {
      expect(await billing.checkOwnership(PREMIUM)).toBe(owned ? 'owned' : 'unknown');
      expect(await billing.restore()).toEqual(owned ? [PREMIUM] : []);
    }

    test("a product has the store's price", async () => {
      expect(await billing.getProduct(PREMIUM)).toEqual({ productId: PREMIUM, localizedPrice: store.price });
    });

    test('an unknown product is rejected', async () => {
      await expect(billing.getProduct('unknown')).rejects.toThrow('does not sell');
    });

    test('a bought product is owned, and no other', async () => {
      await expectOwned(false);
      expect(await billing.buy(PREMIUM)).toEqual({ status: 'success' });
      await expectOwned(true);
      expect(await billing.checkOwnership('other')).toBe('unknown');
    });

    test('a cancelled purchase is not owned', async () => {
      store.cancelNext();
      expect(await billing.buy(PREMIUM)).toEqual({ status: 'cancelled' });
      await expectOwned(false);
    });

    test("a declined purchase carries the store's message", async () => {
      store.declineNext('Card expired');
      expect(await billing.buy(PREMIUM)).toEqual({ status: 'failed', message: 'Card expired' });
      await expectOwned(false);
    });

    test('a pending purchase is owned, and reported, only once it is approved', async () => {
      const listener = jest.fn();
      billing.onPurchase(listener);
      store.holdNext();
      expect(await billing.buy(PREMIUM)).toEqual({ status: 'pending' });
      // Not every store lists a pending purchase.
      expect(await billing.checkOwnership(PREMIUM)).toMatch(/^(unknown|pending)$/);
      expect(await billing.restore()).toEqual([]);
      expect(listener).not.toHaveBeenCalled();
      store.approve();
      expect(listener.mock.calls).toEqual([[PREMIUM]]);
      await expectOwned(true);
    });

    test('an unsubscribed listener is not called', async () => {
      const listener = jest.fn();
      const stop = billing.onPurchase(listener);
      store.holdNext();
      await billing.buy(PREMIUM);
      stop();
      store.approve();
      expect(listener).not.toHaveBeenCalled();
    });

    test('restore finds a purchase from an earlier install', async () => {
      store.ownAlready();
      expect(await billing.restore()).toEqual([PREMIUM]);
    });

    test('with no store, buying fails and the other requests reject', async () => {
      store.goOffline();
      expect(await billing.buy(PREMIUM)).toEqual(STORE_UNAVAILABLE);
      await expect(billing.getProduct(PREMIUM)).rejects.toThrow();
      await expect(billing.restore()).rejects.toThrow();
      await expect(billing.checkOwnership(PREMIUM)).rejects.toThrow();
    });
  });
}
