import { range } from '@/rules/arithmetic';

import type { ChallengeRules } from '../challenge';

export const SIGNALS = ['cyan', 'violet'] as const;

export type Signal = (typeof SIGNALS)[number];

export interface SpeedTrial {
  signal: Signal;
  waitMs: number;
}

const TIME_LIMITS_MS = [1000, 900, 800, 700, 650, 600, 550, 520, 490, 460];

// At 30% violet, tapping everything would score exactly the pass mark.
const VIOLET_ONE_IN = 3;

export const speedRules: ChallengeRules<null, SpeedTrial, 'tap'> = {
  levels: TIME_LIMITS_MS.map((timeLimitMs) => ({ trials: 36, timeLimitMs, params: null })),
  quickFire: true,
  onResume: 'reshuffle',

  generateTrials: ({ trials }, { random }) =>
    random.shuffle(
      range(trials).map((index) => ({
        signal: index % VIOLET_ONE_IN === 0 ? 'violet' : 'cyan',
        waitMs: random.int(600, 1200),
      })),
    ),

  judge: ({ signal }, answer) => (signal === 'cyan') === (answer === 'tap'),

  getSteps: ({ waitMs }) => [{ ms: waitMs }],

  selectExamples: (session) =>
    SIGNALS.flatMap((signal) => session.find((trial) => trial.signal === signal) ?? []),

  /** False taps. */
  measure: (attempts) => attempts.filter(({ answer, correct }) => answer === 'tap' && !correct).length,
};
