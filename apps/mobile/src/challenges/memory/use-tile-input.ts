import { useRef, useState } from 'react';

import type { StageProps } from '../challenge';
import { countCorrectTaps, type MemoryTrial } from './rules';
import type { TileInput } from './tile';

type TileInputOptions = Pick<StageProps<MemoryTrial, number[]>, 'trial' | 'onAnswer' | 'onCue'> & {
  isEnabled: boolean;
};

/** An answer ends at the first wrong tap or at the last light. */
function isAnswerComplete(trial: MemoryTrial, taps: number[]): boolean {
  return countCorrectTaps(trial, taps) < taps.length || taps.length === trial.strokes.flat().length;
}

/** Collects taps into an answer. Returns the taps so far, and the tiles' handlers. */
export function useTileInput({ trial, isEnabled, onAnswer, onCue }: TileInputOptions): [number[], TileInput] {
  const [taps, setTaps] = useState<number[]>([]);
  // Overlapping taps can arrive before the next render.
  const tapsRef = useRef<number[]>([]);

  // No tile lights twice in a row, so a second tap on one is always accidental.
  const isIgnored = (tile: number): boolean =>
    tile === tapsRef.current.at(-1) || isAnswerComplete(trial, tapsRef.current);

  const onTouchDown = (tile: number): void => {
    if (!isIgnored(tile)) onCue(tile);
  };

  const onTap = (tile: number, touchTimeMs: number): void => {
    if (isIgnored(tile)) return;
    tapsRef.current = [...tapsRef.current, tile];
    setTaps(tapsRef.current);
    if (isAnswerComplete(trial, tapsRef.current)) onAnswer(tapsRef.current, touchTimeMs);
  };

  return [taps, { isEnabled, onTouchDown, onTap }];
}
