import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components/toasts';
import type { OnHeadway } from '@/state/stored/history-reading';

import { whyItStopped } from './failure-message';

// Each step shown costs a frame, so a short job shows none and a long one no more than twenty.
const SMALLEST_STEP = 0.05;

export interface Headway {
  title: string;
  fraction: number;
}

type RunErrand = (title: string, job: (onHeadway: OnHeadway) => Promise<void>) => void;

/** Runs one long job at a time, follows its headway, and tells the player if it fails. */
export function useErrand(): [Headway | null, RunErrand] {
  const { t } = useTranslation();
  const [headway, setHeadway] = useState<Headway | null>(null);
  const running = useRef(false);

  const run: RunErrand = (title, job) => {
    if (running.current) return;
    running.current = true;
    void job(inSteps((fraction) => setHeadway({ title, fraction })))
      .catch((error: unknown) => toast('error', whyItStopped(t, error)))
      .finally(() => {
        running.current = false;
        setHeadway(null);
      });
  };
  return [headway, run];
}

function inSteps(show: (fraction: number) => void): OnHeadway {
  let shown = 0;
  return (fraction) => {
    if (fraction - shown < SMALLEST_STEP) return;
    shown = fraction;
    show(fraction);
    return new Promise((resume) => setTimeout(resume));
  };
}
