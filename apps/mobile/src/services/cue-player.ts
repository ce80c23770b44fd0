import { useEffect, useRef } from 'react';

import type { Cue } from '@/rules/cues';

import { playHaptic } from './haptics';
import { loadSounds } from './sound';
import type { SoundSet } from './sound-files';

export interface CueSettings {
  sound: boolean;
  haptics: boolean;
}

/** Pass `vibrates: false` for a cue that the player did not cause. */
export type PlayCue = (cue: Cue, options?: { vibrates: boolean }) => void;

/**
 * Loads the sounds of `cues` while the component is mounted, and applies the sound and haptics settings.
 * A new `cues` array reloads them.
 */
export function useCuePlayer(cues: readonly Cue[], { sound, haptics }: CueSettings): PlayCue {
  const soundsRef = useRef<SoundSet | null>(null);
  useEffect(() => {
    if (!sound) return;
    const sounds = loadSounds(new Set(cues));
    soundsRef.current = sounds;
    return () => sounds.release();
  }, [cues, sound]);

  return (cue, options) => {
    soundsRef.current?.play(cue);
    if (haptics && options?.vibrates !== false) playHaptic(cue);
  };
}
