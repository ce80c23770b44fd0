import type { Attempt, ChallengeRules, TrialPhase } from '@/challenges/challenge';
import type { Cue } from '@/rules/cues';

import type { RunClock } from './clock';
import type { Round, Script } from './scripts';
import { StepTimer } from './step-timer';

const COUNTDOWN_FROM = 3;

// Long enough that a stray second tap lands on the verdict and not on what follows it.
const VERDICT_MS = { thinking: { right: 550, wrong: 1200 }, quickFire: { right: 350, wrong: 700 } };

export interface RunState {
  /** Seconds until the first trial; 0 once play has begun. */
  countdown: number;
  round: Round;
  /** Rises with each new trial, so that two like trials still change over. */
  serial: number;
  moment: TrialPhase;
  attempts: Attempt[];
  /** The attempt that play has stopped to explain. */
  explaining: Attempt | null;
  /** Time already used on the open trial when it last came on screen. */
  spentMs: number;
  paused: boolean;
  finished: boolean;
}

interface RunSetup {
  rules: ChallengeRules;
  script: Script;
  clock: RunClock;
  onCue(cue: Cue): void;
}

function momentAt({ steps }: Round, beat: number): TrialPhase {
  return beat < steps.length ? { phase: 'step', stepIndex: beat } : { phase: 'answer' };
}

/** Plays any game's trials in turn: countdown, beats, answer, verdict. It owns every timer and saves nothing. */
export class Run {
  private state: RunState;
  private readonly timer: StepTimer;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly setup: RunSetup) {
    const round = setup.script.roundAfter([]);
    this.timer = new StepTimer(setup.clock);
    this.state = {
      countdown: setup.script.countsDown ? COUNTDOWN_FROM : 0,
      round,
      serial: 0,
      moment: momentAt(round, 0),
      attempts: [],
      explaining: null,
      spentMs: 0,
      paused: false,
      finished: false,
    };
  }

  get length(): number {
    return this.setup.script.length;
  }

  snapshot = (): RunState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start = (): void => this.countDown(this.state.countdown);

  stop = (): void => this.timer.hold();

  cue = (cue: Cue): void => this.setup.onCue(cue);

  answer = (answer: unknown): void => {
    const { moment, paused, countdown } = this.state;
    if (moment.phase !== 'answer' || paused || countdown > 0) return;
    this.judge(answer, this.timer.spentAt(this.setup.clock.inputTime()));
  };

  /** Leaves an explanation for the next trial. */
  proceed = (): void => {
    if (this.state.explaining) this.advance();
  };

  pause = (): void => {
    if (this.state.paused || this.state.finished) return;
    this.timer.hold();
    // With the last answer given there is nothing left to pause, and a kill would lose the session.
    if (this.state.attempts.length === this.length) return this.advance();
    this.update({ paused: true, spentMs: this.timer.spentAt(this.setup.clock.now()) });
  };

  resume = (): void => {
    const { paused, countdown, round, moment } = this.state;
    if (!paused) return;
    this.update({ paused: false });
    const policy = countdown === 0 && moment.phase !== 'verdict' ? this.setup.rules.onResume : undefined;
    if (policy === 'reshuffle') this.playBeat(0);
    else if (policy === 'replace' && moment.phase === 'step') this.present(this.setup.script.replace(round));
    else this.timer.release();
  };

  private update(change: Partial<RunState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach((listener) => listener());
  }

  private countDown(countdown: number): void {
    this.update({ countdown });
    if (countdown === 0) return this.playBeat(0);
    this.cue('tick');
    this.timer.begin(1000, () => this.countDown(countdown - 1));
  }

  private present(round: Round): void {
    this.state = { ...this.state, round, serial: this.state.serial + 1, explaining: null };
    this.playBeat(0);
  }

  private playBeat(index: number): void {
    const { round } = this.state;
    const beat = round.steps.at(index);
    this.update({ moment: momentAt(round, index), spentMs: 0 });
    if (!beat) return this.timer.begin(round.timeLimitMs, () => this.judge(null, null));
    if (beat.cue !== undefined) this.cue(beat.cue);
    this.timer.begin(beat.ms, () => this.playBeat(index + 1));
  }

  private judge(answer: unknown, reactionMs: number | null): void {
    const { rules, script } = this.setup;
    const { trial } = this.state.round;
    const correct = rules.judge(trial, answer);
    const attempt = { trial, answer, correct, reactionMs };
    const verdict = correct ? 'right' : 'wrong';
    this.update({
      moment: { phase: 'verdict', answer, correct, reactionMs },
      attempts: [...this.state.attempts, attempt],
    });
    this.cue(verdict);
    this.timer.begin(VERDICT_MS[rules.quickFire ? 'quickFire' : 'thinking'][verdict], () => {
      if (script.explains(attempt)) this.update({ explaining: attempt });
      else this.advance();
    });
  }

  private advance(): void {
    const { attempts } = this.state;
    if (attempts.length === this.length) this.update({ finished: true });
    else this.present(this.setup.script.roundAfter(attempts));
  }
}
