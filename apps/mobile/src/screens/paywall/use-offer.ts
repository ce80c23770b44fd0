import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components/toasts';
import { useAppDispatch } from '@/state/hooks';
import { buyPremium, fetchPremiumProduct } from '@/state/purchase-actions';

type OfferState =
  { step: 'loading' | 'unavailable' | 'waiting' } | { step: 'ready' | 'buying'; price: string };

export interface Offer {
  state: OfferState;
  buy(): Promise<void>;
  tryAgain(): void;
}

/** The way from fetching the price to the store's answer. */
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

  const buy = async (): Promise<void> => {
    if (state.step !== 'ready') return;
    setState({ ...state, step: 'buying' });
    const outcome = await dispatch(buyPremium()).unwrap();
    setState(outcome.status === 'pending' ? { step: 'waiting' } : state);
    if (outcome.status === 'failed') toast('error', outcome.message || t('paywall.unavailable'));
  };

  return { state, buy, tryAgain: () => setState({ step: 'loading' }) };
}
