import { Platform } from 'react-native';

import { PREMIUM_PRODUCT_ID } from '@/services/billing';

type System = 'ios' | 'android';
type Fields = Record<string, any>;

// expo-iap drops an iOS event whose transaction id it has seen, even in an earlier test.
let lastTransactionId = 0;

/**
 * A fake of expo-iap's native module, written from its Swift and Kotlin sources. The library's own JavaScript runs
 * on top of it, and so checks the shape of every request.
 */
class FakeIapModule {
  purchases: Fields[] = [];
  /** How the payment sheet ends: with a purchase in this state, or with this error. */
  sheet: { purchaseState: string } | { code: string; message: string } = { purchaseState: 'purchased' };
  answersBy: ('event' | 'promise')[] = ['event', 'promise'];
  /** Calls that reject. */
  failing: string[] = [];
  restricted = false;
  /** The device lists no purchase. On iOS, a restore ends that. */
  coldCache = false;
  refusesAcknowledgement = false;
  connected = false;
  /** Purchases that are announced as soon as the app connects. */
  heldBack: Fields[] = [];
  readonly calls: string[] = [];
  readonly listeners = new Set<{ event: string; listener(payload: Fields): void }>();
  private readonly finished = new Set<string>();

  constructor(readonly system: System) {}

  addPurchase(fields: Fields = {}) {
    const id = String(++lastTransactionId);
    const purchase: Fields = {
      id,
      transactionId: id,
      purchaseToken: `token-${id}`,
      productId: PREMIUM_PRODUCT_ID,
      purchaseState: 'purchased',
      transactionDate: Date.now(),
      quantity: 1,
      isAutoRenewing: false,
      ...(this.system === 'ios' ? { store: 'apple' } : { store: 'google', isAcknowledgedAndroid: false }),
      ...fields,
    };
    this.purchases.push(purchase);
    return purchase;
  }

  /** Ask to Buy on iOS; a slow payment method on Android. */
  needApproval() {
    this.sheet =
      this.system === 'ios'
        ? { code: 'deferred-payment', message: 'Deferred' }
        : { purchaseState: 'pending' };
  }

  approve() {
    const purchase = this.system === 'ios' ? this.addPurchase() : this.purchases[0];
    purchase.purchaseState = 'purchased';
    this.emit('purchase-updated', purchase);
  }

  emit(event: 'purchase-updated' | 'purchase-error', payload: Fields) {
    for (const entry of [...this.listeners]) if (entry.event === event) entry.listener({ ...payload });
  }

  /** The ids of the products whose purchase the app has finished. */
  acknowledged() {
    return this.purchases.filter(({ id }) => this.finished.has(id)).map(({ productId }) => productId);
  }

  async answer(call: NativeCall, args: unknown[]) {
    this.calls.push(call);
    if (call !== 'initConnection' && !this.connected)
      throw nativeError({ code: 'not-prepared', message: call });
    if (this.failing.includes(call)) {
      const error = {
        code: call === 'fetchProducts' ? 'query-product' : 'network-error',
        message: 'No network',
      };
      if (this.system === 'ios' && call === 'fetchProducts') this.emit('purchase-error', error);
      throw nativeError(error);
    }
    return Reflect.apply(this[call], this, args);
  }

  initConnection() {
    if (this.restricted && this.system === 'android')
      throw nativeError({ code: 'init-connection', message: '' });
    this.connected = !this.restricted;
    this.heldBack.splice(0).forEach((purchase) => this.emit('purchase-updated', purchase));
    return this.connected;
  }

  fetchProducts(iosRequest: { skus: string[] }, skus = iosRequest.skus) {
    return skus
      .map((id) => ({ id, platform: this.system, displayPrice: id === PREMIUM_PRODUCT_ID ? '4,99 €' : '' }))
      .filter(({ displayPrice }) => displayPrice || this.system === 'android');
  }

  requestPurchase({ request, skus }: Fields) {
    const byEvent = this.answersBy.includes('event');
    const byPromise = this.answersBy.includes('promise');
    if ('code' in this.sheet) {
      if (byEvent) this.emit('purchase-error', this.sheet);
      if (byPromise) throw nativeError(this.sheet);
    } else {
      const productId = this.system === 'ios' ? request.apple.sku : skus[0];
      const purchase = { ...this.addPurchase({ ...this.sheet, productId }) };
      if (byEvent) this.emit('purchase-updated', purchase);
      if (byPromise) return this.system === 'ios' ? purchase : [purchase];
    }
    return this.system === 'ios' ? null : [];
  }

  getAvailableItems(_options: unknown, onlyActive?: boolean) {
    if (this.coldCache) return [];
    return this.purchases.filter((purchase) => !(onlyActive && purchase.revocationDateIOS));
  }

  syncIOS() {
    this.coldCache = false;
    return true;
  }

  finishTransaction({ id }: Fields, isConsumable: boolean) {
    if (!isConsumable && !this.refusesAcknowledgement) this.finished.add(id);
  }

  acknowledgePurchaseAndroid(token: string) {
    const purchase = this.purchases.find(({ purchaseToken }) => purchaseToken === token);
    if (!purchase || this.refusesAcknowledgement) return;
    purchase.isAcknowledgedAndroid = true;
    this.finished.add(purchase.id);
  }
}

function nativeError(error: { code: string; message: string }) {
  return Object.assign(new Error(`OPENIAP_ERROR_JSON:${JSON.stringify(error)}`), { code: error.code });
}

export const NATIVE_CALLS = [
  'initConnection',
  'fetchProducts',
  'requestPurchase',
  'getAvailableItems',
  'syncIOS',
  'finishTransaction',
  'acknowledgePurchaseAndroid',
] as const;

type NativeCall = (typeof NATIVE_CALLS)[number];

// expo-iap keeps the first module that it finds, so that one forwards to the current test's fake.
let current: FakeIapModule;

const forwarder = {
  ...Object.fromEntries(
    NATIVE_CALLS.map((call) => [call, (...args: unknown[]) => current.answer(call, args)]),
  ),
  addListener: (event: string, listener: (payload: Fields) => void) => {
    const entry = { event, listener };
    current.listeners.add(entry);
    return { remove: () => current.listeners.delete(entry) };
  },
};

/** Makes the test run on `system`, with a fresh store. */
export function installFakeIap(system: System) {
  Platform.OS = system;
  current = new FakeIapModule(system);
  globalThis.expo.modules = { ...globalThis.expo.modules, ExpoIap: forwarder };
  return current;
}
