import { range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

import type { ChallengeRules } from '../challenge';
import { drawDistinct } from '../dealing';
import { OUTLINES, type OutlineName } from './shapes';

export interface AttentionParams {
  side: number;
  degrees: number;
  /** How far a shape may be from its cell's centre on each axis, in outline units. */
  maxOffset: number;
  minSizePercent: number;
}

export interface Placement {
  x: number;
  y: number;
  sizePercent: number;
}

export interface AttentionTrial {
  side: number;
  shape: OutlineName;
  /** The rotation of every shape but one, in degrees clockwise. */
  angle: number;
  oddCell: number;
  /** The odd shape's additional rotation. A negative value is anticlockwise. */
  turn: number;
  /** One for each cell, independent of `oddCell`. */
  placements: Placement[];
}

// Seven columns of 44 pt don't fit a small phone, so the grid stops at six.
const LEVEL_PARAMS: AttentionParams[] = [
  { side: 3, degrees: 90, maxOffset: 0, minSizePercent: 100 },
  { side: 4, degrees: 60, maxOffset: 0, minSizePercent: 100 },
  { side: 4, degrees: 45, maxOffset: 0, minSizePercent: 100 },
  { side: 4, degrees: 40, maxOffset: 4, minSizePercent: 100 },
  { side: 5, degrees: 40, maxOffset: 4, minSizePercent: 100 },
  { side: 5, degrees: 35, maxOffset: 4, minSizePercent: 100 },
  { side: 5, degrees: 30, maxOffset: 4, minSizePercent: 75 },
  { side: 6, degrees: 30, maxOffset: 4, minSizePercent: 75 },
  { side: 6, degrees: 25, maxOffset: 4, minSizePercent: 75 },
  { side: 6, degrees: 20, maxOffset: 4, minSizePercent: 75 },
];
const TRIAL_COUNT = 15;
const TIME_LIMIT_MS = 8000;
/** A smaller turn is not reliably visible in a 44 pt cell. */
const MIN_DEGREES = 14;
const MIN_TIME_LIMIT_MS = 500;
const ENDLESS_TIME_STEP_MS = 500;

function generatePlacement({ maxOffset, minSizePercent }: AttentionParams, random: Random): Placement {
  return {
    x: random.int(0, 2 * maxOffset) - maxOffset,
    y: random.int(0, 2 * maxOffset) - maxOffset,
    sizePercent: random.int(minSizePercent, 100),
  };
}

export const attentionRules: ChallengeRules<AttentionParams, AttentionTrial, number> = {
  levels: LEVEL_PARAMS.map((params) => ({ trials: TRIAL_COUNT, timeLimitMs: TIME_LIMIT_MS, params })),

  getEndlessLevel(level) {
    const stepCount = level - LEVEL_PARAMS.length;
    const params = LEVEL_PARAMS[LEVEL_PARAMS.length - 1];
    return {
      trials: TRIAL_COUNT,
      timeLimitMs: Math.max(MIN_TIME_LIMIT_MS, TIME_LIMIT_MS - stepCount * ENDLESS_TIME_STEP_MS),
      params: { ...params, degrees: Math.max(MIN_DEGREES, params.degrees - stepCount) },
    };
  },

  generateTrials({ trials, params }, { random }) {
    const { side, degrees } = params;
    // The shapes alternate, so a new board never looks like the previous one.
    const shapes = random.shuffle(Object.keys(OUTLINES) as OutlineName[]);
    const generateTrial = (index: number): AttentionTrial => ({
      side,
      shape: shapes[index % shapes.length],
      angle: random.int(0, 359),
      oddCell: random.int(0, side * side - 1),
      turn: random.pick([degrees, -degrees]),
      placements: range(side * side).map(() => generatePlacement(params, random)),
    });
    return drawDistinct(trials, generateTrial, ({ shape, oddCell }) => `${shape} ${oddCell}`);
  },

  judge: ({ oddCell }, answer) => answer === oddCell,
  countHints: () => 1,
};
