import type { Challenge } from '../challenge';
import { PatternsPicture } from './picture';
import { patternsRules, type PatternsParams, type PatternsTrial } from './rules';
import { PatternsStage } from './stage';
import { describeSeries } from './wording';

export const patterns: Challenge<PatternsParams, PatternsTrial, number> = {
  ...patternsRules,
  Stage: PatternsStage,
  Picture: PatternsPicture,
  summarize: ({ params }, t) => t(`patterns.families.${params.family}`),
  explain: (trial, answer, t) => ({
    given: answer?.toString() ?? null,
    right: String(trial.answer),
    why: [describeSeries(t, trial)],
  }),
};
