import type { Mark } from '@/components/answer-key';

import type { MemoryTrial } from './rules';

/** The last tap decides a trial: this marks the tile that was due, and the tapped one if that was another. */
export function lastTapMark({ strokes }: MemoryTrial, taps: number[], tile: number): Mark | undefined {
  if (tile === strokes.flat()[taps.length - 1]) return 'right';
  return tile === taps.at(-1) ? 'wrong' : undefined;
}
