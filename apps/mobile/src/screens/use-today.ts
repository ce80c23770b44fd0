import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { dayOf, msUntilMidnight, type DayKey } from '@/rules/dates';

function onNewDay(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    clearTimeout(timer);
    timer = setTimeout(check, msUntilMidnight(new Date()));
    notify();
  };
  check();
  // Timers stand still while the app is in the background.
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

/** The local date, turning over at midnight with the app open. */
export function useToday(): DayKey {
  return useSyncExternalStore(onNewDay, () => dayOf(new Date()));
}
