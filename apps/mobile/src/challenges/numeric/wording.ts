import type { TFunction } from 'i18next';

import { LANGUAGES, type LanguageCode } from '@/i18n/languages';
import { areMostlyTimeouts, countTimeouts } from '@/rules/failure';

import type { Attempt, Explanation, Tip } from '../challenge';
import { findCommonMistake } from '../common-mistake';
import { localizeSigns } from '../signs';
import { writeExpression, writeWithResult, type Operator } from './expressions';
import type { NumericTrial } from './rules';
import { listWorkingSteps } from './working';

const NO_BREAK_SPACE = '\u00A0';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_ISOLATE = '\u2069';

/** Keeps `sum` on one line and left to right inside a sentence. */
function formatInlineSum(sum: string, language: LanguageCode): string {
  const text = localizeSigns(sum, language).replaceAll(' ', NO_BREAK_SPACE);
  return LANGUAGES[language].rightToLeft ? LEFT_TO_RIGHT_ISOLATE + text + POP_ISOLATE : text;
}

/** Hint n, from 1, poses step n of the working and solves the step before it, so no hint states the answer. */
export function describeSumHint(
  trial: NumericTrial,
  hintCount: number,
  language: LanguageCode,
  t: TFunction,
): string {
  const steps = listWorkingSteps(trial);
  const next = formatInlineSum(writeExpression(steps[hintCount - 1]), language);
  if (hintCount === 1)
    return t(steps.length === 1 ? 'numeric.hints.inverse' : 'numeric.hints.first', { next });
  return t('numeric.hints.next', {
    next,
    solved: formatInlineSum(writeWithResult(steps[hintCount - 2]), language),
  });
}

export function explainSum(trial: NumericTrial, answer: number | null, t: TFunction): Explanation {
  const why: string[] = [];
  if (trial.unknownIndex !== null) why.push(t('numeric.workBackwards'));
  else if (new Set(trial.operators).size > 1) why.push(t('numeric.precedence'));
  if (answer !== null && answer !== trial.answer) {
    const gap = Math.abs(answer - trial.answer);
    why.push(t(answer > trial.answer ? 'numeric.tooHigh' : 'numeric.tooLow', { gap }));
  }
  return { given: answer?.toString() ?? null, right: String(trial.answer), why };
}

function isPlainSum({ operators, unknownIndex }: NumericTrial, ...allowedOperators: Operator[]): boolean {
  return unknownIndex === null && operators.length === 1 && allowedOperators.includes(operators[0]);
}

export function getNumericTip(misses: Attempt<NumericTrial, number>[], t: TFunction): Tip {
  const { kind, count } = findCommonMistake(misses, {
    carrying: ({ trial, answer }) =>
      isPlainSum(trial, '+', '−') && answer !== null && Math.abs(answer - trial.answer) === 10,
    missingNumber: ({ trial }) => trial.unknownIndex !== null,
    severalSteps: ({ trial }) => trial.operators.length > 1,
    division: ({ trial }) => isPlainSum(trial, '÷'),
    multiplication: ({ trial }) => isPlainSum(trial, '×'),
    subtraction: ({ trial }) => isPlainSum(trial, '−'),
    addition: ({ trial }) => isPlainSum(trial, '+'),
  });
  return {
    finding: areMostlyTimeouts(misses)
      ? t('result.timeout', { count: countTimeouts(misses), total: misses.length })
      : t(`numeric.tips.${kind}.finding`, { count, total: misses.length }),
    advice: t(`numeric.tips.${kind}.advice`),
  };
}
