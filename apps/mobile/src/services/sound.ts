import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import type { Cue } from '@/rules/cues';

import { SOUND_FILES, type SoundSet } from './sound-files';

/** Creates one native player for each cue, which blocks JavaScript. Do not call it during a render. */
export function loadSounds(cues: ReadonlySet<Cue>): SoundSet {
  void setAudioModeAsync({
    // On Android, false would also mute a phone on Vibrate, even with headphones.
    playsInSilentMode: Platform.OS === 'android',
    interruptionMode: 'mixWithOthers',
  });
  const players = new Map<Cue, AudioPlayer>();
  for (const cue of cues)
    players.set(cue, createAudioPlayer(SOUND_FILES[cue], { keepAudioSessionActive: true }));

  return {
    async play(cue) {
      await players.get(cue)?.seekTo(0);
      // The player may have been released during the seek.
      players.get(cue)?.play();
    },
    release() {
      players.forEach((player) => player.release());
      players.clear();
    },
  };
}
