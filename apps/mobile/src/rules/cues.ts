/** Something that the player hears and feels. A number is the tone of that Memory tile, from 0 to 15. */
export type Cue = 'tap' | 'tick' | 'switch' | 'right' | 'wrong' | 'reward' | number;
