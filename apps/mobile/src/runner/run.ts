import type { ChallengeRules } from '@/challenges/challenge';
import type { GameMode, RestartPolicy, Round } from '@/modes/game-mode';
import type { Cue } from '@/rules/cues';
import type { PlayCue } from '@/services/cue-player';

import { getVerdictCue } from './answer-streak';
import { PhaseTimer } from './phase-timer';
import { getTrialPhase, isAwaitingAnswer, isTrialUnanswered, type RunState } from './run-state';

const COUNTDOWN_SECONDS = 3;
const LEAD_IN_MS = 1000;
/** A faster reaction is an anticipation. */
const MIN_REACTION_MS = 100;
/** How long a touch event may take to reach JavaScript. */
const INPUT_LATENCY_MS = 50;
// Longer than a double tap, so that its second tap cannot answer the next trial.
const VERDICT_MS = {
  thinking: { right: 550, wrong: 1200 },
  quickFire: { right: 350, wrong: 700 },
  beforeExplanation: { right: 550, wrong: 700 },
};

interface RunOptions {
  rules: ChallengeRules;
  mode: GameMode;
  playCue: PlayCue;
  /** Calls `callback` once every tap in progress has been delivered. Returns a function that cancels the call. */
  waitForTaps(callback: () => void): () => void;
}

/** The state machine of every game: countdown, then steps, answer and verdict for each trial. It saves nothing. */
export class Run {
  private state: RunState;
  private readonly listeners = new Set<() => void>();
  private readonly timer = new PhaseTimer();
  /** When each phase of the current trial appeared, so that a touch is matched to the phase that it began in. */
  private onsets: { timeMs: number; acceptsAnswer: boolean }[] = [];
  private wasTrialPaused = false;
  /** The lead-in, or the wait for touch events after the time limit. */
  private delay: ReturnType<typeof setTimeout> | undefined;
  private cancelTapWait: (() => void) | undefined;

  constructor(private readonly options: RunOptions) {
    const round = options.mode.takeRound([]);
    this.state = {
      scene: options.mode.hasCountdown ? 'countdown' : 'trial',
      status: 'idle',
      countdownSeconds: COUNTDOWN_SECONDS,
      round,
      stageKey: 0,
      phaseKey: 0,
      moment: getTrialPhase(round, 0),
      verdict: null,
      hintCount: 0,
      restartReason: null,
      attempts: [],
    };
  }

  getState = (): RunState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getPhaseElapsedMs = (): number => this.timer.getElapsedMs();

  start = (): void => {
    this.state = { ...this.state, status: 'running' };
    if (this.state.scene === 'countdown') this.countDown(COUNTDOWN_SECONDS);
    else this.showStep(0);
  };

  stopTimers = (): void => {
    this.timer.stop();
    clearTimeout(this.delay);
    this.cancelTapWait?.();
  };

  /** Reports that the phase with `phaseKey` is on screen. It is not timed before this. */
  markCommitted = (phaseKey: number): void => {
    const { state } = this;
    if (phaseKey !== state.phaseKey || state.status !== 'running' || this.timer.isRunning) return;
    const { moment, round } = state;
    if (isTrialUnanswered(state)) {
      const acceptsAnswer = moment.phase !== 'step' || round.steps[moment.stepIndex].acceptsAnswer === true;
      this.onsets.push({ timeMs: performance.now(), acceptsAnswer });
    }
    if (state.scene !== 'explanation') this.timer.start();
  };

  /** Silent after the answer, so that continued tapping does not mask the verdict's cue. */
  playStageCue = (cue: Cue): void => {
    if (isTrialUnanswered(this.state)) this.options.playCue(cue);
  };

  submitAnswer = (answer: unknown, touchTimeMs: number): void => {
    if (this.state.status !== 'running' || !isTrialUnanswered(this.state)) return;
    const onset = this.onsets.findLast(({ timeMs }) => timeMs <= touchTimeMs);
    if (!onset) return;

    const { onEarlyAnswer } = this.options.rules;
    if (!onset.acceptsAnswer) {
      if (onEarlyAnswer) this.restartTrial(onEarlyAnswer, 'earlyAnswer');
    } else if (this.state.moment.phase === 'step') {
      this.judgeAnswer(answer, null);
    } else if (!this.timer.isExpired(touchTimeMs)) {
      const reactionMs = Math.round(this.timer.getElapsedMs(touchTimeMs));
      this.judgeAnswer(answer, this.wasTrialPaused || reactionMs < MIN_REACTION_MS ? null : reactionMs);
    }
  };

  canShowHint = (state: RunState): boolean =>
    isAwaitingAnswer(state) && state.hintCount < (this.options.rules.countHints?.(state.round.trial) ?? 0);

