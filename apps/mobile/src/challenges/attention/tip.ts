import type { TFunction } from 'i18next';

import { getCellPosition } from '../cell-position';
import type { Attempt, Tip } from '../challenge';
import { findCommonMistake } from '../common-mistake';
import type { AttentionTrial } from './rules';

type Miss = Attempt<AttentionTrial, number>;

const QUICK_ANSWER_MS = 2000;

function isAdjacentToTarget({ trial: { side, oddCell }, answer }: Miss): boolean {
  if (answer === null) return false;
  const [tapped, target] = [answer, oddCell].map((cell) => getCellPosition(cell, side));
  return Math.abs(tapped.row - target.row) + Math.abs(tapped.column - target.column) === 1;
}

export function getAttentionTip(misses: Miss[], t: TFunction): Tip {
  const { kind, count } = findCommonMistake(misses, {
    timeout: ({ answer }) => answer === null,
    quick: ({ reactionMs }) => reactionMs !== null && reactionMs < QUICK_ANSWER_MS,
    adjacent: isAdjacentToTarget,
    distant: (miss) => miss.answer !== null && !isAdjacentToTarget(miss),
  });
  return {
    finding: t(`attention.tips.${kind}.finding`, { count, total: misses.length }),
    advice: t(`attention.tips.${kind}.advice`),
  };
}
