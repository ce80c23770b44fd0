import { TOP_LEVEL } from '@/rules/categories';

import type { LevelConfig } from '../challenge';
import type { ClueKind } from './clues';

export interface LogicParams {
  itemCount: number;
  kinds: ClueKind[];
  /** One more kind of clue, which at least half of a session's puzzles contain. */
  featured: 'at' | 'notAt' | 'nextTo' | 'between' | 'notNextTo';
  /** The inclusive bounds on the number of solver steps, which grades a puzzle. */
  stepRange: [number, number];
}

// A kind that is listed twice is twice as likely. A "directly" clue leaves so few orders that it rewards guessing.
const BASIC_KINDS: ClueKind[] = [
  'before',
  'before',
  'after',
  'after',
  'directlyBefore',
  'directlyAfter',
  'atEnd',
];

const LEVEL_PARAMS: LogicParams[] = [
  { itemCount: 3, stepRange: [3, 4], featured: 'at', kinds: BASIC_KINDS },
  { itemCount: 3, stepRange: [3, 5], featured: 'notAt', kinds: [...BASIC_KINDS, 'at'] },
  { itemCount: 4, stepRange: [4, 6], featured: 'at', kinds: [...BASIC_KINDS, 'notAt'] },
  { itemCount: 4, stepRange: [5, 7], featured: 'notAt', kinds: BASIC_KINDS },
  { itemCount: 4, stepRange: [5, 9], featured: 'nextTo', kinds: [...BASIC_KINDS, 'notAt'] },
  { itemCount: 5, stepRange: [7, 9], featured: 'notAt', kinds: [...BASIC_KINDS, 'at'] },
  { itemCount: 5, stepRange: [7, 11], featured: 'nextTo', kinds: [...BASIC_KINDS, 'notAt'] },
  { itemCount: 5, stepRange: [9, 12], featured: 'between', kinds: [...BASIC_KINDS, 'notAt', 'nextTo'] },
  { itemCount: 6, stepRange: [9, 13], featured: 'between', kinds: [...BASIC_KINDS, 'notAt', 'nextTo'] },
  {
    itemCount: 6,
    stepRange: [10, 16],
    featured: 'notNextTo',
    kinds: [...BASIC_KINDS, 'notAt', 'nextTo', 'between'],
  },
];

export const LEVELS: LevelConfig<LogicParams>[] = LEVEL_PARAMS.map((params, index) => ({
  trials: index < 2 ? 10 : 7,
  timeLimitMs: null,
  params,
}));

const FIRST_TIME_LIMIT_SECONDS = 180;
const TIME_LIMIT_FACTOR = 0.85;

/** Seven 44 pt slots do not fit a small phone, so Endless adds a kind of clue and a shrinking time limit. */
export function getEndlessLevel(level: number): LevelConfig<LogicParams> {
  const { trials, params } = LEVELS[TOP_LEVEL - 1];
  const seconds = Math.ceil(FIRST_TIME_LIMIT_SECONDS * TIME_LIMIT_FACTOR ** (level - TOP_LEVEL - 1));
  return {
    trials,
    timeLimitMs: seconds * 1000,
    params: { ...params, kinds: [...params.kinds, 'oneBetween'] },
  };
}
