import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState, BackHandler, Platform } from 'react-native';

import type { Run } from './run';
import { useRunState } from './use-run';

/** Pauses `run` when the app or the screen loses focus. Android's Back button pauses it, or resumes it. */
export function useAutoPause(run: Run): void {
  const isFocused = useIsFocused();
  const hasStarted = useRunState(run, ({ status }) => status !== 'idle');
  useEffect(() => {
    // The latest Back handler runs first. After a launch by link, the navigator adds its own in the mount commit.
    if (!hasStarted) return;
    if (!isFocused) {
      run.pause();
      return;
    }
    const subscriptions = [AppState.addEventListener('change', (state) => state !== 'active' && run.pause())];
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', run.pause),
        BackHandler.addEventListener('hardwareBackPress', () => {
          if (run.getState().status === 'paused') run.resume();
          else run.pause();
          return true;
        }),
      );
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [hasStarted, isFocused, run]);
}
