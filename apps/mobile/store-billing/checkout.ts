import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type ExpoPurchaseError,
  type Purchase,
} from 'expo-iap';

import type { BuyOutcome } from '@/services/billing';

import { acknowledge, connect, isPaid, isRefunded, purchasesOf } from './purchases';

// How long a request that came back empty waits for an event, so that Buy is never busy for good.
const EVENT_PATIENCE_MS = 60_000;

interface SheetAnswer {
  purchase?: Purchase;
  error?: ExpoPurchaseError;
}

/** Opens the store's payment sheet. It answers by an event, by the promise or by both: the first counts. */
function openPaymentSheet(productId: string): Promise<SheetAnswer> {
  return new Promise((resolve) => {
    let settled = false;
    let patience: ReturnType<typeof setTimeout> | undefined;
    const listeners = [
      purchaseUpdatedListener(hear),
      purchaseErrorListener((error) => {
        // iOS reports a failed price fetch here too.
        if (error.code !== ErrorCode.QueryProduct) settle({ error });
      }),
    ];

    function settle(answer: SheetAnswer): void {
      settled = true;
      clearTimeout(patience);
      listeners.forEach((listener) => listener.remove());
      resolve(answer);
    }

    function hear(purchase: Purchase | null): void {
      if (purchase?.productId === productId && !isRefunded(purchase)) settle({ purchase });
    }

    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: productId }, google: { skus: [productId] } },
    }).then(
      (result) => {
        [result].flat().forEach(hear);
        if (!settled) patience = setTimeout(() => settle({}), EVENT_PATIENCE_MS);
      },
      (error: ExpoPurchaseError) => settle({ error }),
    );
  });
}

function outcomeOf(purchases: Purchase[], otherwise: BuyOutcome): BuyOutcome {
  if (purchases.some(isPaid)) return { status: 'success' };
  return purchases.some(({ purchaseState }) => purchaseState === 'pending')
    ? { status: 'pending' }
    : otherwise;
}

async function outcomeOfError({ code, message }: ExpoPurchaseError, productId: string): Promise<BuyOutcome> {
  switch (code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
      return outcomeOf(await purchasesOf(productId), { status: 'failed', message });
    default:
      return { status: 'failed', message };
  }
}

const NO_ANSWER: BuyOutcome = { status: 'failed', message: '' };

export async function checkOut(productId: string): Promise<BuyOutcome> {
  try {
    await connect();
    const { purchase, error } = await openPaymentSheet(productId);
    if (error) return await outcomeOfError(error, productId);
    if (!purchase) return outcomeOf(await purchasesOf(productId), NO_ANSWER);
    acknowledge(purchase);
    return outcomeOf([purchase], NO_ANSWER);
  } catch {
    return NO_ANSWER;
  }
}
