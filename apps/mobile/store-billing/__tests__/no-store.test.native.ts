import { purchaseUpdatedListener } from 'expo-iap';

import { PREMIUM_PRODUCT_ID as PREMIUM, STORE_UNAVAILABLE } from '@/services/billing';

import { storeBilling } from '..';

test('without the native module, as in a browser or Expo Go, the store is merely unavailable', async () => {
  expect(() => purchaseUpdatedListener(() => {})).toThrow('ExpoIap');
  expect(() => storeBilling.onPurchase(() => {})()).not.toThrow();
  expect(await storeBilling.buy(PREMIUM)).toEqual(STORE_UNAVAILABLE);
  await expect(storeBilling.getProduct(PREMIUM)).rejects.toThrow('ExpoIap');
  await expect(storeBilling.restore()).rejects.toThrow('ExpoIap');
  await expect(storeBilling.checkOwnership(PREMIUM)).rejects.toThrow('ExpoIap');
});
