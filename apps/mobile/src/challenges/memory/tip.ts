import type { TFunction } from 'i18next';

import type { Attempt, Tip } from '../challenge';
import { findCommonMistake } from '../common-mistake';
import { countCorrectTaps, type MemoryTrial } from './rules';

type Miss = Attempt<MemoryTrial, number[]>;

function classifyMiss({ trial, answer }: Miss): 'reversed' | 'first' | 'jump' | 'inside' {
  const errorIndex = countCorrectTaps(trial, answer);
  const lights = trial.strokes.flatMap((stroke) => stroke.map((_, index) => ({ stroke, index })));
  const { stroke, index } = lights[errorIndex];
  if (index > 0) return 'inside';
  if (answer?.[errorIndex] === stroke.at(-1)) return 'reversed';
  return errorIndex === 0 ? 'first' : 'jump';
}

export function getMemoryTip(misses: Miss[], t: TFunction): Tip {
  const { kind, count } = findCommonMistake(misses, {
    reversed: (miss) => classifyMiss(miss) === 'reversed',
    first: (miss) => classifyMiss(miss) === 'first',
    jump: (miss) => classifyMiss(miss) === 'jump',
    inside: (miss) => classifyMiss(miss) === 'inside',
  });
  return {
    finding: t(`memory.tips.${kind}.finding`, { count, total: misses.length }),
    advice: t(`memory.tips.${kind}.advice`),
  };
}
