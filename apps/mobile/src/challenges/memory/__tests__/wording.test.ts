import { createTranslator } from '@/i18n/translator';

import { TWO_STROKE_TRIAL as trial } from '../../../../test/memory-trials';
import { memoryRules } from '../rules';
import { memoryWording } from '../wording';

const { t } = createTranslator('en');

test('summarizes each level differently', () => {
  const summaries = memoryRules.levels.map((level) => memoryWording.summarize(level, t));
  expect(summaries[2]).toBe('5 lights on a 3×3 board');
  expect(new Set(summaries).size).toBe(10);
});

test.each([
  [2, 'One more light: 4 in all'],
  [4, 'One more stroke: 3 in all'],
  [5, 'A larger board: 4×4'],
  [9, 'One more stroke: 5 in all'],
  [10, 'One more light: 12 in all'],
])('describes the change at level %i as "%s"', (level, expected) => {
  expect(memoryWording.describeLevelChange(level, t)).toBe(expected);
});

describe('an explanation', () => {
  test('names the light at which the player left the path, and both tiles', () => {
    expect(memoryWording.explain(trial, [0, 1, 5], t)).toEqual({
      given: 'Row 2, column 3',
      right: 'Row 1, column 3',
      why: ['You left the path at light 3 of 5.', expect.stringContaining('one stroke')],
    });
  });

  test('reports a wrong first tap', () => {
    expect(memoryWording.explain(trial, [7], t).why[0]).toBe('The path began on a different tile.');
  });

  test('reports no mistake in a correct answer', () => {
    expect(memoryWording.explain(trial, [0, 1, 2, 7, 3], t)).toMatchObject({
      right: '5 lights, in the order shown',
      why: [expect.stringContaining('one stroke')],
    });
  });
});

// prettier-ignore
test.each([
  ['2 of your 4 misses began a stroke at its wrong end.', 'arrow', [[2], [0, 1, 2, 3], [5], [0, 4]]],
  ['3 of your 4 misses came on the very first light.', 'first tile', [[4], [8], [7], [0, 4]]],
  ['3 of your 5 misses came on the jump to a new stroke.', 'longer gap', [[0, 1, 2, 4], [0, 1, 2, 5], [0, 1, 2, 8], [2], [4]]],
  ['3 of your 4 misses came partway through a stroke.', 'direction', [[0, 3], [0, 1, 4], [0, 1, 2, 7, 8], [2]]],
])('gives the tip "%s"', (finding, advice, answers) => {
  const misses = answers.map((answer) => ({ trial, answer }));
  expect(memoryWording.getTip(misses, t)).toEqual({ finding, advice: expect.stringContaining(advice) });
});
