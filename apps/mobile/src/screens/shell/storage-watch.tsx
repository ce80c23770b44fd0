import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { displayToast } from '@/components/toasts';
import { useTranslation } from '@/i18n/use-translation';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectDamage, selectIsLoaded, selectStorageError } from '@/state/storage-status';
import { flushStorage } from '@/state/store';
import type { StorageErrorKind } from '@/storage/storage-error';

import { getDamageMessage } from '../settings/error-message';

const RETRY_INTERVAL_MS = 5000;

/** Keeps the splash screen up until the store is loaded, so that no screen flashes its defaults. */
export function WhenLoaded({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector(selectIsLoaded) ? children : null;
}

/** Tells the player of damage and storage errors, and retries until an error clears. */
export function StorageNotices(): null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const error = useAppSelector(selectStorageError);
  const damage = useAppSelector(selectDamage);
  const showDamage = useEffectEvent((lostCount: number) =>
    displayToast('error', getDamageMessage(t, lostCount)),
  );
  const showError = useEffectEvent((kind: StorageErrorKind) =>
    displayToast('error', t(`storage.fault.${kind}`)),
  );

  useEffect(() => {
    if (damage) showDamage(damage.lostSessionCount);
  }, [damage]);

  useEffect(() => {
    if (!error) return;
    showError(error.kind);
    if (error.kind === 'newer') return;
    const retryFlush = (): void => void dispatch(flushStorage());
    const interval = setInterval(retryFlush, RETRY_INTERVAL_MS);
    // Moving to the background is the last chance to save, and the player may return with space freed.
    const subscription = AppState.addEventListener('change', retryFlush);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [error, dispatch]);

  return null;
}
