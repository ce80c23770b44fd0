import { useLayoutEffect, useRef, useState } from 'react';

import type { StageProps } from '../challenge';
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
  const [board, setBoard] = useState(() => createBoard(props.trial.tray.length));
  // Overlapping taps arrive before the next render.
  const boardRef = useRef(board);
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });

  function dispatch(action: BoardAction): void {
    if (propsRef.current.moment.phase !== 'answer') return;
    boardRef.current = reduceBoard(boardRef.current, action);
    setBoard(boardRef.current);
    propsRef.current.onCue('tap');
  }

  function submitOrder(touchTimeMs: number): void {
    const order = getCompleteOrder(boardRef.current);
    if (order) propsRef.current.onAnswer(order, touchTimeMs);
  }

  return { board, dispatch, submitOrder };
}
