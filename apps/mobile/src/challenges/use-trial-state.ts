import { useLayoutEffect, useRef, useState } from 'react';

/**
 * State of a stage that is `initialValue` again in the first render with a new `stageKey`.
 * Overlapping taps arrive before the next render, so their handlers read it with `getValue`.
 */
export function useTrialState<Value>(
  stageKey: number,
  initialValue: Value,
): [value: Value, setValue: (value: Value) => void, getValue: () => Value] {
  const [state, setState] = useState({ stageKey, value: initialValue });
  const stateRef = useRef(state);
  useLayoutEffect(() => {
    if (stateRef.current.stageKey !== stageKey) stateRef.current = { stageKey, value: initialValue };
  });

  function setValue(value: Value): void {
    stateRef.current = { ...stateRef.current, value };
    setState(stateRef.current);
  }
  const getValue = (): Value => stateRef.current.value;

  return [state.stageKey === stageKey ? state.value : initialValue, setValue, getValue];
}
