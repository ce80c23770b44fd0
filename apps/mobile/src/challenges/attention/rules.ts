import type { ChallengeRules } from '../challenge';
import { drawDistinct } from '../dealing';
import { OUTLINES, type OutlineName } from './shapes';

const SIDES = [3, 4, 4, 4, 5, 5, 5, 6, 6, 6];
const DEGREES = [90, 60, 45, 35, 35, 30, 25, 25, 20, 15];

export interface AttentionParams {
  side: number;
  degrees: number;
}

export interface AttentionTrial {
  side: number;
  shape: OutlineName;
  /** How all the shapes but one lie, in degrees clockwise. */
  angle: number;
  oddCell: number;
  /** How much further the odd one is turned. Below zero is anticlockwise. */
  turn: number;
}

export const attentionRules: ChallengeRules<AttentionParams, AttentionTrial, number> = {
  levels: SIDES.map((side, index) => ({
    trials: 15,
    timeLimitMs: 8000,
    params: { side, degrees: DEGREES[index] },
  })),

  generateTrials({ trials, params: { side, degrees } }, { random }) {
    // The shapes take turns, so a new board never looks like the last one.
    const shapes = random.shuffle(Object.keys(OUTLINES) as OutlineName[]);
    const draw = (index: number): AttentionTrial => ({
      side,
      shape: shapes[index % shapes.length],
      angle: random.int(0, 359),
      oddCell: random.int(0, side * side - 1),
      turn: random.pick([degrees, -degrees]),
    });
    return drawDistinct(trials, draw, ({ shape, oddCell }) => `${shape} ${oddCell}`);
  },

  judge: ({ oddCell }, answer) => answer === oddCell,
};
