import { translatorFor } from '@/i18n/translator';
import { seededRandom } from '@/rules/random';

import { memory } from '..';
import { memoryChecker } from '../../../../test/checkers/memory';
import { lightsAt } from '../rules';

const { t } = translatorFor('en');
const trial = { side: 3, lightMs: 760, strokes: [[0, 1], [8], [3], [1]] };

describe('beats', () => {
  it('go dark before each light, and end on the last one', () => {
    expect(memory.getSteps(trial, false).map(({ ms }) => ms)).toEqual([
      700, 760, 200, 760, 200, 760, 200, 760, 200, 760,
    ]);
  });

  it('sound the tone of the tile that is lit, and nothing in the dark', () => {
    const cues = memory.getSteps(trial, false).map(({ cue }) => cue);
    expect(cues.filter((cue) => cue !== undefined)).toEqual([0, 1, 8, 3, 1]);
    expect(cues.map((_, beat) => lightsAt(trial, beat).lit)).toEqual(cues);
  });

  it('last half as long again at the relaxed pace', () => {
    expect(
      memory
        .getSteps(trial, true)
        .slice(0, 3)
        .map(({ ms }) => ms),
    ).toEqual([1050, 1140, 300]);
  });
});

it('measures the longest run of lights repeated rightly, also within a missed trial', () => {
  const measureOf = (...answers) => memory.measure(answers.map((answer) => ({ trial, answer })));
  expect(measureOf([4])).toBe(0);
  expect(measureOf([0, 2], [0, 1, 8, 5], [4])).toBe(3);
  expect(measureOf([0, 1, 8, 3, 1], [4])).toBe(5);
});

it('says what each level holds', () => {
  const summaries = memory.levels.map((level) => memory.summarize(level, t));
  expect(summaries[2]).toBe('5 lights on a 3×3 board');
  expect(new Set(summaries).size).toBe(10);
});

describe('an explanation', () => {
  it('names the light at which the player left the path, and both tiles', () => {
    expect(memory.explain(trial, [0, 1, 5], t)).toEqual({
      given: 'Row 2, column 3',
      right: 'Row 3, column 3',
      why: ['You left the path at light 3 of 5.', expect.stringContaining('one stroke')],
    });
  });

  it('says so when the first tap was wrong', () => {
    expect(memory.explain(trial, [7], t).why[0]).toBe('The path began on a different tile.');
  });

  it('finds no fault in a right answer, and mentions no strokes where there are none', () => {
    expect(memory.explain({ ...trial, strokes: [[2], [3], [7]] }, [2, 3, 7], t)).toMatchObject({
      right: '3 lights, in the order shown',
      why: [expect.not.stringContaining('stroke')],
    });
  });
});

describe('the checker', () => {
  const session = memory.generateTrials(memory.levels[2], { random: seededRandom(1), language: 'en' });
  const checkWith = (strokes) => () =>
    memoryChecker.check(session.with(0, { ...trial, strokes }), { level: 3, judge: memory.judge });

  it('accepts a sound session', () => expect(checkWith(trial.strokes)).not.toThrow());

  it.each([
    ['2,3 is not straight', [[2, 3], [8], [0], [4]]],
    ['0,2 is not straight', [[0, 2], [8], [3], [4]]],
    ['a tile lights twice in a row', [[0, 1], [1], [3], [4]]],
    ['the wrong number of strokes', [[0], [5], [6], [1], [8]]],
    ['9 is off the board', [[0, 1], [9], [3], [4]]],
    ['a sequence comes twice', session[1].strokes],
  ])('reports "%s"', (fault, strokes) => expect(checkWith(strokes)).toThrow(fault));
});
