import type { Challenge } from '../challenge';
import { NumericPicture } from './picture';
import { numericRules, type NumericParams, type NumericTrial } from './rules';
import { NumericStage } from './stage';

export const numeric: Challenge<NumericParams, NumericTrial, number> = {
  ...numericRules,
  Stage: NumericStage,
  Picture: NumericPicture,
  summarize: ({ params }, t) => t(`numeric.kinds.${params.kind}`),
  explain(trial, answer, t) {
    const why: string[] = trial.operators.length > 1 ? [t('numeric.precedence')] : [];
    if (answer !== null && answer !== trial.answer) {
      const gap = Math.abs(answer - trial.answer);
      why.push(t(answer > trial.answer ? 'numeric.tooHigh' : 'numeric.tooLow', { gap }));
    }
    return { given: answer?.toString() ?? null, right: String(trial.answer), why };
  },
};
