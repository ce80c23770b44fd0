import { useState } from 'react';

import type { Board } from './board';
import type { LogicTrial } from './rules';
import { listDeductions, type SolverStep } from './solver';

export interface Hint {
  /** Null if every item is already in its slot. */
  step: SolverStep | null;
  stepIndex: number;
}

/**
 * Returns the first step after `previous` that leads to a placement that `board` lacks.
 * After the last such step it returns the first again.
 */
function findNextHint({ clues, tray }: LogicTrial, board: Board, previous: Hint | null): Hint {
  const hints = listDeductions(clues, tray)
    .flatMap(({ item, slotIndex, steps }) =>
      steps.map((step) => (board.slots[slotIndex] === item ? null : step)),
    )
    .map((step, stepIndex) => ({ step, stepIndex }))
    .filter(({ step }) => step !== null);
  const next = hints.find(({ stepIndex }) => stepIndex > (previous?.stepIndex ?? -1));
  return next ?? hints.at(0) ?? { step: null, stepIndex: -1 };
}

/** Selects a hint each time `hintCount` changes, and keeps it while the player moves items. */
export function useHint(trial: LogicTrial, board: Board, hintCount: number): Hint | null {
  const [state, setState] = useState({ hintCount: 0, hint: null as Hint | null });
  if (hintCount !== state.hintCount)
    setState({ hintCount, hint: hintCount === 0 ? null : findNextHint(trial, board, state.hint) });
  return state.hint;
}
