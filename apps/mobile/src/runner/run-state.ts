import type { StageProps, TrialPhase } from '@/challenges/challenge';
import type { Round, RunAttempt } from '@/modes/game-mode';

export interface RunState extends Pick<StageProps, 'moment' | 'hintCount' | 'restartReason'> {
  scene: 'countdown' | 'trial' | 'explanation';
  /** `resuming` is the lead-in after a pause, during which the scene stays hidden. */
  status: 'idle' | 'running' | 'paused' | 'resuming' | 'finished';
  countdownSeconds: number;
  round: Round;
  /** Increments whenever the stage must remount. */
  stageKey: number;
  attempts: RunAttempt[];
}

export function getTrialPhase({ steps }: Round, stepIndex: number): TrialPhase {
  return stepIndex < steps.length ? { phase: 'step', stepIndex } : { phase: 'answer' };
}

export function isTrialUnanswered({ scene, moment }: RunState): boolean {
  return scene === 'trial' && moment.phase !== 'verdict';
}

export function isAwaitingAnswer({ scene, status, moment }: RunState): boolean {
  return status === 'running' && scene === 'trial' && moment.phase === 'answer';
}
