import type { StageProps, TrialPhase } from '@/challenges/challenge';
import type { Round, RunAttempt } from '@/modes/game-mode';

type UnansweredPhase = Exclude<TrialPhase, { phase: 'verdict' }>;

export interface RunState extends Pick<StageProps, 'stageKey' | 'hintCount' | 'restartReason'> {
  scene: 'countdown' | 'trial' | 'explanation';
  /** `resuming` is the lead-in after a pause, during which the scene stays hidden. */
  status: 'idle' | 'running' | 'paused' | 'resuming' | 'finished';
  countdownSeconds: number;
  round: Round;
  /** Increments with each second of the countdown, each step and each answer phase. */
  phaseKey: number;
  /** A verdict leaves this unchanged, so that the stage does not render with it. */
  moment: UnansweredPhase;
  /** The attempt on the current trial, once it is judged. */
  verdict: RunAttempt | null;
  attempts: RunAttempt[];
}

export function getTrialPhase({ steps }: Round, stepIndex: number): UnansweredPhase {
  return stepIndex < steps.length ? { phase: 'step', stepIndex } : { phase: 'answer' };
}

export function isTrialUnanswered({ scene, verdict }: RunState): boolean {
  return scene === 'trial' && verdict === null;
}

export function isAwaitingAnswer(state: RunState): boolean {
  return state.status === 'running' && isTrialUnanswered(state) && state.moment.phase === 'answer';
}
