import { range } from '@/rules/arithmetic';
import { LEVEL_NUMBERS } from '@/rules/categories';

import type { ChallengeRules, LevelConfig, TimedStep } from '../challenge';
import { drawDistinct } from '../dealing';
import { generateStrokes } from './strokes';

// Few people recall twelve positions, but many recall five lines.
const STROKE_LENGTHS = [
  [2, 1],
  [2, 2],
  [3, 2],
  [3, 2, 1],
  [3, 2, 2],
  [3, 2, 2, 1],
  [3, 2, 2, 2],
  [3, 3, 2, 2],
  [3, 2, 2, 2, 2],
  [3, 3, 2, 2, 2],
];
/** With `LIGHT_GAP_MS`, keeps the lights under three flashes a second. */
const MIN_LIGHT_MS = 290;
const LEAD_IN_MS = 500;
const LIGHT_GAP_MS = 50;
const STROKE_GAP_MS = 450;
const RELAXED_FACTOR = 1.5;

export interface MemoryParams {
  length: number;
  strokeLengths: number[];
  side: number;
  lightMs: number;
}

export interface MemoryTrial {
  side: number;
  lightMs: number;
  /** The tiles that light, in order, grouped into straight strokes. */
  strokes: number[][];
}

/** Splits `length` into strokes of two and three lights, adding a stroke for every second light. */
function getEndlessStrokeLengths(length: number): number[] {
  const strokeCount = Math.floor((length - 1) / 2);
  return range(strokeCount).map((index) => Math.floor((length + index) / strokeCount));
}

function getSide(level: number): number {
  return level <= 4 ? 3 : 4;
}

function getLevel(level: number): LevelConfig<MemoryParams> {
  const length = level + 2;
  return {
    trials: 10,
    timeLimitMs: null,
    params: {
      length,
      strokeLengths: STROKE_LENGTHS[level - 1] ?? getEndlessStrokeLengths(length),
      side: getSide(level),
      lightMs: Math.max(MIN_LIGHT_MS, 430 - 10 * level),
    },
  };
}

/** Returns the number of taps before the first wrong or missing one. */
export function countCorrectTaps({ strokes }: MemoryTrial, taps: number[] | null): number {
  const lights = strokes.flat();
  const errorIndex = lights.findIndex((tile, index) => taps?.[index] !== tile);
  return errorIndex === -1 ? lights.length : errorIndex;
}

/** Steps alternate between a gap and a light. */
export function getPlayback(
  { strokes }: MemoryTrial,
  stepIndex: number,
): { shownCount: number; litTile?: number } {
  const shownCount = Math.ceil(stepIndex / 2);
  return { shownCount, litTile: stepIndex % 2 === 1 ? strokes.flat()[shownCount - 1] : undefined };
}

export function getSteps({ strokes, lightMs }: MemoryTrial, relaxed: boolean): TimedStep[] {
  const factor = relaxed ? RELAXED_FACTOR : 1;
  const steps = strokes.flatMap((stroke, strokeIndex) => {
    const firstGapMs = strokeIndex === 0 ? LEAD_IN_MS : STROKE_GAP_MS;
    return stroke.flatMap((tile, index): TimedStep[] => [
      { ms: (index === 0 ? firstGapMs : LIGHT_GAP_MS) * factor },
      { ms: lightMs * factor, cue: tile },
    ]);
  });
  steps[steps.length - 1].acceptsAnswer = true;
  return steps;
}

export const memoryRules: ChallengeRules<MemoryParams, MemoryTrial, number[]> = {
  levels: LEVEL_NUMBERS.map(getLevel),
  getEndlessLevel: getLevel,
  generateTrials: ({ trials, params: { strokeLengths, side, lightMs } }, { random }) =>
    drawDistinct(trials, () => generateStrokes(strokeLengths, side, random), String).map((strokes) => ({
      side,
      lightMs,
      strokes,
    })),
  judge: ({ strokes }, taps) => String(taps) === String(strokes),
  getSteps,
  onResume: 'replace',
  // Long enough to read the path.
  verdictMs: { right: 900, wrong: 1400 },
  countHints: () => 1,
  replaysOnHint: true,
  listCues: (maxLevel) => range(getSide(maxLevel) ** 2),
  measure: (attempts) => Math.max(0, ...attempts.map(({ trial, answer }) => countCorrectTaps(trial, answer))),
};
