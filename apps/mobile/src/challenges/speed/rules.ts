import { range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

import type { ChallengeRules } from '../challenge';
import { getEndlessSpeedLevel, SPEED_LEVELS, type SpeedParams } from './levels';

export const SIGNALS = ['cyan', 'violet'] as const;

export type Signal = (typeof SIGNALS)[number];

export interface SpeedTrial {
  signal: Signal;
  waitMs: number;
  /** From -1 to 1 on each axis of the field. */
  offset: { x: number; y: number };
  /** A fraction of the full size. */
  scale: number;
}

// One in three is violet. At 30%, tapping every signal would score exactly the pass mark.
const VIOLET_PERIOD = 3;
const WAIT_MS = { min: 300, max: 520 };
const RELAXED_WAIT_FACTOR = 2;

function drawFraction(min: number, max: number, random: Random): number {
  return random.int(Math.round(100 * min), Math.round(100 * max)) / 100;
}

function generateTrial(signal: Signal, { maxOffset, minScale }: SpeedParams, random: Random): SpeedTrial {
  const drawOffset = (): number => drawFraction(-maxOffset, maxOffset, random);
  return {
    signal,
    waitMs: random.int(WAIT_MS.min, WAIT_MS.max),
    offset: { x: drawOffset(), y: drawOffset() },
    scale: drawFraction(minScale, 1, random),
  };
}

export const speedRules: ChallengeRules<SpeedParams, SpeedTrial, 'tap'> = {
  levels: SPEED_LEVELS,
  getEndlessLevel: getEndlessSpeedLevel,
  quickFire: true,
  onResume: 'reshuffle',
  onEarlyAnswer: 'reshuffle',
  verdictMs: { right: 350, wrong: 600 },

  generateTrials: ({ trials, params }, { random }) =>
    random.shuffle(
      range(trials).map((index) =>
        generateTrial(index % VIOLET_PERIOD === 0 ? 'violet' : 'cyan', params, random),
      ),
    ),

  judge: ({ signal }, answer) => (signal === 'cyan') === (answer === 'tap'),

  getSteps: ({ waitMs }, relaxed) => [{ ms: waitMs * (relaxed ? RELAXED_WAIT_FACTOR : 1) }],

  selectExamples: (session) =>
    SIGNALS.flatMap((signal) => session.find((trial) => trial.signal === signal) ?? []),

  /** Counts the taps on violet. */
  measure: (attempts) => attempts.filter(({ answer, correct }) => answer === 'tap' && !correct).length,
};
