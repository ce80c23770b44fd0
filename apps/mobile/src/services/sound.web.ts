// Browsers reject play() before the first touch and for a file that failed to load. expo-audio leaves that unhandled.
import { Asset } from 'expo-asset';

import type { Cue } from '@/rules/cues';

import { SOUND_FILES, type SoundSet } from './sound-files';

export function loadSounds(cues: ReadonlySet<Cue>): SoundSet {
  const elements = new Map<Cue, HTMLAudioElement>();
  for (const cue of cues) elements.set(cue, new Audio(Asset.fromModule(SOUND_FILES[cue]).uri));

  return {
    play(cue) {
      const element = elements.get(cue);
      if (!element) return;
      element.currentTime = 0;
      element.play().catch(() => undefined);
    },
    release: () => elements.clear(),
  };
}
