import type { Challenge } from '../challenge';
import { isBrokenBy } from './clues';
import type { ItemId } from './items';
import type { LogicParams } from './levels';
import { LogicPicture } from './picture';
import { logicRules, type LogicTrial } from './rules';
import { LogicStage } from './stage';
import { getLogicTip } from './tip';
import { formatClue, formatOrder } from './wording';

type ChangedLevel = 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10;

export const logic: Challenge<LogicParams, LogicTrial, ItemId[]> = {
  ...logicRules,
  Stage: LogicStage,
  Picture: LogicPicture,
  summarize: ({ params }, t) =>
    t('logic.summary', { count: params.itemCount, clues: t(`logic.featured.${params.featured}`) }),
  describeLevelChange: (level, t) => t(`logic.levelChanges.${level as ChangedLevel}`),
  explain({ clues, order }, answer, t) {
    // The picture marks every broken clue and lists the solver's steps.
    const brokenClue = answer && clues.find((clue) => isBrokenBy(clue, answer));
    return {
      given: answer && formatOrder(t, answer),
      right: formatOrder(t, order),
      why: [brokenClue ? t('logic.breaks', { clue: formatClue(t, brokenClue) }) : t('logic.onlyOrder')],
    };
  },
  getTip: getLogicTip,
};
