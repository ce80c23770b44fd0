import {
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';

import type { ChallengeRules } from '@/challenges/challenge';
import { useTouchTracker } from '@/components/ui/touch-surface';
import type { GameMode } from '@/modes/game-mode';
import type { Cue } from '@/rules/cues';
import { useCuePlayer, type CueSettings } from '@/services/cue-player';

import { Run } from './run';
import type { RunState } from './run-state';

const RUNNER_CUES: readonly Cue[] = ['tick', 'right', 'streak', 'longStreak', 'wrong'];

interface UseRunOptions {
  rules: ChallengeRules;
  cueSettings: CueSettings;
  createMode(): GameMode;
  onTrialShown(trial: unknown): void;
  onFinish?(state: RunState): void;
}

/** Creates one run, which starts when the component mounts and stops when it unmounts. */
export function useRun({ rules, cueSettings, createMode, onTrialShown, onFinish }: UseRunOptions): Run {
  const tracker = useTouchTracker();
  const [mode] = useState(createMode);
  const cues = useMemo(() => [...RUNNER_CUES, ...(rules.listCues?.(mode.maxLevel) ?? [])], [rules, mode]);
  const playCue = useCuePlayer(cues, cueSettings);
  const [run] = useState(
    () =>
      new Run({
        rules,
        mode,
        playCue,
        waitForTaps: (callback) => tracker.waitForTaps(callback),
      }),
  );
  const status = useRunState(run, (state) => state.status);
  const phaseKey = useRunState(run, (state) => state.phaseKey);

  useEffect(() => {
    run.start();
    return run.stopTimers;
  }, [run]);
  useLayoutEffect(() => {
    if (status === 'running') run.markCommitted(phaseKey);
  }, [run, status, phaseKey]);

  const stageKey = useRunState(run, (state) => state.stageKey);
  useLayoutEffect(() => tracker.resetBoard(), [tracker, stageKey]);
  useLayoutEffect(() => {
    if (status === 'paused') tracker.cancelTouches();
  }, [tracker, status]);

  const shownRound = useRunState(run, ({ scene, round }) => (scene === 'countdown' ? null : round));
  const reportTrial = useEffectEvent(onTrialShown);
  useEffect(() => {
    if (shownRound) reportTrial(shownRound.trial);
  }, [shownRound]);

  const isFinished = status === 'finished';
  const reportFinish = useEffectEvent(() => {
    // The player may still be tapping when the next screen appears.
    if (rules.quickFire) tracker.guard.blockUntilIdle();
    onFinish?.(run.getState());
  });
  useEffect(() => {
    if (isFinished) reportFinish();
  }, [isFinished]);

  return run;
}

/** Re-renders only when the selected value changes, so `select` must not create an object. */
export function useRunState<Value>(run: Run, select: (state: RunState) => Value): Value {
  return useSyncExternalStore(run.subscribe, () => select(run.getState()));
}

/** Like `useRunState`, but in a second, low-priority render. `useDeferredValue` would render in the first too. */
export function useDeferredRunState<Value>(run: Run, select: (state: RunState) => Value): Value {
  const [value, setValue] = useState(() => select(run.getState()));
  const latestValueRef = useRef(value);
  const updateValue = useEffectEvent(() => {
    const nextValue = select(run.getState());
    if (nextValue === latestValueRef.current) return;
    latestValueRef.current = nextValue;
    startTransition(() => setValue(nextValue));
  });
  useEffect(() => {
    updateValue();
    return run.subscribe(() => updateValue());
  }, [run]);
  return value;
}
