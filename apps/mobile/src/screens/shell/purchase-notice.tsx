import { useEffect } from 'react';

import { displayToast } from '@/components/toasts';
import { useTranslation } from '@/i18n/use-translation';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { noticeShown } from '@/state/purchase-status';

/** Shows the queued toast for a purchase that was completed or restored. */
export function PurchaseNotice(): null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.purchaseStatus.notice);
  useEffect(() => {
    if (!notice) return;
    displayToast('success', t(`paywall.${notice}`));
    dispatch(noticeShown());
  }, [notice, dispatch, t]);
  return null;
}
