import type { Cue } from '@/rules/cues';

import { pulse } from './haptics';
import { loadSounds, sound } from './sound';

export interface Senses {
  sound: boolean;
  haptics: boolean;
}

/** The one place where the sound and haptics settings apply. */
export function cuePlayer(senses: Senses): (cue: Cue) => void {
  if (senses.sound) loadSounds();
  return (cue) => {
    if (senses.sound) sound(cue);
    if (senses.haptics) pulse(cue);
  };
}
