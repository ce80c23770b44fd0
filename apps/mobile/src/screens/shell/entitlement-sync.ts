import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/state/hooks';
import { recheckPremium, watchPurchases } from '@/state/purchase-actions';

/** Synchronizes the entitlement with the store: at launch, on each return to the app, and when a purchase completes. */
export function EntitlementSync(): null {
  const dispatch = useAppDispatch();
  useEffect(() => {
    // Listen first: connecting to the store releases the purchases that it was holding.
    const unsubscribe = dispatch(watchPurchases());
    void dispatch(recheckPremium());
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void dispatch(recheckPremium());
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [dispatch]);
  return null;
}
