import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import type { LanguageCode } from '@/i18n/languages';
import type { Cue } from '@/rules/cues';
import type { Random } from '@/rules/random';

export interface LevelConfig<Params = unknown> {
  trials: number;
  timeLimitMs: number | null;
  params: Params;
}

export interface GenerationContext {
  random: Random;
  language: LanguageCode;
  /** Words that the player saw recently, oldest first. */
  recentWords?: readonly string[];
}

/** An interval before the answer phase, such as a light, a gap or a wait. */
export interface TimedStep {
  ms: number;
  /** Played without haptics, because the player did not cause it. */
  cue?: Cue;
  /** Whether an answer given during this step is judged. */
  acceptsAnswer?: boolean;
}

/** A judged trial. */
export interface Attempt<Trial = unknown, Answer = unknown> {
  trial: Trial;
  /** Null after a timeout. */
  answer: Answer | null;
  correct: boolean;
  /** Null if it is not a valid measurement: after a timeout, after a pause, or under 100 ms. */
  reactionMs: number | null;
}

/** A game as pure functions. Trials and answers are plain JSON data. */
export interface ChallengeRules<Params = unknown, Trial = unknown, Answer = unknown> {
  /** Levels 1 to 10, in order. */
  levels: readonly LevelConfig<Params>[];
  /** Returns the configuration of a `level` above 10, which only Endless reaches. It has no upper bound. */
  getEndlessLevel(level: number): LevelConfig<Params>;
  /** Generates a whole session. */
  generateTrials(level: LevelConfig<Params>, context: GenerationContext): Trial[];
  /** Returns whether `answer` is correct. It is null after a timeout. */
  judge(trial: Trial, answer: Answer | null): boolean;
  getSteps?(trial: Trial, relaxed: boolean): TimedStep[];
  /**
   * What Resume does to an unanswered trial. By default the trial continues with its remaining time.
   * `replace` generates a new trial. `reshuffle` shuffles it with the remaining trials and starts the first.
   */
  onResume?: 'reshuffle' | 'replace';
  /** What an answer before the answer phase does. By default it is ignored. */
  onEarlyAnswer?: 'reshuffle';
  /**
   * Quick-fire games keep their time limit in Practice, have shorter verdicts and never stop to explain.
   * The others are thinking games.
   */
  quickFire?: boolean;
  /** Overrides the default duration of a verdict. */
  verdictMs?: { right: number; wrong: number };
  /** Whether a miss in a level or in Endless shows its explanation until the player presses Next. */
  explainsMisses?: boolean;
  /** Returns how many times Hint can be pressed on `trial` in Practice. */
  countHints?(trial: Trial): number;
  /** Whether Hint plays the trial's steps again, as a restart of the trial. */
  replaysOnHint?: boolean;
  /** Selects the trials of How to play from a level 1 session. The default is its first trial. */
  selectExamples?(session: Trial[]): Trial[];
  /**
   * Practice and Endless skip a trial whose key was already played in the run.
   * The default key is the JSON of the trial.
   */
  getPuzzleKey?(trial: Trial): string;
  /** Returns the words that `trial` adds to `recentWords` once it is shown. */
  listWords?(trial: Trial): string[];
  /** Returns the cues that this game plays up to `maxLevel`, in addition to the runner's. Only these are loaded. */
  listCues?(maxLevel: number): Cue[];
  /** Returns the game's own metric for a session, as an integer. */
  measure?(attempts: Attempt<Trial, Answer>[]): number | null;
}

export type TrialPhase<Answer = unknown> =
  | { phase: 'step'; stepIndex: number }
  | { phase: 'answer' }
  | { phase: 'verdict'; answer: Answer | null; correct: boolean; reactionMs: number | null };

export interface StageProps<Trial = unknown, Answer = unknown> {
  trial: Trial;
  /** Increments whenever a trial starts or restarts. A restart can keep the same `trial`. */
  stageKey: number;
  moment: TrialPhase<Answer>;
  /** How many times Hint was pressed on this trial. The stage renders the hint. */
  hintCount: number;
  /** Why this trial replaced an unanswered one, if it did. The stage tells the player. */
  restartReason: 'pause' | 'earlyAnswer' | null;
  /** `touchTimeMs` is the touch-down timestamp that `TouchTarget` reports. */
  onAnswer(answer: Answer, touchTimeMs: number): void;
  /** Plays sound and haptics for a touch that is only part of an answer. */
  onCue(cue: Cue): void;
}

export interface PictureProps<Trial = unknown, Answer = unknown> {
  trial: Trial;
  answer: Answer | null;
}

export interface Explanation {
  /** Null after a timeout. */
  given: string | null;
  right: string;
  /** Whole sentences. */
  why: string[];
}

/** Advice after a failed session, derived from its mistakes. */
export interface Tip {
  /** What the mistakes have in common, such as "3 of your 4 misses were two series in one." */
  finding: string;
  advice: string;
}

export interface Challenge<Params = unknown, Trial = unknown, Answer = unknown> extends ChallengeRules<
  Params,
  Trial,
  Answer
> {
  /**
   * It fills its parent, owns no timer and never saves. It stays mounted between trials,
   * so it keeps a partial answer in `useTrialState`.
   */
  Stage(props: StageProps<Trial, Answer>): ReactNode;
  /** The puzzle with its solution, for an explanation. It sets its own height. */
  Picture(props: PictureProps<Trial, Answer>): ReactNode;
  /** The stage is dark in both themes, has no time limit bar, and extends to the window's edges. */
  blackout?: boolean;
  /** Describes a level, such as "5 lights". */
  summarize(level: LevelConfig<Params>, t: TFunction): string;
  /** Describes what `level`, from 2 to 10, adds to the level below it, such as "A third rule: match by fill". */
  describeLevelChange(level: number, t: TFunction): string;
  explain(trial: Trial, answer: Answer | null, t: TFunction): Explanation;
  /** `misses` has at least one attempt. */
  getTip(misses: Attempt<Trial, Answer>[], t: TFunction): Tip;
  /** Review shows mistakes with equal keys once. The default key is the JSON of the trial and the answer. */
  getMistakeKey?(trial: Trial, answer: Answer | null): string;
}
