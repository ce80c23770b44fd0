import { ErrorCode, type ExpoPurchaseError } from 'expo-iap';

import type { FailureReason } from '@/services/billing';

const ERROR_CODES: Partial<Record<FailureReason, ErrorCode[]>> = {
  // Google Play also sends BillingUnavailable when it cannot charge the payment method.
  account: [ErrorCode.BillingUnavailable, ErrorCode.UserError],
  restricted: [ErrorCode.IapNotAvailable, ErrorCode.FeatureNotSupported],
  network: [ErrorCode.NetworkError, ErrorCode.ServiceTimeout],
  product: [ErrorCode.ItemUnavailable, ErrorCode.SkuNotFound, ErrorCode.SkuOfferMismatch],
  owned: [ErrorCode.AlreadyOwned, ErrorCode.DuplicatePurchase],
  unverified: [ErrorCode.PurchaseVerificationFailed, ErrorCode.TransactionValidationFailed],
};

/** On Android, an error's `message` is an English constant of the library, so the reason comes from its code. */
export function getFailureReason({
  code,
  subResponseCodeAndroid,
}: ExpoPurchaseError): FailureReason | undefined {
  if (subResponseCodeAndroid === 'payment-declined-due-to-insufficient-funds') return 'declined';
  if (!code || code === ErrorCode.PurchaseError || code === ErrorCode.Unknown) return undefined;
  const reasons = Object.keys(ERROR_CODES) as FailureReason[];
  return reasons.find((reason) => ERROR_CODES[reason]?.includes(code)) ?? 'unavailable';
}
