import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Cue } from '@/rules/cues';

// Android's Confirm and Reject effects throw before Android 11. These exist in every version.
const EFFECTS = {
  selection: { android: AndroidHaptics.Keyboard_Tap, playOnIos: () => selectionAsync() },
  impact: { android: AndroidHaptics.Virtual_Key, playOnIos: () => impactAsync(ImpactFeedbackStyle.Light) },
  success: {
    android: AndroidHaptics.Context_Click,
    playOnIos: () => notificationAsync(NotificationFeedbackType.Success),
  },
  error: {
    android: AndroidHaptics.Long_Press,
    playOnIos: () => notificationAsync(NotificationFeedbackType.Error),
  },
};

const CUE_EFFECTS: Partial<Record<Cue, keyof typeof EFFECTS>> = {
  right: 'impact',
  streak: 'impact',
  longStreak: 'impact',
  star: 'impact',
  reward: 'success',
  wrong: 'error',
};

export function playHaptic(cue: Cue): void {
  const { android, playOnIos } = EFFECTS[CUE_EFFECTS[cue] ?? 'selection'];
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(android) : playOnIos());
}
