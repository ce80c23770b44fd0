import { range } from '@/rules/arithmetic';

import type { OrderClue } from './clues';
import type { ItemId } from './items';
import {
  applyConstraint,
  applyPlacement,
  findChain,
  findPlacement,
  getSupportedSlots,
  listConstraints,
  setDomain,
  type Constraint,
  type Domains,
  type Placement,
} from './propagation';

/** States that `item` is in one of `slotIndexes`. */
interface Fact {
  item: ItemId;
  slotIndexes: number[];
}

/** Applies one clue to one of its items. */
interface ClueStep extends Fact {
  rule: 'clue';
  clue: OrderClue;
  /** What the step needs to know about the clue's other items. */
  premises: Fact[];
  /** The candidate slots that the step removes. */
  excludedIndexes: number[];
  /** Whether `slotIndexes` follows from the clue and the premises, with no earlier exclusion. */
  isSelfContained: boolean;
}

/** Places an item using earlier steps alone. */
interface EliminationStep extends Fact {
  rule: Placement['rule'];
}

export type SolverStep = ClueStep | EliminationStep;

/** The steps that place one more item. The last step is the placement. */
export interface Deduction {
  item: ItemId;
  slotIndex: number;
  steps: SolverStep[];
}

function listSlotIndexes(mask: number): number[] {
  const indexes: number[] = [];
  for (let index = 0; mask >> index > 0; index += 1) if (mask & (1 << index)) indexes.push(index);
  return indexes;
}

function createClueStep(domains: Domains, constraint: Constraint, items: ItemId[]): ClueStep {
  const { clue, itemIndex, operands } = constraint;
  const allSlots = 2 ** items.length - 1;
  const remainingSlots = getSupportedSlots(domains, constraint);
  const excludedSlots = domains[itemIndex] & ~remainingSlots;

  // Another item is a premise only if the step excludes less when nothing is known about that item.
  const premises: Fact[] = [];
  let assumed = setDomain(domains, itemIndex, allSlots);
  for (const operand of operands.filter((index) => index !== itemIndex)) {
    const relaxed = setDomain(assumed, operand, allSlots);
    if ((getSupportedSlots(relaxed, constraint) & excludedSlots) === 0) assumed = relaxed;
    else premises.push({ item: items[operand], slotIndexes: listSlotIndexes(domains[operand]) });
  }
  return {
    rule: 'clue',
    clue,
    premises,
    item: items[itemIndex],
    slotIndexes: listSlotIndexes(remainingSlots),
    excludedIndexes: listSlotIndexes(excludedSlots),
    isSelfContained: getSupportedSlots(assumed, constraint) === remainingSlots,
  };
}

/**
 * Solves a puzzle one clue at a time, without guessing. Returns one deduction for each item,
 * or fewer if the puzzle needs trial and error.
 */
export function listDeductions(clues: OrderClue[], items: ItemId[]): Deduction[] {
  const constraints = listConstraints(clues, items);
  const deductions: Deduction[] = [];
  let domains = items.map(() => 2 ** items.length - 1);
  let unplacedIndexes = range(items.length);

  while (true) {
    const steps: SolverStep[] = [];
    for (const constraint of findChain(domains, unplacedIndexes, constraints)) {
      steps.push(createClueStep(domains, constraint, items));
      domains = applyConstraint(domains, constraint);
    }
    const placement = findPlacement(domains, unplacedIndexes);
    if (!placement) return deductions;

    const item = items[placement.itemIndex];
    const slotIndexes = listSlotIndexes(placement.slotBit);
    // A clue step that leaves one slot already states the placement.
    if (steps.at(-1)?.slotIndexes.length !== 1) steps.push({ rule: placement.rule, item, slotIndexes });
    deductions.push({ item, slotIndex: slotIndexes[0], steps });
    domains = applyPlacement(domains, placement);
    unplacedIndexes = unplacedIndexes.filter((index) => index !== placement.itemIndex);
  }
}

export function listSteps(deductions: Deduction[]): SolverStep[] {
  return deductions.flatMap(({ steps }) => steps);
}
