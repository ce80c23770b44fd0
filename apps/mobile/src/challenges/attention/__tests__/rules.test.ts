import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { attentionChecker } from '../../../../test/checkers/attention';
import { getTargetQuadrant } from '../quadrant';
import { attentionRules } from '../rules';

const generateSession = (level, seed) =>
  attentionRules.generateTrials(attentionRules.levels[level - 1], {
    random: seededRandom(seed),
    language: 'en',
  });

describe('over many sessions', () => {
  const trials = range(600).flatMap((seed) => generateSession(1, seed));

  test.each([
    ['odd cell', 9, ({ oddCell }) => oddCell],
    ['direction of the turn', 2, ({ turn }) => Number(turn > 0)],
    ['common angle', 4, ({ angle }) => Math.floor(angle / 90)],
  ])('the %s is uniformly distributed', (_, bucketCount, getBucket) => {
    for (const bucket of range(bucketCount)) {
      const fraction = trials.filter((trial) => getBucket(trial) === bucket).length / trials.length;
      expect(Math.abs(fraction * bucketCount - 1)).toBeLessThan(0.1);
    }
  });
});

test.each([
  [11, 19, 7500],
  [16, 14, 5000],
  [25, 14, 500],
  [100, 14, 500],
])('Endless level %i turns a shape %i° and allows %i ms', (level, degrees, timeLimitMs) => {
  expect(attentionRules.getEndlessLevel(level)).toMatchObject({ timeLimitMs, params: { side: 6, degrees } });
});

test.each([
  [3, 4, 'topLeft', [0, 1, 3, 4]],
  [4, 7, 'topRight', [2, 3, 6, 7]],
  [5, 17, 'bottomLeft', [10, 11, 12, 15, 16, 17, 20, 21, 22]],
  [6, 21, 'bottomRight', [21, 22, 23, 27, 28, 29, 33, 34, 35]],
])('on a grid of side %i, cell %i is in the %s quadrant', (side, oddCell, name, cells) => {
  expect(getTargetQuadrant({ side, oddCell })).toEqual({ name, cells });
});

describe('the checker', () => {
  const session = generateSession(4, 1);
  const { placements } = session[0];
  const checkChange = (change) =>
    attentionChecker.check(session.with(0, { ...session[0], ...change }), {
      level: 4,
      judge: attentionRules.judge,
    });

  test('accepts a valid session', () => expect(() => checkChange({})).not.toThrow());

  test.each([
    ['a square may have rotational symmetry', { shape: 'square' }],
    ['unexpected turn 0°', { turn: 0 }],
    ['oddCell is not the only right answer', { oddCell: 16 }],
    ['a board occurs twice', session[5]],
    ['offsets must vary', { placements: placements.map(() => placements[0]) }],
    [
      'a shape extends outside its cell',
      { placements: placements.with(0, { x: 6, y: 0, sizePercent: 100 }) },
    ],
  ])('reports "%s"', (message, change) => expect(() => checkChange(change)).toThrow(message));
});
