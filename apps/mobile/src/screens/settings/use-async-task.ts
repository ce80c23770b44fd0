import { useRef, useState } from 'react';

import { displayToast } from '@/components/toasts';
import { useTranslation } from '@/i18n/use-translation';
import type { ProgressCallback } from '@/storage/progress-callback';

import { getErrorMessage } from './error-message';

// Each update costs a frame, so a task gets at most twenty.
const MIN_STEP_FRACTION = 0.05;

export interface TaskProgress {
  title: string;
  fraction: number;
}

type RunTask = (title: string, task: (onProgress: ProgressCallback) => Promise<void>) => void;

function throttleProgress(onUpdate: (fraction: number) => void): ProgressCallback {
  let lastFraction = 0;
  return (fraction) => {
    if (fraction - lastFraction < MIN_STEP_FRACTION) return;
    lastFraction = fraction;
    onUpdate(fraction);
    return new Promise((resolve) => setTimeout(resolve));
  };
}

/** Runs one task at a time, tracks its progress, and shows a toast if it fails. */
export function useAsyncTask(): [TaskProgress | null, RunTask] {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const isRunningRef = useRef(false);

  const runTask: RunTask = (title, task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void task(throttleProgress((fraction) => setProgress({ title, fraction })))
      .catch((error: unknown) => displayToast('error', getErrorMessage(t, error)))
      .finally(() => {
        isRunningRef.current = false;
        setProgress(null);
      });
  };
  return [progress, runTask];
}
