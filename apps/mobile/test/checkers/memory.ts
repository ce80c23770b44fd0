import assert from 'node:assert/strict';

import type { MemoryTrial } from '@/challenges/memory/rules';

import type { Checker } from './checker';

const LENGTHS = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const SIDES = [3, 3, 3, 4, 4, 4, 4, 4, 4, 4];
const LIT_FOR_MS = [800, 780, 760, 740, 720, 700, 675, 650, 625, 600];

const lightsOf = ({ strokes }: MemoryTrial) => strokes.flat();

/** Every move goes to a neighbouring tile, and all go the same way. */
function isStraight(stroke: number[], side: number) {
  const moves = stroke
    .slice(1)
    .map((tile, at) => [
      (tile % side) - (stroke[at] % side),
      Math.trunc(tile / side) - Math.trunc(stroke[at] / side),
    ]);
  return new Set(moves.map(String)).size <= 1 && moves.flat().every((distance) => Math.abs(distance) <= 1);
}

function checkStrokes({ strokes, side }: MemoryTrial, level: number) {
  const lengths = strokes.map((stroke) => stroke.length);
  assert.equal(strokes.length, level === 1 ? 3 : 4, 'the wrong number of strokes');
  assert(Math.max(...lengths) - Math.min(...lengths) <= 1, `uneven strokes of ${lengths}`);
  for (const stroke of strokes) assert(isStraight(stroke, side), `${stroke} is not straight`);
}

export const memoryChecker: Checker<MemoryTrial, number[]> = {
  check(session, { level, judge }) {
    assert.equal(session.length, 10);
    assert.equal(new Set(session.map(lightsOf).map(String)).size, 10, 'a sequence comes twice');
    for (const trial of session) {
      const lights = lightsOf(trial);
      const tiles = SIDES[level - 1] ** 2;
      assert.equal(trial.side, SIDES[level - 1]);
      assert.equal(trial.lightMs, LIT_FOR_MS[level - 1]);
      assert.equal(lights.length, LENGTHS[level - 1]);
      checkStrokes(trial, level);
      assert(new Set(lights).size >= lights.length - 2, 'more than two tiles light again');
      assert(judge(trial, lights), 'the lights themselves are judged wrong');
      assert(!judge(trial, null), 'no answer is judged right');
      lights.forEach((tile, step) => {
        assert(Number.isInteger(tile) && tile >= 0 && tile < tiles, `${tile} is off the board`);
        assert.notEqual(tile, lights[step + 1], 'a tile lights twice in a row');
        assert(lights.filter((other) => other === tile).length <= 2, 'a tile lights three times');
        assert(!judge(trial, lights.slice(0, step)), 'part of the path is judged right');
        assert(!judge(trial, lights.with(step, (tile + 1) % tiles)), 'a slip is judged right');
      });
    }
  },
  blind: {
    'reading order': (trial) => lightsOf(trial).map((_, step) => step),
    'the last sequence again': (_, index, session) => lightsOf(session.at(index - 1)!),
    'the first sequence throughout': (_, __, session) => lightsOf(session[0]),
    'the lit tiles in reading order': (trial) => lightsOf(trial).sort((a, b) => a - b),
    'the lit tiles backwards': (trial) => lightsOf(trial).reverse(),
    'onwards from the first light': (trial) =>
      lightsOf(trial).map((_, step, [first]) => (first + step) % trial.side ** 2),
    'the first two lights in turn': (trial) => lightsOf(trial).map((_, step, lights) => lights[step % 2]),
  },
};
