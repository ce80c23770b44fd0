import { useLayoutEffect, useRef } from 'react';

import type { StageProps } from '../challenge';
import { useTrialState } from '../use-trial-state';
import { createBoard, getCompleteOrder, reduceBoard, type Board, type BoardAction } from './board';
import type { ItemId } from './items';
import type { LogicTrial } from './rules';

interface BoardControls {
  board: Board;
  dispatch(action: BoardAction): void;
  submitOrder(touchTimeMs: number): void;
}

/** The callbacks keep their identity, so that a verdict does not render the slots and the tray again. */
export function useBoard(props: StageProps<LogicTrial, ItemId[]>): BoardControls {
  const [board, setBoard, getBoard] = useTrialState(props.stageKey, createBoard(props.trial.tray.length));
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });

  function dispatch(action: BoardAction): void {
    if (propsRef.current.moment.phase !== 'answer') return;
    setBoard(reduceBoard(getBoard(), action));
    propsRef.current.onCue('tap');
  }

  function submitOrder(touchTimeMs: number): void {
    const order = getCompleteOrder(getBoard());
    if (order) propsRef.current.onAnswer(order, touchTimeMs);
  }

  return { board, dispatch, submitOrder };
}
