import type { TFunction } from 'i18next';

import { areMostlyTimeouts, countTimeouts } from '@/rules/failure';

import type { Attempt, Tip } from '../challenge';
import { findCommonMistake } from '../common-mistake';
import type { SeriesFamily } from './families';
import type { PatternsTrial } from './rules';
import type { SeriesStep } from './series';

type PatternsAttempt = Attempt<PatternsTrial, number>;

function getOperationKey({ addend }: SeriesStep): 'add' | 'subtract' {
  return addend > 0 ? 'add' : 'subtract';
}

function describeStep(step: SeriesStep, scope: 'steady' | 'turns', t: TFunction): string {
  if (step.factor < 1) return t('patterns.rules.halve');
  if (step.factor > 1) return t(`patterns.rules.${scope}.multiply`, { n: step.factor });
  return t(`patterns.rules.${scope}.${getOperationKey(step)}`, { n: Math.abs(step.addend) });
}

export function describeSeries({ family, rule }: PatternsTrial, t: TFunction): string {
  const [first, second, third] = rule.steps;
  switch (family) {
    case 'smallStep':
    case 'largeStep':
    case 'geometric':
      return describeStep(first, 'steady', t);
    case 'interleaved':
    case 'interleavedRatio':
      return describeStep(second, 'turns', t);
    case 'alternating':
      return t(`patterns.rules.alternating.${getOperationKey(second)}`, {
        first: first.addend,
        n: Math.abs(second.addend),
      });
    case 'growingGap':
      return t('patterns.rules.growingGap', { n: second.addend - first.addend });
    case 'acceleratingGap': {
      const [growth, nextGrowth] = [second.addend - first.addend, third.addend - second.addend];
      return t('patterns.rules.acceleratingGap', {
        first: growth,
        second: nextGrowth,
        third: 2 * nextGrowth - growth,
      });
    }
    case 'sumOfTwo':
    case 'sumOfThree':
    case 'threeSteps':
      return t(`patterns.rules.${family}`);
    case 'doubleAndAdd':
      return t(`patterns.rules.double.${getOperationKey(first)}`, { n: Math.abs(first.addend) });
    case 'multiplyThenAdd':
      return t('patterns.rules.multiplyThenAdd', { first: first.factor, n: second.addend });
  }
}

/** Hint 1 introduces the gaps that the stage draws. Hint 2 states the rule. */
export function describeSeriesHint(trial: PatternsTrial, hintCount: number, t: TFunction): string {
  if (hintCount > 1) return describeSeries(trial, t);
  return t(trial.rule.stride === 1 ? 'patterns.hints.gaps' : 'patterns.hints.interleavedGaps');
}

function matchFamilies(...families: SeriesFamily[]): (attempt: PatternsAttempt) => boolean {
  return ({ trial }) => families.includes(trial.family);
}

export function getPatternsTip(misses: PatternsAttempt[], t: TFunction): Tip {
  const { kind, count } = findCommonMistake(misses, {
    interleaved: matchFamilies('interleaved', 'interleavedRatio'),
    doubleAndAdd: matchFamilies('doubleAndAdd'),
    sums: matchFamilies('sumOfTwo', 'sumOfThree'),
    growingGap: matchFamilies('growingGap', 'acceleratingGap'),
    alternating: matchFamilies('alternating', 'multiplyThenAdd', 'threeSteps'),
    geometric: matchFamilies('geometric'),
    steady: matchFamilies('smallStep', 'largeStep'),
  });
  return {
    finding: areMostlyTimeouts(misses)
      ? t('result.timeout', { count: countTimeouts(misses), total: misses.length })
      : t(`patterns.tips.${kind}.finding`, { count, total: misses.length }),
    advice: t(`patterns.tips.${kind}.advice`),
  };
}
