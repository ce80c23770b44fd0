import { useEffect } from 'react';
import { AppState, BackHandler, Platform } from 'react-native';

/** Pauses when the app leaves the front, when Android's shade covers it, and on Android's Back. */
export function useAutoPause(pause: () => void): void {
  useEffect(() => {
    const subscriptions = [AppState.addEventListener('change', (state) => state !== 'active' && pause())];
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', pause),
        BackHandler.addEventListener('hardwareBackPress', () => {
          pause();
          return true;
        }),
      );
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [pause]);
}
