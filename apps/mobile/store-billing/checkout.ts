import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type ExpoPurchaseError,
  type Purchase,
} from 'expo-iap';

import { STORE_UNAVAILABLE, type BuyOutcome } from '@/services/billing';

import { getFailureReason } from './failure-reason';
import { acknowledge, connect, isPaid, isPending, isRefunded, listProductPurchases } from './purchases';

// How long a request that resolved without a purchase waits for an event, so that `buy` always settles.
const EVENT_TIMEOUT_MS = 60_000;

interface SheetResult {
  purchase?: Purchase;
  error?: ExpoPurchaseError;
}

/** Opens the store's payment sheet. It answers by an event, by the promise or by both: the first counts. */
function openPaymentSheet(productId: string): Promise<SheetResult> {
  return new Promise((resolve) => {
    let isSettled = false;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const listeners = [
      purchaseUpdatedListener(handlePurchase),
      purchaseErrorListener((error) => {
        // iOS reports a failed price fetch here too.
        if (error.code !== ErrorCode.QueryProduct) settle({ error });
      }),
    ];

    function settle(result: SheetResult): void {
      isSettled = true;
      clearTimeout(timeout);
      listeners.forEach((listener) => listener.remove());
      resolve(result);
    }

    function handlePurchase(purchase: Purchase | null): void {
      if (purchase?.productId === productId && !isRefunded(purchase)) settle({ purchase });
    }

    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: productId }, google: { skus: [productId] } },
    }).then(
      (result) => {
        [result].flat().forEach(handlePurchase);
        if (!isSettled) timeout = setTimeout(() => settle({}), EVENT_TIMEOUT_MS);
      },
      (error: ExpoPurchaseError) => settle({ error }),
    );
  });
}

function getOutcome(purchases: Purchase[], fallback: BuyOutcome): BuyOutcome {
  if (purchases.some(isPaid)) return { status: 'success' };
  return purchases.some(isPending) ? { status: 'pending' } : fallback;
}

async function getErrorOutcome(error: ExpoPurchaseError, productId: string): Promise<BuyOutcome> {
  const failure: BuyOutcome = { status: 'failed', message: error.message, reason: getFailureReason(error) };
  switch (error.code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
      return getOutcome(await listProductPurchases(productId), failure);
    default:
      return failure;
  }
}

export async function buyProduct(productId: string): Promise<BuyOutcome> {
  try {
    await connect();
    const { purchase, error } = await openPaymentSheet(productId);
    if (error) return await getErrorOutcome(error, productId);
    if (!purchase) return getOutcome(await listProductPurchases(productId), STORE_UNAVAILABLE);
    acknowledge(purchase);
    return getOutcome([purchase], STORE_UNAVAILABLE);
  } catch {
    return STORE_UNAVAILABLE;
  }
}
