import assert from 'node:assert/strict';

import type { OrderClue } from '@/challenges/logic/clues';
import type { ItemId } from '@/challenges/logic/items';
import type { LogicTrial } from '@/challenges/logic/rules';

import { orderings } from '../orderings';
import type { Checker, Strategy } from './checker';

// The last entry of each is for Endless.
const ITEM_COUNTS = [3, 3, 4, 4, 4, 5, 5, 5, 6, 6, 6];
/** The last letter is the level's featured kind. */
const LEVEL_KINDS = [
  'BIEP',
  'BIEPX',
  'BIEXP',
  'BIEX',
  'BIEXA',
  'BIEPX',
  'BIEXA',
  'BIEXAW',
  'BIEXAW',
  'BIEXAWN',
  'BIEXAWGN',
];

/** An order is a string with one digit for each item, and a clue is a pattern for it. `#` is the clue's slot index. */
const KINDS = {
  before: { letter: 'B', pattern: 'a.*b' },
  after: { letter: 'B', pattern: 'b.*a' },
  directlyBefore: { letter: 'I', pattern: 'ab' },
  directlyAfter: { letter: 'I', pattern: 'ba' },
  at: { letter: 'P', pattern: '^.{#}a' },
  notAt: { letter: 'X', pattern: '^.{#}[^a]' },
  atEnd: { letter: 'E', pattern: '^a|a$' },
  nextTo: { letter: 'A', pattern: 'ab|ba' },
  between: { letter: 'W', pattern: 'b.*a.*c|c.*a.*b' },
  notNextTo: { letter: 'N', pattern: 'a.+b|b.+a' },
  oneBetween: { letter: 'G', pattern: 'a.b|b.a' },
};

/** Every order, by item count. Each digit is an index into the tray. */
const ORDERS = Object.fromEntries(
  [3, 4, 5, 6].map((size) => [size, orderings([...'012345'.slice(0, size)]).map((order) => order.join(''))]),
);

function formatPattern({ kind, items, slotIndex }: OrderClue, indexedItems: ItemId[]) {
  const getDigit = (name: string) => String(indexedItems.indexOf(items['abc'.indexOf(name)]));
  return KINDS[kind].pattern.replace(/[abc]/g, getDigit).replace('#', String(slotIndex));
}

const matchCache = new Map<string, Set<string>>();

/** Returns the orders that satisfy `clue`. */
export function getMatchingOrders(clue: OrderClue, tray: ItemId[]) {
  const pattern = formatPattern(clue, tray);
  const key = tray.length + pattern;
  if (!matchCache.has(key))
    matchCache.set(key, new Set(ORDERS[tray.length].filter((order) => order.match(pattern))));
  return matchCache.get(key);
}

function listSolutions(clues: OrderClue[], tray: ItemId[]) {
  const [smallest = ORDERS[tray.length], ...others] = clues
    .map((clue) => getMatchingOrders(clue, tray))
    .sort((a, b) => a.size - b.size);
  return others.reduce((orders, matches) => orders.filter((order) => matches.has(order)), [...smallest]);
}

const parseOrder = (order: string, tray: ItemId[]) => [...order].map((digit) => tray[digit]);

function findOnlySolution({ clues, tray }: LogicTrial) {
  const solutions = listSolutions(clues, tray);
  assert.equal(solutions.length, 1, `${solutions.length} orders fit`);
  assert(
    clues.every((_, index) => listSolutions(clues.toSpliced(index, 1), tray).length > 1),
    'a clue is redundant',
  );
  return parseOrder(solutions[0], tray);
}

const sortByMention = ({ clues, tray }: LogicTrial) => [
  ...new Set([...clues.flatMap(({ items }) => items), ...tray]),
];

function applyFixedSlot({ clues }: LogicTrial, order: ItemId[]) {
  const clue = clues.find(({ kind }) => kind === 'at');
  return clue
    ? order.filter((item) => item !== clue.items[0]).toSpliced(clue.slotIndex, 0, clue.items[0])
    : order;
}

/** Sorts the items by how often a clue puts them after another item, less how often before. */
function sortByDirectionCount({ clues, tray }: LogicTrial) {
  const scores = Object.fromEntries(tray.map((item) => [item, 0]));
  for (const { kind, items } of clues.filter((clue) => /before|after/i.test(clue.kind))) {
    const direction = /after/i.test(kind) ? 1 : -1;
    scores[items[0]] += direction;
    scores[items[1]] -= direction;
  }
  return tray.toSorted((a, b) => scores[a] - scores[b]);
}

