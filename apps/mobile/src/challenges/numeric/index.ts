import type { Challenge } from '../challenge';
import { NumericPicture } from './picture';
import { numericRules, type NumericParams, type NumericTrial } from './rules';
import { NumericStage } from './stage';
import { explainSum, getNumericTip } from './wording';

/** For levels 2 to 10. */
const LEVEL_CHANGES = [
  'subtraction',
  'largerNumbers',
  'tables',
  'twoDigitTerms',
  'twoDigitFactors',
  'division',
  'twoSteps',
  'divisionFirst',
  'threeSteps',
] as const;

export const numeric: Challenge<NumericParams, NumericTrial, number> = {
  ...numericRules,
  Stage: NumericStage,
  Picture: NumericPicture,
  summarize: ({ params }, t) => t(`numeric.kinds.${params.kind}`),
  describeLevelChange: (level, t) => t(`numeric.changes.${LEVEL_CHANGES[level - 2]}`),
  explain: explainSum,
  getTip: getNumericTip,
};
