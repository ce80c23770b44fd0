import { range, sum } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { memoryChecker } from '../../../../test/checkers/memory';
import { TWO_STROKE_TRIAL as trial } from '../../../../test/memory-trials';
import { getPlayback, memoryRules } from '../rules';

const generateSession = (level) =>
  memoryRules.generateTrials(memoryRules.levels[level - 1], { random: seededRandom(1), language: 'en' });
const listDurations = (steps) => steps.map(({ ms }) => ms);

describe('steps', () => {
  const steps = memoryRules.getSteps(trial, false);

  test('have a short gap inside a stroke and a long gap between strokes', () => {
    expect(listDurations(steps)).toEqual([500, 400, 50, 400, 50, 400, 450, 400, 50, 400]);
  });

  test('last 1.5 times as long at Relaxed pace', () => {
    expect(listDurations(memoryRules.getSteps(trial, true))).toEqual([
      750, 600, 75, 600, 75, 600, 675, 600, 75, 600,
    ]);
  });

  test("play the lit tile's tone, and nothing in a gap", () => {
    const cues = steps.map(({ cue }) => cue);
    expect(cues.filter((cue) => cue !== undefined)).toEqual([0, 1, 2, 7, 3]);
    expect(steps.map((_, index) => getPlayback(trial, index).litTile)).toEqual(cues);
  });

  test('accept an answer only during the last light', () => {
    expect(steps.filter(({ acceptsAnswer }) => acceptsAnswer)).toEqual([steps[9]]);
  });

  test.each([
    [1, 22_600],
    [10, 66_100],
  ])('of a level %i session total %i ms', (level, expectedMs) => {
    const sessionSteps = generateSession(level).flatMap((each) => memoryRules.getSteps(each, false));
    expect(sum(listDurations(sessionSteps))).toBe(expectedMs);
  });
});

test('loads a tone for every tile of the largest board', () => {
  expect(memoryRules.listCues(Infinity)).toEqual(range(16));
});

test.each([
  [0, [[4]]],
  [3, [[0, 2], [0, 1, 2, 5], [4]]],
  [5, [[0, 1, 2, 7, 3], [4]]],
])('measures a longest correct prefix of %i for the answers %j', (expected, answers) => {
  expect(memoryRules.measure(answers.map((answer) => ({ trial, answer })))).toBe(expected);
});

describe('the checker', () => {
  const session = generateSession(3);
  const checkStrokes = (strokes) =>
    memoryChecker.check(session.with(0, { ...trial, strokes }), { level: 3, judge: memoryRules.judge });

  test('accepts a valid session', () => expect(() => checkStrokes(trial.strokes)).not.toThrow());

  // prettier-ignore
  test.each([
    ['2,3 is not straight', [[6, 7, 8], [2, 3]]],
    ['0,2 is not straight', [[6, 7, 8], [0, 2]]],
    ['0,1,4 is not straight', [[0, 1, 4], [7, 8]]],
    ['a tile lights twice in a row', [[0, 1, 2], [2, 5]]],
    ['wrong stroke count', [[0, 1, 2], [6], [8]]],
    ['9 is off the board', [[0, 1, 2], [6, 9]]],
    ['a sequence occurs twice', session[1].strokes],
  ])('reports "%s"', (message, strokes) => expect(() => checkStrokes(strokes)).toThrow(message));
});
