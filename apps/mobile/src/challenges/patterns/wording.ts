import type { TFunction } from 'i18next';

import type { PatternsTrial } from './rules';
import type { Move } from './series';

function describeMove(t: TFunction, scope: 'steady' | 'turns', { times, plus }: Move): string {
  if (times > 1) return t(`patterns.rules.${scope}.multiply`, { n: times });
  return t(`patterns.rules.${scope}.${verbFor(plus)}`, { n: Math.abs(plus) });
}

function verbFor(plus: number): 'add' | 'subtract' {
  return plus > 0 ? 'add' : 'subtract';
}

export function describeSeries(t: TFunction, { family, rule }: PatternsTrial): string {
  const [first, second] = rule.moves;
  switch (family) {
    case 'smallStep':
    case 'largeStep':
    case 'ratio':
      return describeMove(t, 'steady', first);
    case 'interleaved':
    case 'interleavedRatio':
      return describeMove(t, 'turns', second);
    case 'alternating':
      return t(`patterns.rules.alternating.${verbFor(second.plus)}`, {
        first: first.plus,
        n: Math.abs(second.plus),
      });
    case 'growingGap':
      return t('patterns.rules.growingGap', { n: second.plus - first.plus });
    case 'sumOfTwo':
      return t('patterns.rules.sumOfTwo');
    case 'doubleAndAdd':
      return t(`patterns.rules.double.${verbFor(first.plus)}`, { n: Math.abs(first.plus) });
    case 'multiplyThenAdd':
      return t('patterns.rules.multiplyThenAdd', { first: first.times, n: second.plus });
  }
}