  showHint = (): void => {
    if (!this.canShowHint(this.state)) return;
    const hintCount = this.state.hintCount + 1;
    if (this.options.rules.replaysOnHint) this.showRound(this.state.round, { hintCount });
    else this.setState({ hintCount });
  };

  closeExplanation = (): void => {
    if (this.state.status === 'running' && this.state.scene === 'explanation') this.showNextRound();
  };

  pause = (): void => {
    if (this.state.status !== 'running' && this.state.status !== 'resuming') return;
    if (isAwaitingAnswer(this.state) && this.timer.isExpired()) this.judgeAnswer(null, null);
    // A complete run must be saved now, because the system may kill a background app.
    if (this.options.mode.isFinished(this.state.attempts)) return this.finish();
    this.stopTimers();
    this.onsets = [];
    this.wasTrialPaused = isTrialUnanswered(this.state);
    this.setState({ status: 'paused' });
  };

  resume = (): void => {
    const { status, scene, round } = this.state;
    if (status !== 'paused') return;
    if (scene !== 'trial' || round.timeLimitMs === null) return this.endPause();
    this.delay = setTimeout(() => this.endPause(), LEAD_IN_MS);
    this.setState({ status: 'resuming' });
  };

  finish = (): void => {
    this.stopTimers();
    this.setState({ status: 'finished' });
  };

  private setState(change: Partial<RunState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach((listener) => listener());
  }

  private beginPhase(change: Partial<RunState>, durationMs: number | null, onElapsed: () => void): void {
    this.stopTimers();
    this.timer.reset(durationMs, onElapsed);
    this.setState({ ...change, phaseKey: this.state.phaseKey + 1, verdict: null });
  }

  private countDown(countdownSeconds: number): void {
    if (countdownSeconds === 0) return this.showRound(this.state.round);
    this.options.playCue('tick', { vibrates: false });
    this.beginPhase({ countdownSeconds }, 1000, () => this.countDown(countdownSeconds - 1));
  }

  private endPause(): void {
    const { onResume } = this.options.rules;
    if (onResume && isTrialUnanswered(this.state)) this.restartTrial(onResume, 'pause');
    else this.setState({ status: 'running' });
  }

  private restartTrial(policy: RestartPolicy, restartReason: RunState['restartReason']): void {
    this.showRound(this.options.mode.restartRound(this.state.round, policy), { restartReason });
  }

  private showNextRound(): void {
    const { mode } = this.options;
    if (mode.isFinished(this.state.attempts)) return this.finish();
    this.wasTrialPaused = false;
    this.showRound(mode.takeRound(this.state.attempts));
  }

  private showRound(round: Round, { hintCount = 0, restartReason = null }: Partial<RunState> = {}): void {
    const stageKey = this.state.stageKey + 1;
    this.state = {
      ...this.state,
      scene: 'trial',
      status: 'running',
      round,
      stageKey,
      hintCount,
      restartReason,
    };
    this.onsets = [];
    this.showStep(0);
  }

  private showStep(stepIndex: number): void {
    const { round } = this.state;
    const moment = getTrialPhase(round, stepIndex);
    const step = round.steps.at(stepIndex);
    if (!step) return this.beginPhase({ moment }, round.timeLimitMs, () => this.scheduleTimeout());
    if (step.cue !== undefined) this.options.playCue(step.cue, { vibrates: false });
    this.beginPhase({ moment }, step.ms, () => this.showStep(stepIndex + 1));
  }

  /** A touch made within the limit may still be in the event queue, or its finger may still be down. */
  private scheduleTimeout(): void {
    this.delay = setTimeout(() => {
      this.cancelTapWait = this.options.waitForTaps(() => this.judgeAnswer(null, null));
    }, INPUT_LATENCY_MS);
  }

  private judgeAnswer(answer: unknown, reactionMs: number | null): void {
    const { rules, mode, playCue } = this.options;
    const { trial } = this.state.round;
    const correct = rules.judge(trial, answer);
    const attempt = { trial, answer, correct, reactionMs, isHinted: this.state.hintCount > 0 };
    const attempts = [...this.state.attempts, attempt];
    const isExplained = mode.shouldExplain(attempt);
    const durations = isExplained
      ? VERDICT_MS.beforeExplanation
      : (rules.verdictMs ?? VERDICT_MS[rules.quickFire ? 'quickFire' : 'thinking']);

    playCue(getVerdictCue(attempts), { vibrates: answer !== null });
    this.stopTimers();
    this.timer.reset(correct ? durations.right : durations.wrong, () =>
      isExplained ? this.setState({ scene: 'explanation' }) : this.showNextRound(),
    );
    // Timed from the answer, so that a slow render cannot delay the next trial.
    this.timer.start();
    this.setState({ verdict: attempt, attempts });
  }
}
