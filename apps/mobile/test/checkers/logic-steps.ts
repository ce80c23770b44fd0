import assert from 'node:assert/strict';

import type { LogicTrial } from '@/challenges/logic/rules';
import type { Deduction } from '@/challenges/logic/solver';

import { getMatchingOrders } from './logic';

/**
 * Throws unless `deductions` reach the trial's order, and each step follows from its clue and the earlier steps.
 * It enumerates whole orders, and shares no code with the solver.
 */
export function assertValidDeductions({ clues, tray, order }: LogicTrial, deductions: Deduction[]) {
  const knownSlots = Object.fromEntries(tray.map((item) => [item, tray.map((_, index) => index)]));
  const getSlotIndex = (digits: string, item) => digits.indexOf(String(tray.indexOf(item)));

  function assertClueStep({ clue, item, premises, slotIndexes, excludedIndexes, isSelfContained }) {
    assert(clues.includes(clue), 'the clue is not in the puzzle');
    for (const premise of premises)
      assert.equal(String(premise.slotIndexes), String(knownSlots[premise.item]), 'a premise is unproven');
    const allowedSlots = new Set(
      [...getMatchingOrders(clue, tray)]
        .filter((digits) =>
          premises.every((fact) => fact.slotIndexes.includes(getSlotIndex(digits, fact.item))),
        )
        .map((digits) => getSlotIndex(digits, item)),
    );
    const filterKnownSlots = (isAllowed) =>
      String(knownSlots[item].filter((index) => allowedSlots.has(index) === isAllowed));
    assert.equal(String(slotIndexes), filterKnownSlots(true), 'the conclusion does not follow');
    assert.equal(String(excludedIndexes), filterKnownSlots(false), 'the exclusion does not follow');
    assert(excludedIndexes.length > 0, 'the step excludes nothing');
    assert.equal(isSelfContained, allowedSlots.size === slotIndexes.length, 'isSelfContained is wrong');
  }

  for (const { item, slotIndex, steps } of deductions) {
    for (const step of steps) {
      if (step.rule === 'clue') assertClueStep(step);
      if (step.rule === 'onlySlot')
        assert.equal(String(knownSlots[step.item]), String(step.slotIndexes), 'the item has another slot');
      if (step.rule === 'onlyItem') {
        const items = tray.filter((other) => knownSlots[other].includes(step.slotIndexes[0]));
        assert.equal(String(items), step.item, 'the slot has another item');
      }
      knownSlots[step.item] = step.slotIndexes;
    }
    assert.equal(String(knownSlots[item]), String(slotIndex), 'the placement is unproven');
    for (const other of tray.filter((each) => each !== item))
      knownSlots[other] = knownSlots[other].filter((index) => index !== slotIndex);
  }
  const placedItems = deductions.toSorted((a, b) => a.slotIndex - b.slotIndex).map(({ item }) => item);
  assert.equal(String(placedItems), String(order), 'the puzzle is unsolved');
}
