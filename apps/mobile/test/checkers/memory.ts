import assert from 'node:assert/strict';

import type { MemoryTrial } from '@/challenges/memory/rules';

import type { Checker } from './checker';

const STROKE_COUNTS = [2, 2, 2, 3, 3, 4, 4, 4, 5, 5];
const LIGHT_DURATIONS_MS = [420, 410, 400, 390, 380, 370, 360, 350, 340, 330, 320, 310, 300];
const MIN_LIGHT_MS = 290;

const listLights = ({ strokes }: MemoryTrial): number[] => [].concat(...strokes);
const sortAscending = (tiles: number[]) => tiles.toSorted((a, b) => a - b);

function getMove(from: number, to: number, side: number) {
  return [(to % side) - (from % side), Math.trunc(to / side) - Math.trunc(from / side)];
}

/** Returns whether every move is the same one, to an adjacent tile. */
function isStraight(stroke: number[], side: number) {
  const moves = stroke.slice(1).map((tile, index) => getMove(stroke[index], tile, side));
  return moves.every(([x, y]) => x === moves[0][0] && y === moves[0][1] && Math.hypot(x, y) < 2);
}

function checkStrokes({ strokes, side }: MemoryTrial, level: number) {
  assert.equal(strokes.length, STROKE_COUNTS[level - 1] ?? Math.ceil(level / 2), 'wrong stroke count');
  const maxLength = Math.max(...strokes.map((stroke) => stroke.length));
  assert.equal(maxLength, level < 3 ? 2 : 3, `the longest stroke has ${maxLength} tiles`);
  for (const stroke of strokes) assert(isStraight(stroke, side), `stroke ${stroke} is not straight`);
}

function checkLights(lights: number[], side: number, level: number) {
  assert.equal(lights.length, level + 2);
  lights.forEach((tile, index) => {
    assert(Number.isInteger(tile) && tile >= 0 && tile < side ** 2, `tile ${tile} is off the board`);
    assert.notEqual(tile, lights[index + 1], 'a tile lights twice in a row');
  });
  if (level > 10) return;
  const repeats = lights.filter((tile, index) => lights.indexOf(tile) < index);
  assert(repeats.length <= 2, 'more than two tiles light again');
  assert.equal(new Set(repeats).size, repeats.length, 'a tile lights three times');
}

function checkWrongAnswers(trial: MemoryTrial, judge) {
  const lights = listLights(trial);
  lights.forEach((tile, index) => {
    assert(!judge(trial, lights.slice(0, index)), 'a prefix of the sequence is judged right');
    assert(!judge(trial, lights.with(index, (tile + 1) % trial.side ** 2)), 'a wrong tap is judged right');
  });
}

/** Orders `tiles` by always moving to the nearest remaining one, starting at the first. */
function orderByProximity([first, ...others]: number[], side: number) {
  const path = [first];
  while (others.length > 0) {
    const distances = others.map((tile) => Math.hypot(...getMove(path.at(-1), tile, side)));
    path.push(...others.splice(distances.indexOf(Math.min(...distances)), 1));
  }
  return path;
}

export const memoryChecker: Checker<MemoryTrial, number[]> = {
  check(session, { level, judge }) {
    assert.equal(session.length, 10);
    assert.equal(new Set(session.map(listLights).map(String)).size, 10, 'a sequence occurs twice');
    for (const trial of session) {
      const lights = listLights(trial);
      assert.equal(trial.side, level < 5 ? 3 : 4);
      assert.equal(trial.lightMs, LIGHT_DURATIONS_MS[level - 1] ?? MIN_LIGHT_MS);
      checkStrokes(trial, level);
      checkLights(lights, trial.side, level);
      assert(judge(trial, lights), 'the sequence itself is judged wrong');
      assert(!judge(trial, null), 'a missing answer is judged right');
    }
    // This check is quadratic in the length, and a sequence in Endless has up to 102 lights.
    for (const trial of level <= 10 ? session : session.slice(0, 1)) checkWrongAnswers(trial, judge);
  },

  blind: {
    'reading order': (trial) => listLights(trial).map((_, index) => index),
    'the previous sequence': (_, index, session) => listLights(session.at(index - 1)),
    'the first sequence throughout': (_, __, session) => listLights(session[0]),
    'the lit tiles in reading order': (trial) => sortAscending(listLights(trial)),
    'the lit tiles backwards': (trial) => listLights(trial).reverse(),
    'onwards from the first light': (trial) =>
      listLights(trial).map((_, index, [first]) => (first + index) % trial.side ** 2),
    'the first two lights alternately': (trial) =>
      listLights(trial).map((_, index, lights) => lights[index % 2]),
  },

  shortcuts: {
    'the lit tiles in random order': (trial, _, __, { random }) => random.shuffle(listLights(trial)),
    'the nearest lit tile, from the top left': (trial) =>
      orderByProximity(sortAscending([...new Set(listLights(trial))]), trial.side),
    'the nearest lit tile, from the first light': (trial) => {
      const [first, ...others] = new Set(listLights(trial));
      return orderByProximity([first, ...sortAscending(others)], trial.side);
    },
    'the strokes in reading order': ({ strokes }) =>
      strokes
        .map(sortAscending)
        .sort(([a], [b]) => a - b)
        .flat(),
    'the longest stroke first, each in reading order': ({ strokes }) =>
      strokes
        .map(sortAscending)
        .sort((a, b) => b.length - a.length || a[0] - b[0])
        .flat(),
    "each stroke's start, then towards the centre": ({ strokes, side }) =>
      strokes.flatMap((stroke) => {
        const [x, y] = getMove(0, stroke[0], side).map((offset) => Math.sign((side - 1) / 2 - offset));
        return stroke.map((_, index) => stroke[0] + index * (y * side + x));
      }),
    'all but the last light, then a random unused tile': (trial, _, __, { random }) => {
      const recalled = listLights(trial).slice(0, -1);
      const unused = [...Array(trial.side ** 2).keys()].filter((tile) => !recalled.includes(tile));
      return [...recalled, ...random.sample(unused, 1)];
    },
  },

  // Whoever recalls all three tiles and the first has two orders left, and passes 17% of sessions by chance.
  exceptions: [{ name: 'the nearest lit tile, from the first light', levels: [1], limit: 0.5 }],
};
