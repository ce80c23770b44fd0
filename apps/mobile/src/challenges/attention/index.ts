import type { Challenge } from '../challenge';
import { getCellPosition } from '../square-grid';
import { AttentionPicture } from './picture';
import { attentionRules, type AttentionParams, type AttentionTrial } from './rules';
import { AttentionStage } from './stage';

export const attention: Challenge<AttentionParams, AttentionTrial, number> = {
  ...attentionRules,
  Stage: AttentionStage,
  Picture: AttentionPicture,
  summarize: ({ params: { side, degrees } }, t) => t('attention.summary', { count: side * side, degrees }),
  explain({ side, oddCell, turn }, answer, t) {
    const name = (cell: number): string => t('common.place', getCellPosition(cell, side));
    return {
      given: answer === null ? null : name(answer),
      right: name(oddCell),
      why: [t(turn > 0 ? 'attention.clockwise' : 'attention.anticlockwise', { degrees: Math.abs(turn) })],
    };
  },
};
