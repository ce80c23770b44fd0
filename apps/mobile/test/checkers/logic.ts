import assert from 'node:assert/strict';

import type { OrderClue } from '@/challenges/logic/clues';
import type { ItemId } from '@/challenges/logic/items';
import type { LogicTrial } from '@/challenges/logic/rules';

import { orderings } from '../orderings';
import type { Checker } from './checker';

const ITEM_COUNTS = [3, 3, 4, 4, 4, 5, 5, 5, 6, 6];
const LEVEL_KINDS = ['BP', 'BPX', 'BIP', 'BIX', 'BIXA', 'BIX', 'BIXA', 'BIXAW', 'BIXAW', 'BIXAWN'];

/** An order is written as one digit an item, and a clue as a pattern for it. `#` counts the places skipped. */
const KINDS = {
  before: { letter: 'B', pattern: 'a.*b' },
  after: { letter: 'B', pattern: 'b.*a' },
  directlyBefore: { letter: 'I', pattern: 'ab' },
  directlyAfter: { letter: 'I', pattern: 'ba' },
  at: { letter: 'P', pattern: '^.{#}a' },
  notAt: { letter: 'X', pattern: '^.{#}[^a]' },
  nextTo: { letter: 'A', pattern: 'ab|ba' },
  between: { letter: 'W', pattern: 'b.*a.*c|c.*a.*b' },
  notNextTo: { letter: 'N', pattern: 'a.+b|b.+a' },
};

const ORDERS = Object.fromEntries(
  [3, 4, 5, 6].map((size) => [size, orderings([...'012345'.slice(0, size)]).map((order) => order.join(''))]),
);

function patternOf({ kind, items, place }: OrderClue, tray: ItemId[]) {
  const digit = (name: string) => String(tray.indexOf(items['abc'.indexOf(name)]));
  return new RegExp(KINDS[kind].pattern.replace(/[abc]/g, digit).replace('#', String(place)));
}

/** Tries every order, and returns the only one that fits. */
function solve({ clues, tray }: LogicTrial) {
  const patterns = clues.map((clue) => patternOf(clue, tray));
  const needed = new Set<RegExp>();
  const fitting = ORDERS[tray.length].filter((order) => {
    const broken = patterns.filter((pattern) => !pattern.test(order));
    if (broken.length === 1) needed.add(broken[0]);
    return broken.length === 0;
  });
  assert.equal(fitting.length, 1, `${fitting.length} orders fit`);
  assert.equal(needed.size, clues.length, 'a clue is redundant');
  return [...fitting[0]].map((digit) => tray[Number(digit)]);
}

const byMention = ({ clues, tray }: LogicTrial) => [
  ...new Set([...clues.flatMap(({ items }) => items), ...tray]),
];

function withPinnedItem({ clues }: LogicTrial, order: ItemId[]) {
  const pin = clues.find(({ kind }) => kind === 'at');
  return pin ? order.filter((item) => item !== pin.items[0]).toSpliced(pin.place, 0, pin.items[0]) : order;
}

const READINGS: Record<string, (trial: LogicTrial) => ItemId[]> = {
  tray: ({ tray }) => tray,
  'tray from its second item': ({ tray }) => [...tray.slice(1), tray[0]],
  alphabet: ({ tray }) => tray.toSorted(),
  'name length': ({ tray }) => tray.toSorted((a, b) => a.length - b.length),
  'first mention': byMention,
  'first mention from the last clue up': (trial) => byMention({ ...trial, clues: trial.clues.toReversed() }),
  'subjects first': (trial) => [
    ...new Set([...trial.clues.map(({ items }) => items[0]), ...byMention(trial)]),
  ],
  'number of mentions': (trial) => {
    const mentions = (item: ItemId) => trial.clues.filter(({ items }) => items.includes(item)).length;
    return byMention(trial).sort((a, b) => mentions(a) - mentions(b));
  },
};

export const logicChecker: Checker<LogicTrial, ItemId[]> = {
  check(session, { level, judge }) {
    assert.equal(session.length, level <= 2 ? 10 : 7, 'wrong number of puzzles');
    const allowed = LEVEL_KINDS[level - 1];
    const lettersOf = ({ clues }: LogicTrial) => clues.map(({ kind }) => KINDS[kind].letter).join('');

    const rearrangements = session.map((trial) => {
      assert.equal(new Set(trial.tray).size, ITEM_COUNTS[level - 1], 'wrong number of items');
      assert.match(lettersOf(trial), new RegExp(`^[${allowed}]+$`), 'a clue of another level');
      assert.doesNotMatch(lettersOf(trial), /P.*P/, 'two items are pinned');
      const solution = solve(trial);
      assert(judge(trial, solution), 'the order that fits is judged wrong');
      const swaps = solution.slice(1).map((item, at) => solution.toSpliced(at, 2, item, solution[at]));
      const wrong = [null, solution.slice(0, -1), solution.toReversed(), ...swaps];
      assert(!wrong.some((answer) => judge(trial, answer)), 'a wrong order is judged right');
      return String(byMention(trial).map((item) => solution.indexOf(item)));
    });

    const casts = new Set(session.map(({ tray }) => String(tray.toSorted())));
    assert.equal(casts.size, session.length, 'a puzzle repeats');
    for (const rearrangement of rearrangements) {
      const solved = rearrangements.filter((other) => other === rearrangement).length;
      assert(solved <= 0.4 * session.length, `one order of first mention solves ${solved} puzzles`);
    }
    const withNewest = session.filter((trial) => lettersOf(trial).includes(allowed.at(-1)));
    assert(withNewest.length >= session.length / 2, "too few puzzles hold the level's own kind of clue");
  },
  blind: {
    ...READINGS,
    ...Object.fromEntries(
      Object.entries(READINGS).map(([name, read]) => [
        `${name}, backwards`,
        (trial) => read(trial).toReversed(),
      ]),
    ),
    'pinned item, then first mention': (trial) => withPinnedItem(trial, byMention(trial)),
    'pinned item, then first mention backwards': (trial) => withPinnedItem(trial, byMention(trial).reverse()),
  },
};
