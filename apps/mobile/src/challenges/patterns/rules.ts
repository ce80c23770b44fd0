import type { Random } from '@/rules/random';

import type { ChallengeRules, LevelConfig } from '../challenge';
import { spacedOptions } from '../dealing';
import { keepsBalance } from './balance';
import { FAMILIES_BY_LEVEL, SERIES_FAMILIES, termsShown, type SeriesFamily } from './families';
import { hasRival } from './rivals';
import { unfold, type SeriesRule } from './series';

const OPTION_STEP = 1;
const LARGEST_SHOWN = 999;
/** A session that is still short after this many draws may have no way to finish, so it starts again. */
const DRAWS_PER_ATTEMPT = 60;

export interface PatternsParams {
  family: SeriesFamily;
  /** About a third of a session comes from these, so that the rule has to be found each time. */
  earlier: SeriesFamily[];
}

export interface PatternsTrial {
  family: SeriesFamily;
  rule: SeriesRule;
  terms: number[];
  answer: number;
  options: number[];
}

function drawSeries(family: SeriesFamily, random: Random): PatternsTrial {
  const rule: SeriesRule = SERIES_FAMILIES[family](random);
  const { terms } = unfold(rule, termsShown(family) + 1);
  const allDiffer = new Set(terms).size === terms.length;
  const [answer] = terms.splice(-1);
  const inRange = answer >= 3 * OPTION_STEP && terms.every((term) => term > 0 && term <= LARGEST_SHOWN);
  if (!allDiffer || !inRange) return drawSeries(family, random);
  return { family, rule, terms, answer, options: spacedOptions(answer, OPTION_STEP, random) };
}

function drawSession(level: LevelConfig<PatternsParams>, random: Random): PatternsTrial[] {
  const { trials } = level;
  const { family, earlier } = level.params;
  const revisits = earlier.length > 0 ? random.int(Math.floor(trials / 3), Math.ceil(trials / 3)) : 0;
  const session: PatternsTrial[] = [];
  for (let draws = 0; draws < DRAWS_PER_ATTEMPT; draws += 1) {
    const trial = drawSeries(session.length < trials - revisits ? family : random.pick(earlier), random);
    const isNew = session.every(({ answer }) => answer !== trial.answer);
    if (isNew && keepsBalance(trial, session, trials) && !hasRival(trial.terms, trial.answer)) {
      session.push(trial);
    }
    if (session.length === trials) return random.shuffle(session);
  }
  return drawSession(level, random);
}

export const patternsRules: ChallengeRules<PatternsParams, PatternsTrial, number> = {
  levels: FAMILIES_BY_LEVEL.map((family, index) => ({
    trials: 10,
    timeLimitMs: index < 5 ? 20_000 : 30_000,
    params: { family, earlier: index < 2 ? [] : FAMILIES_BY_LEVEL.slice(0, index) },
  })),
  generateTrials: (level, { random }) => drawSession(level, random),
  judge: (trial, answer) => answer === trial.answer,
};