/** Creates a strategy that guesses among the orders that satisfy the clues that `selectClues` returns. */
function createPartialSolver(
  selectClues: (clues: OrderClue[]) => OrderClue[],
): Strategy<LogicTrial, ItemId[]> {
  return ({ clues, tray }, _index, _session, { random }) =>
    parseOrder(random.pick(listSolutions(selectClues(clues), tray)), tray);
}

const BLIND_ORDERS: Record<string, (trial: LogicTrial) => ItemId[]> = {
  tray: ({ tray }) => tray,
  'tray from its second item': ({ tray }) => [...tray.slice(1), tray[0]],
  alphabet: ({ tray }) => tray.toSorted(),
  'name length': ({ tray }) => tray.toSorted((a, b) => a.length - b.length),
  'first mention': sortByMention,
  'first mention from the last clue up': (trial) =>
    sortByMention({ ...trial, clues: trial.clues.toReversed() }),
  'subjects first': (trial) => [
    ...new Set([...trial.clues.map(({ items }) => items[0]), ...sortByMention(trial)]),
  ],
  'number of mentions': (trial) => {
    const countMentions = (item: ItemId) => trial.clues.filter(({ items }) => items.includes(item)).length;
    return sortByMention(trial).sort((a, b) => countMentions(a) - countMentions(b));
  },
};

export const logicChecker: Checker<LogicTrial, ItemId[]> = {
  check(session, { level, judge }) {
    assert.equal(session.length, level <= 2 ? 10 : 7, 'wrong number of puzzles');
    const levelIndex = Math.min(level, LEVEL_KINDS.length) - 1;
    const allowedLetters = LEVEL_KINDS[levelIndex];
    const formatKinds = ({ clues }: LogicTrial) => clues.map(({ kind }) => KINDS[kind].letter).join('');

    const permutations = session.map((trial) => {
      assert.equal(new Set(trial.tray).size, ITEM_COUNTS[levelIndex], 'wrong number of items');
      assert(trial.clues.length <= trial.tray.length, 'more clues than items');
      assert.match(formatKinds(trial), new RegExp(`^[${allowedLetters}]+$`), 'a clue of another level');
      assert.doesNotMatch(formatKinds(trial), /P.*P/, 'two items have a fixed slot');
      const solution = findOnlySolution(trial);
      assert(judge(trial, solution), 'the order that fits is judged wrong');
      const swaps = solution
        .slice(1)
        .map((item, index) => solution.toSpliced(index, 2, item, solution[index]));
      const wrongAnswers = [null, solution.slice(0, -1), solution.toReversed(), ...swaps];
      assert(!wrongAnswers.some((answer) => judge(trial, answer)), 'a wrong order is judged right');
      return String(sortByMention(trial).map((item) => solution.indexOf(item)));
    });

    const itemSets = new Set(session.map(({ tray }) => String(tray.toSorted())));
    assert.equal(itemSets.size, session.length, 'a puzzle repeats');
    for (const permutation of permutations) {
      const solvedCount = permutations.filter((other) => other === permutation).length;
      assert(solvedCount <= 0.4 * session.length, `one order of first mention solves ${solvedCount} puzzles`);
    }
    const featuredTrials = session.filter((trial) => formatKinds(trial).includes(allowedLetters.at(-1)));
    assert(featuredTrials.length >= session.length / 2, 'too few puzzles contain the featured kind of clue');
  },
  blind: {
    ...BLIND_ORDERS,
    ...Object.fromEntries(
      Object.entries(BLIND_ORDERS).map(([name, getOrder]) => [
        `${name}, backwards`,
        (trial) => getOrder(trial).toReversed(),
      ]),
    ),
    'fixed item, then first mention': (trial) => applyFixedSlot(trial, sortByMention(trial)),
    'fixed item, then first mention backwards': (trial) =>
      applyFixedSlot(trial, sortByMention(trial).reverse()),
  },
  shortcuts: {
    'only the first clue': createPartialSolver((clues) => clues.slice(0, 1)),
    'only the last clue': createPartialSolver((clues) => clues.slice(-1)),
    'only the first half of the clues': createPartialSolver((clues) =>
      clues.slice(0, Math.ceil(clues.length / 2)),
    ),
    'all but the last clue': createPartialSolver((clues) => clues.slice(0, -1)),
    'only clues about one item': createPartialSolver((clues) =>
      clues.filter(({ items }) => items.length === 1),
    ),
    'count "before" and "after"': sortByDirectionCount,
  },
  /** Ignores clue order and phrasing, and from four items (level 3) also the item names. */
  getPuzzleKey({ clues, order }) {
    const patterns = clues.map((clue) => formatPattern(clue, order).split('|').sort().join('|'));
    return String([patterns.sort(), order.length > 3 ? [] : order]);
  },
};
