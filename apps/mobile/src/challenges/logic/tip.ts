import type { TFunction } from 'i18next';

import type { Attempt, Tip } from '../challenge';
import { findCommonMistake } from '../common-mistake';
import { isBrokenBy, type ClueKind, type OrderClue } from './clues';
import type { ItemId } from './items';
import type { LogicTrial } from './rules';
import { formatClue } from './wording';

type Miss = Attempt<LogicTrial, ItemId[]>;

const CLUE_GROUPS = {
  negation: ['notAt', 'notNextTo'],
  between: ['between', 'oneBetween'],
  neighbours: ['nextTo'],
  pair: ['directlyBefore', 'directlyAfter'],
  position: ['at', 'atEnd'],
  sequence: ['before', 'after'],
} satisfies Record<string, ClueKind[]>;

function listBrokenClues({ trial, answer }: Miss, kinds: ClueKind[]): OrderClue[] {
  return trial.clues.filter((clue) => answer && kinds.includes(clue.kind) && isBrokenBy(clue, answer));
}

const PREDICATES = Object.fromEntries(
  Object.entries(CLUE_GROUPS).map(([group, kinds]) => [
    group,
    (miss: Miss) => listBrokenClues(miss, kinds).length > 0,
  ]),
) as Record<keyof typeof CLUE_GROUPS, (miss: Miss) => boolean>;

/** Returns advice on the group of clues that the most `misses` broke, and quotes the first such clue. */
export function getLogicTip(misses: Miss[], t: TFunction): Tip {
  const { kind, count } = findCommonMistake(misses, {
    ...PREDICATES,
    timeout: ({ answer }) => answer === null,
  });
  const counts = { count, total: misses.length };
  const advice = t(`logic.tips.advice.${kind}`);
  if (kind === 'timeout') return { finding: t('result.timeout', counts), advice };
  const [clue] = misses.flatMap((miss) => listBrokenClues(miss, CLUE_GROUPS[kind]));
  return { finding: t('logic.tips.brokenClue', { ...counts, clue: formatClue(t, clue) }), advice };
}
