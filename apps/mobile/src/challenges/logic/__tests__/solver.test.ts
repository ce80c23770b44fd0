import { LEVEL_NUMBERS } from '@/rules/categories';

import { assertValidDeductions } from '../../../../test/checkers/logic-steps';
import { generateLevelTrials } from '../../../../test/level-trials';
import { FIVE_ITEM_PUZZLE } from '../../../../test/logic-puzzles';
import { logicRules } from '../rules';
import { listDeductions } from '../solver';

test.each([...LEVEL_NUMBERS, 11])(
  'solves each puzzle of level %i in steps that brute force confirms',
  (level) => {
    for (const trial of generateLevelTrials(logicRules, level, 15))
      expect(() => assertValidDeductions(trial, listDeductions(trial.clues, trial.tray))).not.toThrow();
  },
);

test('stops where the next placement would be a guess', () => {
  const { clues, tray } = FIVE_ITEM_PUZZLE;
  expect(listDeductions(clues.slice(0, 3), tray).map(({ item }) => item)).toEqual(['leaf', 'sun']);
});

describe('the brute-force check rejects', () => {
  const [leaf, sun, ...rest] = listDeductions(FIVE_ITEM_PUZZLE.clues, FIVE_ITEM_PUZZLE.tray);
  const changeSunStep = (changes) => [leaf, { ...sun, steps: [{ ...sun.steps[0], ...changes }] }, ...rest];

  test.each([
    ['a premise is unproven', [sun, leaf, ...rest]],
    ['the conclusion does not follow', changeSunStep({ premises: [] })],
    ['the item has another slot', changeSunStep({ rule: 'onlySlot' })],
    ['the slot has another item', changeSunStep({ rule: 'onlyItem' })],
    ['the puzzle is unsolved', [leaf, sun]],
  ])('%s', (message, deductions) => {
    expect(() => assertValidDeductions(FIVE_ITEM_PUZZLE, deductions)).toThrow(message);
  });
});
