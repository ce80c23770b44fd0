import type { Challenge } from '../challenge';
import { PatternsPicture } from './picture';
import { patternsRules, type PatternsParams, type PatternsTrial } from './rules';
import { PatternsStage } from './stage';
import { describeSeries, getPatternsTip } from './wording';

/** For levels 2 to 10. */
const LEVEL_CHANGES = [
  'largeStep',
  'geometric',
  'alternating',
  'growingGap',
  'interleaved',
  'sumOfTwo',
  'doubleAndAdd',
  'multiplyThenAdd',
  'interleavedRatio',
] as const;

export const patterns: Challenge<PatternsParams, PatternsTrial, number> = {
  ...patternsRules,
  Stage: PatternsStage,
  Picture: PatternsPicture,
  summarize: ({ params }, t) => t(`patterns.families.${params.family}`),
  describeLevelChange: (level, t) => t(`patterns.changes.${LEVEL_CHANGES[level - 2]}`),
  explain: (trial, answer, t) => ({
    given: answer?.toString() ?? null,
    right: String(trial.answer),
    why: [describeSeries(trial, t)],
  }),
  getTip: getPatternsTip,
};
