import type { Cue } from '@/rules/cues';

/** Made by `scripts/make-sounds.ts`. */
export const SOUND_FILES: Record<Cue, number> = {
  tap: require('../../assets/sounds/tap.wav'),
  tick: require('../../assets/sounds/tick.wav'),
  switch: require('../../assets/sounds/switch.wav'),
  right: require('../../assets/sounds/right.wav'),
  wrong: require('../../assets/sounds/wrong.wav'),
  reward: require('../../assets/sounds/reward.wav'),
  0: require('../../assets/sounds/tone-0.wav'),
  1: require('../../assets/sounds/tone-1.wav'),
  2: require('../../assets/sounds/tone-2.wav'),
  3: require('../../assets/sounds/tone-3.wav'),
  4: require('../../assets/sounds/tone-4.wav'),
  5: require('../../assets/sounds/tone-5.wav'),
  6: require('../../assets/sounds/tone-6.wav'),
  7: require('../../assets/sounds/tone-7.wav'),
  8: require('../../assets/sounds/tone-8.wav'),
  9: require('../../assets/sounds/tone-9.wav'),
  10: require('../../assets/sounds/tone-10.wav'),
  11: require('../../assets/sounds/tone-11.wav'),
  12: require('../../assets/sounds/tone-12.wav'),
  13: require('../../assets/sounds/tone-13.wav'),
  14: require('../../assets/sounds/tone-14.wav'),
  15: require('../../assets/sounds/tone-15.wav'),
};
