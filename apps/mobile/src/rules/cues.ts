/** A sound with its haptic feedback. A number is the tone of that Memory tile, from 0 to 15. */
export type Cue =
  'tap' | 'tick' | 'switch' | 'right' | 'streak' | 'longStreak' | 'wrong' | 'star' | 'reward' | number;
