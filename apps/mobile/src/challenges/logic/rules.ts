import type { Random } from '@/rules/random';

import type { ChallengeRules, GenerationContext, LevelConfig } from '../challenge';
import { generateClues } from './clue-generator';
import type { ClueKind, OrderClue } from './clues';
import { ITEM_PAIRS, type ItemId } from './items';
import { getEndlessLevel, LEVELS, type LogicParams } from './levels';
import { listDeductions, listSteps } from './solver';

/** The largest fraction of a session that one shortcut may solve. */
const MAX_SHORTCUT_FRACTION = 0.4;
/** With three items, the shortcut limits can exclude every remaining puzzle. Generation then restarts. */
const MAX_ATTEMPT_COUNT = 200;

export interface LogicTrial {
  clues: OrderClue[];
  /** The items in display order. */
  tray: ItemId[];
  order: ItemId[];
}

/** Generates a puzzle with a clue of `requiredKind` that the solver completes within `params.stepRange`. */
function generateTrial(params: LogicParams, requiredKind: ClueKind, random: Random): LogicTrial {
  const {
    itemCount,
    kinds,
    stepRange: [minStepCount, maxStepCount],
  } = params;
  const order = random.sample(ITEM_PAIRS, itemCount).map((pair) => random.pick<ItemId>(pair));
  const tray = random.shuffle(order);
  while (true) {
    const clues = generateClues(order, [...kinds, requiredKind], requiredKind, random);
    if (clues.length > itemCount || !clues.some(({ kind }) => kind === requiredKind)) continue;
    const deductions = listDeductions(clues, tray);
    const stepCount = listSteps(deductions).length;
    if (deductions.length === itemCount && stepCount >= minStepCount && stepCount <= maxStepCount)
      return { clues, tray, order };
  }
}

/**
 * Lists the shortcuts that solve a puzzle without reasoning: a fixed permutation of the items in order of first
 * mention, or placing the item of an `at` clue and copying the others forwards or backwards.
 */
function listShortcuts({ clues, tray, order }: LogicTrial): string[] {
  const mentionedItems = new Set([...clues.flatMap(({ items }) => items), ...tray]);
  const slotIndexes = [...mentionedItems].map((item) => order.indexOf(item));
  const fixedIndex = clues.find(({ kind }) => kind === 'at')?.slotIndex;
  const otherIndexes = slotIndexes.filter((slotIndex) => slotIndex !== fixedIndex);
  const directions = new Set(
    otherIndexes
      .slice(1)
      .map((slotIndex, index) => (slotIndex > otherIndexes[index] ? 'forwards' : 'backwards')),
  );
  return [slotIndexes.join(), ...(directions.size === 1 ? directions : [])];
}

/** Returns a key that is equal for puzzles that differ only in their item names and clue order. */
function getStructureKey({ clues, order }: LogicTrial): string {
  return clues
    .map(({ kind, items, slotIndex }) => [kind, items.map((item) => order.indexOf(item)), slotIndex].join())
    .sort()
    .join();
}

function generateTrials(level: LevelConfig<LogicParams>, context: GenerationContext): LogicTrial[] {
  const { params } = level;
  const maxShortcutCount = Math.floor(level.trials * MAX_SHORTCUT_FRACTION);
  const keyCounts = new Map<string, number>();
  const trials: LogicTrial[] = [];

  for (let attemptCount = 0; trials.length < level.trials; attemptCount += 1) {
    if (attemptCount === MAX_ATTEMPT_COUNT) return generateTrials(level, context);
    // Puzzles with the featured kind come first, before any shortcut reaches its limit.
    const kind = trials.length < level.trials / 2 ? params.featured : context.random.pick(params.kinds);
    const trial = generateTrial(params, kind, context.random);
    const uniqueKeys = [getStructureKey(trial), [...trial.tray].sort().join()];
    const shortcuts = listShortcuts(trial);
    if (uniqueKeys.some((key) => keyCounts.has(key))) continue;
    if (shortcuts.some((key) => keyCounts.get(key) === maxShortcutCount)) continue;
    for (const key of [...uniqueKeys, ...shortcuts]) keyCounts.set(key, (keyCounts.get(key) ?? 0) + 1);
    trials.push(trial);
  }
  return context.random.shuffle(trials);
}

export const logicRules: ChallengeRules<LogicParams, LogicTrial, ItemId[]> = {
  levels: LEVELS,
  getEndlessLevel,
  generateTrials,
  judge: (trial, answer) => answer?.join() === trial.order.join(),
  getPuzzleKey: (trial) => [trial.order, getStructureKey(trial)].join(),
  explainsMisses: true,
  countHints: ({ clues, tray }) => listSteps(listDeductions(clues, tray)).length,
  // A level 1 puzzle with an `at` clue has two clues, which fit the smallest window.
  selectExamples: (session) =>
    session.filter(({ clues }) => clues.some(({ kind }) => kind === 'at')).slice(0, 1),
  listCues: () => ['tap'],
};
