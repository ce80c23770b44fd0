import { TOP_LEVEL } from '@/rules/categories';
import type { Random } from '@/rules/random';

import type { ChallengeRules, LevelConfig } from '../challenge';
import { drawDistinct } from '../dealing';
import { createOptions } from '../number-options';
import { SERIES_FAMILIES, SERIES_GENERATORS, type SeriesFamily } from './families';
import { hasRival } from './rivals';
import { expandSeries, type SeriesRule } from './series';

const TRIAL_COUNT = 10;
const OTHER_FAMILY_TRIAL_COUNT = 3;
const MAX_TERM = 999;
const ENDLESS_TIME_FACTOR = 0.9;
const MIN_TIME_LIMIT_MS = 2000;

const LEVEL_FAMILIES = SERIES_FAMILIES.slice(0, TOP_LEVEL);
const ENDLESS_FAMILIES = SERIES_FAMILIES.slice(TOP_LEVEL);

export interface PatternsParams {
  family: SeriesFamily;
  /** Three series of a session come from these, so that the rule has to be found each time. */
  otherFamilies: SeriesFamily[];
}

export interface PatternsTrial {
  family: SeriesFamily;
  rule: SeriesRule;
  terms: number[];
  answer: number;
  options: number[];
}

/** Returns null if the series is unusable: a term repeats or is out of range, or a second rule fits. */
function drawTrial(family: SeriesFamily, random: Random): PatternsTrial | null {
  const { rule, termCount, offsets } = SERIES_GENERATORS[family](random);
  const values = expandSeries(rule, termCount + 1).terms;
  const [terms, answer] = [values.slice(0, termCount), values[termCount]];
  const isInRange = terms.every((term) => term > 0 && term <= MAX_TERM);
  if (!isInRange || new Set(values).size < values.length || hasRival(terms, answer)) return null;
  const options = createOptions(answer, offsets, random);
  return options && { family, rule, terms, answer, options };
}

function getEndlessLevel(level: number): LevelConfig<PatternsParams> {
  const index = level - TOP_LEVEL - 1;
  return {
    trials: TRIAL_COUNT,
    timeLimitMs: Math.max(1000 * Math.round(30 * ENDLESS_TIME_FACTOR ** index), MIN_TIME_LIMIT_MS),
    params: {
      family: ENDLESS_FAMILIES[index % ENDLESS_FAMILIES.length],
      otherFamilies: LEVEL_FAMILIES.slice(-4),
    },
  };
}

export const patternsRules: ChallengeRules<PatternsParams, PatternsTrial, number> = {
  levels: LEVEL_FAMILIES.map((family, index) => ({
    trials: TRIAL_COUNT,
    timeLimitMs: index < 5 ? 20_000 : 30_000,
    params: { family, otherFamilies: index < 2 ? [] : LEVEL_FAMILIES.slice(0, index) },
  })),
  getEndlessLevel,

  generateTrials({ trials, params: { family, otherFamilies } }, { random }) {
    const otherCount = otherFamilies.length > 0 ? OTHER_FAMILY_TRIAL_COUNT : 0;
    const session = drawDistinct(
      trials,
      (index) => drawTrial(index < otherCount ? random.pick(otherFamilies) : family, random),
      ({ answer }) => String(answer),
    );
    return random.shuffle(session);
  },

  judge: (trial, answer) => answer === trial.answer,
  getPuzzleKey: ({ terms }) => String(terms),
  explainsMisses: true,
  // The gaps, then the rule.
  countHints: () => 2,
};
