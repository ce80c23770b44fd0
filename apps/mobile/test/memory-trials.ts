import type { MemoryTrial } from '@/challenges/memory/rules';

/** The top row from left to right, then a diagonal from the bottom edge to the left edge. */
export const TWO_STROKE_TRIAL: MemoryTrial = {
  side: 3,
  lightMs: 400,
  strokes: [
    [0, 1, 2],
    [7, 3],
  ],
};
