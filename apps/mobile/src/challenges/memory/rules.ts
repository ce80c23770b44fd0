import type { ChallengeRules } from '../challenge';
import { drawDistinct } from '../dealing';
import { drawStrokes } from './strokes';

const LIGHT_MS = [800, 780, 760, 740, 720, 700, 675, 650, 625, 600];
const LEAD_IN_MS = 700;
const GAP_MS = 200;
const RELAXED_SLOWING = 1.5;

export interface MemoryParams {
  length: number;
  side: number;
  lightMs: number;
}

export interface MemoryTrial {
  side: number;
  lightMs: number;
  /** The tiles that light, in order, grouped into straight strokes. */
  strokes: number[][];
}

/** How many lights the taps follow before they leave the path or stop. */
export function lightsFollowed({ strokes }: MemoryTrial, taps: number[] | null): number {
  const lights = strokes.flat();
  const slip = lights.findIndex((tile, step) => taps?.[step] !== tile);
  return slip === -1 ? lights.length : slip;
}

/** Even beats are dark and odd ones lit. */
export function lightsAt({ strokes }: MemoryTrial, beat: number): { shown: number; lit?: number } {
  const shown = Math.ceil(beat / 2);
  return { shown, lit: beat % 2 === 1 ? strokes.flat()[shown - 1] : undefined };
}

export const memoryRules: ChallengeRules<MemoryParams, MemoryTrial, number[]> = {
  levels: LIGHT_MS.map((lightMs, index) => ({
    trials: 10,
    timeLimitMs: null,
    params: { length: index + 3, side: index < 3 ? 3 : 4, lightMs },
  })),

  generateTrials: ({ trials, params: { length, side, lightMs } }, { random }) =>
    drawDistinct(trials, () => drawStrokes(length, side, random), String).map((strokes) => ({
      side,
      lightMs,
      strokes,
    })),

  judge: ({ strokes }, taps) => String(taps) === String(strokes.flat()),

  // No gap follows the last light, so an eager first tap is never lost.
  getSteps({ strokes, lightMs }, relaxed) {
    const slowing = relaxed ? RELAXED_SLOWING : 1;
    return strokes
      .flat()
      .flatMap((tile, step) => [
        { ms: (step === 0 ? LEAD_IN_MS : GAP_MS) * slowing },
        { ms: lightMs * slowing, cue: tile },
      ]);
  },

  onResume: 'replace',

  measure: (attempts) => Math.max(0, ...attempts.map(({ trial, answer }) => lightsFollowed(trial, answer))),
};
