import assert from 'node:assert/strict';

import type { AttentionTrial, Placement } from '@/challenges/attention/rules';

import type { Checker } from './checker';

const CELL_COUNTS = [9, 16, 16, 16, 25, 25, 25];
const MAX_CELL_COUNT = 36;
const TURNS = [90, 60, 45, 40, 40, 35, 30, 30, 25, 20, 19, 18, 17, 16, 15];
const MIN_TURN = 14;
const ASYMMETRIC_SHAPES = ['arrow', 'dart', 'tee', 'fork', 'chevron', 'fir', 'ell', 'flag'];
// In outline units. The shape's radius includes its stroke.
const SHAPE_RADIUS = 17;
const CELL_RADIUS = 22;

const listIndices = (count: number) => [...Array(count).keys()];
const findMaxIndex = (values: number[]) => values.indexOf(Math.max(...values));
const findMinIndex = (values: number[]) => values.indexOf(Math.min(...values));

/** Returns, for each cell, how often it was the answer before the trial at `index`. */
function countPastAnswers({ side }: AttentionTrial, index: number, session: AttentionTrial[]) {
  const counts = Array(side * side).fill(0);
  for (const { oddCell } of session.slice(0, index)) counts[oddCell] += 1;
  return counts;
}

function checkPlacements({ placements, side }: AttentionTrial, level: number) {
  assert.equal(placements.length, side ** 2);
  const [first] = placements;
  const hasOffsets = placements.some(({ x, y }) => x !== first.x || y !== first.y);
  const hasSizes = placements.some(({ sizePercent }) => sizePercent !== first.sizePercent);
  assert.equal(hasOffsets, level >= 4, 'offsets must vary from level 4, and not before');
  assert.equal(hasSizes, level >= 7, 'sizes must vary from level 7, and not before');
  for (const { x, y, sizePercent } of placements) {
    const extent = Math.max(Math.abs(x), Math.abs(y)) + (SHAPE_RADIUS * sizePercent) / 100;
    assert(extent <= CELL_RADIUS, 'a shape extends outside its cell');
  }
}

/** What a player can see of a cell without judging its angle. */
const FEATURES: Record<string, (placement: Placement, cell: number, all: Placement[]) => number> = {
  size: ({ sizePercent }) => sizePercent,
  offset: ({ x, y }) => x * x + y * y,
  'horizontal offset': ({ x }) => x,
  'vertical offset': ({ y }) => y,
  'offset from the previous cell': ({ x, y }, cell, all) =>
    (x - all.at(cell - 1).x) ** 2 + (y - all.at(cell - 1).y) ** 2,
  'size difference from the previous cell': ({ sizePercent }, cell, all) =>
    Math.abs(sizePercent - all.at(cell - 1).sizePercent),
};

export const attentionChecker: Checker<AttentionTrial, number> = {
  check(session, { level, judge }) {
    const cellCount = CELL_COUNTS[level - 1] ?? MAX_CELL_COUNT;
    const boards = new Set(session.map(({ shape, oddCell }) => shape + oddCell));
    assert.equal(session.length, 15);
    assert.equal(boards.size, 15, 'a board occurs twice');
    session.forEach((trial, index) => {
      assert.equal(trial.side ** 2, cellCount);
      assert.equal(Math.abs(trial.turn), TURNS[level - 1] ?? MIN_TURN, `unexpected turn ${trial.turn}°`);
      assert(trial.angle >= 0 && trial.angle < 360, `unexpected angle ${trial.angle}°`);
      assert(ASYMMETRIC_SHAPES.includes(trial.shape), `a ${trial.shape} may have rotational symmetry`);
      assert.notEqual(trial.shape, session[index + 1]?.shape, 'a shape occurs twice in a row');
      checkPlacements(trial, level);
      const accepted = [null, ...listIndices(cellCount)].filter((cell) => judge(trial, cell));
      assert.equal(JSON.stringify(accepted), `[${trial.oddCell}]`, 'oddCell is not the only right answer');
    });
  },

  blind: {
    ...Object.fromEntries(
      listIndices(MAX_CELL_COUNT).map((cell) => [`cell ${cell}`, ({ side }) => cell % side ** 2]),
    ),
    'each cell in order': ({ side }, index) => index % side ** 2,
    'the previous answer': (_, index, session) => session[index - 1]?.oddCell ?? 0,
    'opposite the previous answer': ({ side }, index, session) =>
      side ** 2 - 1 - (session[index - 1]?.oddCell ?? 0),
    'the least frequent answer so far': (trial, index, session) =>
      findMinIndex(countPastAnswers(trial, index, session)),
    'the most frequent answer so far': (trial, index, session) =>
      findMaxIndex(countPastAnswers(trial, index, session)),
  },

  shortcuts: Object.fromEntries(
    Object.entries(FEATURES).flatMap(([name, getValue]) => [
      [`the largest ${name}`, ({ placements }) => findMaxIndex(placements.map(getValue))],
      [`the smallest ${name}`, ({ placements }) => findMinIndex(placements.map(getValue))],
    ]),
  ),
};
