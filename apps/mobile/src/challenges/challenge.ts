import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import type { LanguageCode } from '@/i18n/languages';
import type { Random } from '@/rules/random';
import type { Cue } from '@/rules/cues';

export interface LevelConfig<Params = unknown> {
  trials: number;
  timeLimitMs: number | null;
  params: Params;
}

/** A timed step before answering opens: a light, a gap, a wait. */
export interface Beat {
  ms: number;
  cue?: Cue;
}

/** A judged trial. `answer` and `reactionMs` are null when time ran out. */
export interface Attempt<Trial = unknown, Answer = unknown> {
  trial: Trial;
  answer: Answer | null;
  correct: boolean;
  reactionMs: number | null;
}

/** A game as pure functions. Trials and answers are plain JSON data. */
export interface ChallengeRules<Params = unknown, Trial = unknown, Answer = unknown> {
  /** Levels 1 to 10, in order. */
  levels: readonly LevelConfig<Params>[];
  /** A whole session. */
  deal(level: LevelConfig<Params>, random: Random, language: LanguageCode): Trial[];
  judge(trial: Trial, answer: Answer | null): boolean;
  beats?(trial: Trial, relaxed: boolean): Beat[];
  /**
   * What Resume does to an unanswered trial, which otherwise goes on with the time it had left.
   * `rewind` returns to its first beat. `redeal` replaces a trial that was paused during its beats.
   */
  onResume?: 'rewind' | 'redeal';
  /**
   * Quick-fire games keep their time limit in Practice, get shorter verdicts and don't stop to explain.
   * The others are thinking games.
   */
  quickFire?: boolean;
  /** The trials of How to play, picked from a level 1 session. By default, its first. */
  example?(session: Trial[]): Trial[];
  /** The game's own measure of a session, as a whole number. */
  measure?(attempts: Attempt<Trial, Answer>[]): number | null;
}

export type StageMoment<Answer = unknown> =
  | { phase: 'beat'; beat: number }
  | { phase: 'answer' }
  | { phase: 'verdict'; answer: Answer | null; correct: boolean };

export interface StageProps<Trial = unknown, Answer = unknown> {
  trial: Trial;
  moment: StageMoment<Answer>;
  /** Call it inside the touch's own handler, since the runner times the answer from that event. */
  onAnswer(answer: Answer): void;
  /** Sound and haptics for a touch that is only part of an answer. */
  onCue(cue: Cue): void;
}

export interface PictureProps<Trial = unknown, Answer = unknown> {
  trial: Trial;
  answer: Answer | null;
}

interface Explanation {
  /** Null when the player gave no answer in time. */
  given: string | null;
  right: string;
  /** Whole sentences. */
  why: string[];
}

export interface Challenge<Params = unknown, Trial = unknown, Answer = unknown> extends ChallengeRules<
  Params,
  Trial,
  Answer
> {
  /** Mounted anew for each trial. It holds no timer and never saves. */
  Stage(props: StageProps<Trial, Answer>): ReactNode;
  /** A still picture of the puzzle with its solution, for an explanation. It takes its own height. */
  Picture(props: PictureProps<Trial, Answer>): ReactNode;
  /** The stage is dark in both themes and has no time bar, so that nothing competes with its signal. */
  blackout?: boolean;
  /** What a level holds, such as "5 lights". */
  summarize(level: LevelConfig<Params>, t: TFunction): string;
  explain(trial: Trial, answer: Answer | null, t: TFunction): Explanation;
}
