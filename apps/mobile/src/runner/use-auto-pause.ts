import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState, BackHandler, Platform } from 'react-native';

/** Calls `pause` when the app or the screen loses focus, and on Android's Back button. */
export function useAutoPause(pause: () => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      pause();
      return;
    }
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
  }, [isFocused, pause]);
}
