import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { logicChecker } from '../../../../test/checkers/logic';
import { generateLevelTrials } from '../../../../test/level-trials';
import { createChainPuzzle, FIVE_ITEM_PUZZLE } from '../../../../test/logic-puzzles';
import { logicRules } from '../rules';

const generateTrials = (level, seedCount) => generateLevelTrials(logicRules, level, seedCount);

test('level 1 uses six kinds of clue', () => {
  const kinds = generateTrials(1, 5).flatMap(({ clues }) => clues.map(({ kind }) => kind));
  expect([...new Set(kinds)].sort()).toEqual([
    'after',
    'at',
    'atEnd',
    'before',
    'directlyAfter',
    'directlyBefore',
  ]);
});

test('each permutation of the tray is equally likely', () => {
  const counts = {};
  for (const { tray, order } of generateTrials(1, 180)) {
    const permutation = String(tray.map((item) => order.indexOf(item)));
    counts[permutation] = (counts[permutation] ?? 0) + 1;
  }
  expect(Object.values(counts).map((count) => Math.abs(count - 300) < 55)).toEqual(Array(6).fill(true));
});

test('generation restarts when the shortcut limits exclude every remaining puzzle', () => {
  // These clues give so few puzzles that most seeds exhaust them.
  const [level] = logicRules.levels;
  const narrowLevel = { ...level, trials: 7, params: { ...level.params, kinds: ['before', 'after'] } };
  const sessions = range(3).map((seed) =>
    logicRules.generateTrials(narrowLevel, { random: seededRandom(seed), language: 'en' }),
  );
  expect(sessions.map(({ length }) => length)).toEqual([7, 7, 7]);
});

test('levels 1 to 10 have no time limit', () => {
  expect(logicRules.levels.map(({ timeLimitMs }) => timeLimitMs)).toEqual(Array(10).fill(null));
});

test.each([
  [11, 180_000],
  [12, 153_000],
  [20, 42_000],
  [1000, 1000],
])('Endless level %i allows %i ms', (level, timeLimitMs) => {
  expect(logicRules.getEndlessLevel(level).timeLimitMs).toBe(timeLimitMs);
});

test('a puzzle has one hint for each solver step', () => {
  expect(logicRules.countHints(FIVE_ITEM_PUZZLE)).toBe(7);
});

test('the example is one puzzle with two clues', () => {
  const trials = generateTrials(1, 20);
  for (const index of range(20)) {
    const examples = logicRules.selectExamples(trials.slice(index * 10, (index + 1) * 10));
    expect(examples.map(({ clues }) => clues.length)).toEqual([2]);
  }
});

describe('the checker rejects', () => {
  const puzzle = createChainPuzzle('sun', 'cat', 'fish');
  const replaceClues = (...clues) => [{ ...puzzle, clues }];
  const createAtClue = (item, slotIndex) => ({ kind: 'at', items: [item], slotIndex });

  test.each([
    ['3 orders fit', replaceClues(puzzle.clues[0])],
    ['0 orders fit', replaceClues(...puzzle.clues, createAtClue('sun', 2))],
    ['a clue is redundant', replaceClues(...puzzle.clues, createAtClue('sun', 0))],
    ['two items have a fixed slot', replaceClues(createAtClue('sun', 0), createAtClue('cat', 1))],
    [
      'a clue of another level',
      replaceClues(createAtClue('sun', 0), { kind: 'nextTo', items: ['sun', 'cat'] }),
    ],
    ['the order that fits is judged wrong', [{ ...puzzle, order: puzzle.tray }]],
    ['a puzzle repeats', [puzzle, puzzle]],
    [
      'one order of first mention',
      ['cat', 'fish', 'leaf', 'boat', 'moon'].map((item) => createChainPuzzle('sun', 'star', item)),
    ],
  ])('%s', (message, invalidTrials) => {
    const session = [...invalidTrials, ...generateTrials(1, 1).slice(invalidTrials.length)];
    expect(() => logicChecker.check(session, { level: 1, language: 'en', judge: logicRules.judge })).toThrow(
      message,
    );
  });
});
