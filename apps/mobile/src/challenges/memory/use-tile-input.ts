import type { StageProps } from '../challenge';
import { useTrialState } from '../use-trial-state';
import { countCorrectTaps, type MemoryTrial } from './rules';
import type { TileInput } from './tile';

type TileInputOptions = Pick<
  StageProps<MemoryTrial, number[]>,
  'trial' | 'stageKey' | 'onAnswer' | 'onCue'
> & {
  isEnabled: boolean;
};

/** An answer ends at the first wrong tap or at the last light. */
function isAnswerComplete(trial: MemoryTrial, taps: number[]): boolean {
  return countCorrectTaps(trial, taps) < taps.length || taps.length === trial.strokes.flat().length;
}

/** Collects taps into an answer. Returns the taps so far, and the tiles' handlers. */
export function useTileInput({
  trial,
  stageKey,
  isEnabled,
  onAnswer,
  onCue,
}: TileInputOptions): [number[], TileInput] {
  const [taps, setTaps, getTaps] = useTrialState<number[]>(stageKey, []);

  // No tile lights twice in a row, so a second tap on one is always accidental.
  const isRepeat = (tile: number): boolean => tile === getTaps().at(-1);

  const onTouchDown = (tile: number): void => {
    if (!isRepeat(tile)) onCue(tile);
  };

  const onTap = (tile: number, touchTimeMs: number): void => {
    if (isRepeat(tile)) return;
    const nextTaps = [...getTaps(), tile];
    // The last tap isn't stored, so the player can repeat it if the runner rejects it as early.
    if (isAnswerComplete(trial, nextTaps)) return onAnswer(nextTaps, touchTimeMs);
    setTaps(nextTaps);
  };

  return [taps, { isEnabled, onTouchDown, onTap }];
}
