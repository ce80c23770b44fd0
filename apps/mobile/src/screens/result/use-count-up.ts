import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_COUNT = 14;
const STEP_MS = 50;

/** Returns a value that rises from 0 to `target` after mounting. */
export function useCountUp(target: number): number {
  const [stepIndex, setStepIndex] = useState(useReducedMotion() ? STEP_COUNT : 0);
  const isFinished = stepIndex >= STEP_COUNT;
  useEffect(() => {
    if (isFinished) return;
    const timer = setInterval(() => setStepIndex((index) => index + 1), STEP_MS);
    return () => clearInterval(timer);
  }, [isFinished]);
  return isFinished ? target : Math.round((target * stepIndex) / STEP_COUNT);
}
