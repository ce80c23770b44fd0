import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import type { Cue } from '@/rules/cues';

import { SOUND_FILES } from './sound-files';

const players = new Map<string, AudioPlayer>();

/** Loads every sound once, ahead of its first use, so that none comes late. */
export function loadSounds(): void {
  if (players.size > 0) return;
  // Until this mode is set, Android stops the player's own music.
  void setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  for (const [cue, file] of Object.entries(SOUND_FILES)) {
    players.set(cue, createAudioPlayer(file, { keepAudioSessionActive: true }));
  }
}

export function sound(cue: Cue): void {
  const player = players.get(String(cue));
  // Browsers refuse sound until the page has been touched, and throw on a file that they couldn't fetch.
  if (Platform.OS === 'web' && !(navigator.userActivation.hasBeenActive && player?.isLoaded)) return;
  // On Android, seekTo restarts a finished player, which would bypass the silent-mode check in play().
  if (Platform.OS === 'android') player?.pause();
  void player?.seekTo(0).then(() => player.play());
}
