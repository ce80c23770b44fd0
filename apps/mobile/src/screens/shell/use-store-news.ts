import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/state/hooks';
import { recheckPremium, watchPurchases } from '@/state/purchase-actions';

/** Keeps premium in step with the store: at launch, on each return to the app, and when a purchase completes. */
export function useStoreNews(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    // Listen first: connecting to the store releases the purchases that it was holding.
    const stopWatching = dispatch(watchPurchases());
    void dispatch(recheckPremium());
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void dispatch(recheckPremium());
    });
    return () => {
      stopWatching();
      foreground.remove();
    };
  }, [dispatch]);
}
