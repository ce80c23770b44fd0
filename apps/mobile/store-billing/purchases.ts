import { finishTransaction, getAvailablePurchases, initConnection, type Purchase } from 'expo-iap';

/** The connection can drop at any time, so every operation starts here. */
export async function connect(): Promise<void> {
  if (!(await initConnection())) throw new Error('Payments are restricted on this device');
}

export function isRefunded(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
}

/** Android lists unpaid purchases among the owned, and iOS leaves a refunded one in the state `purchased`. */
export function isPaid(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased' && !isRefunded(purchase);
}

export function isPending(purchase: Purchase): boolean {
  return purchase.purchaseState === 'pending';
}

/** Tells the store that a paid purchase was delivered, or Android refunds it in three days. Safe to repeat. */
export function acknowledge(purchase: Purchase): void {
  if (!isPaid(purchase) || ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)) return;
  // The player has paid, so nothing waits on this. If it fails, the next `collectPurchases` tries again.
  finishTransaction({ purchase, isConsumable: false }).catch(() => {});
}

/** Silently lists the account's purchases, and acknowledges those that still need it. */
export async function collectPurchases(): Promise<Purchase[]> {
  await connect();
  // By default iOS leaves refunded purchases out, and they are the only proof of a refund.
  const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  purchases.forEach(acknowledge);
  return purchases;
}

export async function listProductPurchases(productId: string): Promise<Purchase[]> {
  return (await collectPurchases()).filter((purchase) => purchase.productId === productId);
}
