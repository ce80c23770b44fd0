import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { toast } from '@/components/toasts';
import { useAppSelector, useAppDispatch } from '@/state/hooks';
import { syncWithStorage } from '@/state/saver';
import type { FaultKind } from '@/state/stored/shelf';

const RETRY_MS = 5000;

/** Leaves the splash screen up until the first read has ended, so that no screen flashes its defaults. */
export function WhenLoaded({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector((state) => state.saving.loaded) ? children : null;
}

/** Tells the player of storage faults, and keeps trying until they have passed. */
export function StorageNotices(): null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const fault = useAppSelector((state) => state.saving.fault);
  const foundDamage = useAppSelector((state) => state.saving.foundDamage);
  const tell = useEffectEvent((kind: FaultKind | 'damaged') => toast('error', t(`storage.fault.${kind}`)));

  useEffect(() => {
    if (foundDamage) tell('damaged');
  }, [foundDamage]);

  useEffect(() => {
    if (!fault) return;
    tell(fault.kind);
    if (fault.kind === 'newer') return;
    const timer = setInterval(() => void dispatch(syncWithStorage()), RETRY_MS);
    return () => clearInterval(timer);
  }, [fault, dispatch]);

  useEffect(() => {
    // Leaving is the last chance to save; on return, another browser tab may have been played in.
    const subscription = AppState.addEventListener('change', () => void dispatch(syncWithStorage()));
    return () => subscription.remove();
  }, [dispatch]);

  return null;
}
