import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';

import { displayToast } from '@/components/toasts';
import { isolateDirection } from '@/i18n/format';
import { useTranslation } from '@/i18n/use-translation';
import type { BuyFailure } from '@/services/billing';
import { useAppDispatch } from '@/state/hooks';
import { buyPremium, fetchPremiumProduct } from '@/state/purchase-actions';

type OfferState =
  { step: 'loading' | 'unavailable' | 'waiting' } | { step: 'ready' | 'buying'; price: string };

export interface Offer {
  state: OfferState;
  startPurchase(): Promise<void>;
  reloadPrice(): void;
}

function showFailure(t: TFunction, { reason, message }: BuyFailure): void {
  if (reason === 'unavailable') displayToast('error', t('paywall.unavailable'));
  else if (reason) displayToast('error', t(`paywall.failure.${reason}`));
  else displayToast('error', t('paywall.failure.other'), message ? isolateDirection(message) : undefined);
}

/** Tracks a purchase from the price request to the store's outcome. */
export function useOffer(): Offer {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<OfferState>({ step: 'loading' });

  useEffect(() => {
    if (state.step !== 'loading') return;
    dispatch(fetchPremiumProduct())
      .unwrap()
      .then(
        ({ localizedPrice }) => setState({ step: 'ready', price: localizedPrice }),
        () => setState({ step: 'unavailable' }),
      );
  }, [dispatch, state.step]);

  async function startPurchase(): Promise<void> {
    if (state.step !== 'ready') return;
    setState({ ...state, step: 'buying' });
    const outcome = await dispatch(buyPremium()).unwrap();
    setState(outcome.status === 'pending' ? { step: 'waiting' } : state);
    if (outcome.status === 'failed') showFailure(t, outcome);
  }

  return { state, startPurchase, reloadPrice: () => setState({ step: 'loading' }) };
}
