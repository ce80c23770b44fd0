import type { Challenge } from '../challenge';
import { isBrokenBy } from './clues';
import type { ItemId } from './items';
import { LogicPicture } from './picture';
import { logicRules, type LogicParams, type LogicTrial } from './rules';
import { LogicStage } from './stage';
import { writeClue, writeOrder } from './wording';

export const logic: Challenge<LogicParams, LogicTrial, ItemId[]> = {
  ...logicRules,
  Stage: LogicStage,
  Picture: LogicPicture,
  summarize: ({ params }, t) =>
    t('logic.summary', { count: params.itemCount, clues: t(`logic.featured.${params.featured}`) }),
  explain({ clues, order }, answer, t) {
    // The picture marks every broken clue; one is enough to say why the order fails.
    const broken = answer && clues.find((clue) => isBrokenBy(clue, answer));
    return {
      given: answer && writeOrder(t, answer),
      right: writeOrder(t, order),
      why: [broken ? t('logic.breaks', { clue: writeClue(t, broken) }) : t('logic.onlyOrder')],
    };
  },
};
