import { createContext, use } from 'react';

import { useKeys } from '@/components/use-keys';

/** True while the stage takes answers: not during a beat, a verdict or a pause. */
export const ListeningContext = createContext(false);

export function useStageKeys(onKey: (key: string) => boolean): void {
  const listening = use(ListeningContext);
  useKeys((key) => listening && onKey(key));
}

/** The keys 1 to `count` choose places 0 to `count` − 1. */
export function useDigitKeys(count: number, onChoose: (place: number) => void): void {
  useStageKeys((key) => {
    const isChoice = /^[1-9]$/.test(key) && Number(key) <= count;
    if (isChoice) onChoose(Number(key) - 1);
    return isChoice;
  });
}
