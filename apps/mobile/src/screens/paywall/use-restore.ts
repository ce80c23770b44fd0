import { useState } from 'react';

import { displayToast } from '@/components/toasts';
import { useTranslation } from '@/i18n/use-translation';
import { useAppDispatch } from '@/state/hooks';
import { restorePremium } from '@/state/purchase-actions';

/** Restores the purchase, or shows the reason in a toast. `PurchaseNotice` reports a success. */
export function useRestore(): { isRestoring: boolean; restorePurchase(): Promise<void> } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchase(): Promise<void> {
    setIsRestoring(true);
    const outcome = await dispatch(restorePremium()).unwrap();
    setIsRestoring(false);
    if (outcome === 'pending') displayToast('info', t('paywall.waiting'));
    if (outcome === 'nothing') displayToast('info', t('paywall.nothingToRestore'));
    if (outcome === 'failed') displayToast('error', t('paywall.restoreFailed'));
  }

  return { isRestoring, restorePurchase };
}
