import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Cue } from '@/rules/cues';

export function pulse(cue: Cue): void {
  if (Platform.OS === 'web') return;
  if (cue === 'wrong') void notificationAsync(NotificationFeedbackType.Error);
  else if (cue === 'reward') void notificationAsync(NotificationFeedbackType.Success);
  else if (cue === 'switch') void impactAsync(ImpactFeedbackStyle.Heavy);
  else if (cue === 'right') void impactAsync(ImpactFeedbackStyle.Light);
  else void selectionAsync();
}
