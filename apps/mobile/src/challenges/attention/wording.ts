import { getCellPosition } from '../cell-position';
import type { Challenge } from '../challenge';
import { attentionRules, type AttentionParams, type AttentionTrial } from './rules';
import { getAttentionTip } from './tip';

export const attentionWording: Pick<
  Challenge<AttentionParams, AttentionTrial, number>,
  'summarize' | 'describeLevelChange' | 'explain' | 'getTip'
> = {
  getTip: getAttentionTip,
  summarize: ({ params: { side, degrees } }, t) => t('attention.summary', { count: side * side, degrees }),

  describeLevelChange(level, t) {
    const previous = attentionRules.levels[level - 2].params;
    const { side, degrees, maxOffset, minSizePercent } = attentionRules.levels[level - 1].params;
    if (side > previous.side) return t('attention.changes.grid', { side });
    if (maxOffset > previous.maxOffset) return t('attention.changes.offset');
    if (minSizePercent < previous.minSizePercent) return t('attention.changes.size');
    return t('attention.changes.turn', { degrees });
  },

  explain({ side, oddCell, turn }, answer, t) {
    const formatCell = (cell: number): string => t('common.place', getCellPosition(cell, side));
    return {
      given: answer === null ? null : formatCell(answer),
      right: formatCell(oddCell),
      why: [t(turn > 0 ? 'attention.clockwise' : 'attention.anticlockwise', { degrees: Math.abs(turn) })],
    };
  },
};
