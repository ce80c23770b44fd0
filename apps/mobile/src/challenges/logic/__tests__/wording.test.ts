import { createTranslator } from '@/i18n/translator';
import { LEVEL_NUMBERS } from '@/rules/categories';

import { generateLevelTrials } from '../../../../test/level-trials';
import { FIVE_ITEM_PUZZLE } from '../../../../test/logic-puzzles';
import { logicRules } from '../rules';
import { listDeductions, listSteps } from '../solver';
import { getLogicTip } from '../tip';
import { formatClue, formatHint } from '../wording';

const { t } = createTranslator('en');
const listHints = ({ clues, tray }) =>
  listSteps(listDeductions(clues, tray)).map((step) => formatHint(t, step));
const trials = [...LEVEL_NUMBERS, 11].flatMap((level) => generateLevelTrials(logicRules, level, 3));

test('each clue about several items states its distance', () => {
  for (const clue of trials.flatMap(({ clues }) => clues).filter(({ items }) => items.length > 1))
    expect(formatClue(t, clue)).toMatch(/directly|somewhere|exactly/);
});

test('each clue about a slot states its number, counted from 1', () => {
  expect.hasAssertions();
  for (const clue of trials.flatMap(({ clues }) => clues).filter(({ kind }) => /^(at|notAt)$/.test(kind)))
    expect(formatClue(t, clue)).toContain(`in place ${clue.slotIndex + 1}.`);
});

test('no clue or step has a screen direction or an unfilled placeholder', () => {
  expect(trials.flatMap(listHints).join('\n')).not.toMatch(
    /(?<!place \d )left|right|undefined|logic\.|\{| {2}/,
  );
});

test('each step names its clue and its premises', () => {
  expect(listHints(FIVE_ITEM_PUZZLE)).toEqual([
    '“Leaf is in place 4.” Start here: Leaf goes in place 4.',
    '“Sun is directly after Leaf.” Leaf is in place 4, so Sun is in place 5.',
    '“Moon is directly before Fish.” So Fish is not in place 1. That leaves place 2 or 3.',
    '“Heart is not in place 1.” Now Heart can only be in place 2 or 3.',
    'No other item can be in place 1, so Moon is there.',
    '“Moon is directly before Fish.” Moon is in place 1, so Fish is in place 2.',
    'Heart has only place 3 left.',
  ]);
});

describe('the tip', () => {
  const createMiss = (answer, trial = FIVE_ITEM_PUZZLE) => ({
    trial,
    answer,
    correct: false,
    reactionMs: null,
  });

  test.each([
    [{ kind: 'before', items: ['cat', 'sun'] }, /^“Before” means/],
    [{ kind: 'after', items: ['sun', 'cat'] }, /^“Before” means/],
    [{ kind: 'directlyBefore', items: ['sun', 'fish'] }, /as one block/],
    [{ kind: 'directlyAfter', items: ['fish', 'sun'] }, /as one block/],
    [{ kind: 'at', items: ['sun'], slotIndex: 1 }, /fewest places/],
    [{ kind: 'atEnd', items: ['cat'] }, /fewest places/],
    [{ kind: 'notAt', items: ['sun'], slotIndex: 0 }, /each “not” clue/],
    [{ kind: 'notNextTo', items: ['sun', 'cat'] }, /each “not” clue/],
    [{ kind: 'nextTo', items: ['sun', 'fish'] }, /side by side/],
    [{ kind: 'between', items: ['sun', 'cat', 'fish'] }, /middle item/],
    [{ kind: 'oneBetween', items: ['sun', 'cat'] }, /middle item/],
  ])('advises on the broken clue %j', (clue, expectedAdvice) => {
    const miss = createMiss(['sun', 'cat', 'fish'], { clues: [clue] });
    expect(getLogicTip([miss], t).advice).toMatch(expectedAdvice);
  });

  test('quotes the kind of clue that the most misses broke', () => {
    const answers = [
      ['fish', 'moon', 'heart', 'leaf', 'sun'], // Breaks one "directly" clue.
      ['heart', 'moon', 'fish', 'leaf', 'sun'], // Breaks the "not" clue.
      ['sun', 'fish', 'heart', 'leaf', 'moon'], // Breaks both "directly" clues, and counts once.
      null,
    ];
    expect(
      getLogicTip(
        answers.map((answer) => createMiss(answer)),
        t,
      ).finding,
    ).toBe('2 of your 4 misses broke a clue like “Moon is directly before Fish.”');
  });

  test('reports timeouts if they are the most common miss', () => {
    expect(getLogicTip([createMiss(null), createMiss(null)], t)).toEqual({
      finding: '2 of your 2 misses ran out of time.',
      advice: expect.stringContaining('mark off each clue'),
    });
  });
});
