import { fetchProducts, purchaseUpdatedListener, restorePurchases } from 'expo-iap';

import type { Billing, Ownership, StoreProduct } from '@/services/billing';

import { buyProduct } from './checkout';
import {
  acknowledge,
  collectPurchases,
  connect,
  isPaid,
  isPending,
  isRefunded,
  listProductPurchases,
} from './purchases';

async function getProduct(productId: string): Promise<StoreProduct> {
  await connect();
  const products = await fetchProducts({ skus: [productId], type: 'in-app' });
  // An unknown product is an empty list on iOS, and a placeholder with no price on Android.
  const localizedPrice = products?.[0]?.displayPrice;
  if (!localizedPrice) throw new Error(`The store does not sell ${productId}`);
  return { productId, localizedPrice };
}

async function restore(): Promise<string[]> {
  await connect();
  await restorePurchases();
  return (await collectPurchases()).filter(isPaid).map(({ productId }) => productId);
}

async function checkOwnership(productId: string): Promise<Ownership> {
  const purchases = await listProductPurchases(productId);
  if (purchases.some(isPaid)) return 'owned';
  if (purchases.some(isPending)) return 'pending';
  return purchases.some(isRefunded) ? 'refunded' : 'unknown';
}

function onPurchase(listener: (productId: string) => void): () => void {
  try {
    const subscription = purchaseUpdatedListener((purchase) => {
      if (isPaid(purchase)) listener(purchase.productId);
      acknowledge(purchase);
    });
    return () => subscription.remove();
  } catch {
    // Browsers and Expo Go have no store to listen to.
    return () => {};
  }
}

/** Billing on StoreKit and Google Play. */
export const storeBilling: Billing = { getProduct, buy: buyProduct, restore, checkOwnership, onPurchase };
