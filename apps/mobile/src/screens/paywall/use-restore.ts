import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components/toasts';
import { useAppDispatch } from '@/state/hooks';
import { restorePremium } from '@/state/purchase-actions';

const REPORTS = {
  restored: { kind: 'success', key: 'paywall.restored' },
  nothing: { kind: 'info', key: 'paywall.nothingToRestore' },
  failed: { kind: 'error', key: 'paywall.restoreFailed' },
} as const;

export interface Restorer {
  restoring: boolean;
  restore(): Promise<void>;
}

/** Restores the purchase, and says in a toast how it went. */
export function useRestore(): Restorer {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [restoring, setRestoring] = useState(false);
  const restore = async (): Promise<void> => {
    setRestoring(true);
    const { kind, key } = REPORTS[await dispatch(restorePremium()).unwrap()];
    setRestoring(false);
    toast(kind, t(key));
  };
  return { restoring, restore };
}
