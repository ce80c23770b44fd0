import assert from 'node:assert/strict';

import type { AttentionTrial } from '@/challenges/attention/rules';

import type { Checker } from './checker';

const CELLS = [9, 16, 16, 16, 25, 25, 25, 36, 36, 36];
const TURNS = [90, 60, 45, 35, 35, 30, 25, 25, 20, 15];
const LOPSIDED_SHAPES = ['arrow', 'dart', 'tee', 'fork', 'chevron', 'fir', 'ell', 'flag'];

const upTo = (count: number) => [...Array(count).keys()];
const earlierPlaces = (session: AttentionTrial[], index: number) =>
  session.slice(0, index).map(({ oddCell }) => oddCell);

/** Every cell, from the one that has been right least often so far to the one that has been most. */
function byPastLuck({ side }: AttentionTrial, index: number, session: AttentionTrial[]) {
  const wins = Array(side * side).fill(0);
  for (const cell of earlierPlaces(session, index)) wins[cell] += 1;
  return upTo(side * side).sort((a, b) => wins[a] - wins[b]);
}

export const attentionChecker: Checker<AttentionTrial, number> = {
  check(session, { level, judge }) {
    assert.equal(session.length, 15);
    assert.equal(
      new Set(session.map(({ shape, oddCell }) => shape + oddCell)).size,
      15,
      'a board comes twice',
    );
    session.forEach((trial, index) => {
      assert.equal(trial.side ** 2, CELLS[level - 1]);
      assert.equal(Math.abs(trial.turn), TURNS[level - 1], `a turn of ${trial.turn}°`);
      assert(trial.angle >= 0 && trial.angle < 360, `an angle of ${trial.angle}°`);
      assert(LOPSIDED_SHAPES.includes(trial.shape), `a ${trial.shape} may look the same when turned`);
      assert.notEqual(trial.shape, session[index + 1]?.shape, 'a shape comes twice in a row');
      const accepted = [null, ...upTo(CELLS[level - 1])].filter((cell) => judge(trial, cell));
      assert.equal(
        JSON.stringify(accepted),
        `[${trial.oddCell}]`,
        'the turned shape is not the one right answer',
      );
    });
  },
  blind: {
    ...Object.fromEntries(
      upTo(36).map((cell) => [`place ${cell + 1}`, ({ side }: AttentionTrial) => cell % side ** 2]),
    ),
    'each place in turn': ({ side }, index) => index % side ** 2,
    'the last right place': (_, index, session) => earlierPlaces(session, index).at(-1) ?? 0,
    'opposite the last right place': ({ side }, index, session) =>
      side ** 2 - 1 - (earlierPlaces(session, index).at(-1) ?? 0),
    'the place that is overdue': (...seen) => byPastLuck(...seen)[0],
    'the luckiest place': (...seen) => byPastLuck(...seen).at(-1)!,
  },
};
