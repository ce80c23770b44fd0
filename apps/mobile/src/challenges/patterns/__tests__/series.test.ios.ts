import { range } from '@/rules/arithmetic';

import { generateLevelTrials } from '../../../../test/level-trials';
import { patternsRules } from '../rules';
import { expandSeries, formatSeriesStep, listGaps } from '../series';
import { layOutTiles } from '../series-layout';

const createStep = (factor, addend) => ({ factor, addend });

test.each([
  ['3×2−1=5 5×2−1=9 9×2−1=17', { starts: [3], stride: 1, steps: [createStep(2, -1)] }],
  ['96÷2=48 48÷2=24 24÷2=12', { starts: [96], stride: 1, steps: [createStep(0.5, 0)] }],
  ['5+2=7 7+5=12', { starts: [2, 5], stride: 1, steps: [] }],
  ['6+7=13', { starts: [2, 5, 6], stride: 1, steps: [] }],
  ['9+4=13 2×3=6', { starts: [9, 2], stride: 2, steps: [createStep(1, 4), createStep(3, 0)] }],
])('labels the steps %s', (expected, rule) => {
  const { terms, links } = expandSeries(rule, 4);
  const labels = links.map(
    (link) => `${terms[link.fromIndex]}${formatSeriesStep(link)}=${terms[link.toIndex]}`,
  );
  expect(labels.join(' ')).toBe(expected);
});

test.each([
  [1, ['+35', '−32', '+29']],
  [2, ['+3', '−3']],
])('lists the gaps at a stride of %i', (stride, expected) => {
  expect(listGaps([5, 40, 8, 37], stride).map(formatSeriesStep)).toEqual(expected);
});

test('every series fits one row of a 320 pt window at 15 pt or more', () => {
  const availableWidth = 272;
  const rowWidthsEm = range(13)
    .flatMap((index) => generateLevelTrials(patternsRules, index + 1, 10))
    .map(({ terms, options }) => [...terms, Math.max(...options)].map((value) => String(value).length))
    .map((digitCounts) => layOutTiles(digitCounts).rowWidth);
  expect(availableWidth / Math.max(...rowWidthsEm)).toBeGreaterThanOrEqual(15);
});
