import { createTranslator } from '@/i18n/translator';

import { attentionRules } from '../rules';
import { attentionWording } from '../wording';

const { t } = createTranslator('en');
const trial = { side: 4, shape: 'arrow', angle: 10, oddCell: 7, turn: 45 };

test('explains where the odd shape was, and how far it was turned', () => {
  expect(attentionWording.explain(trial, 12, t)).toEqual({
    given: 'Row 4, column 1',
    right: 'Row 2, column 4',
    why: ['This shape is turned 45° clockwise from the others.'],
  });
});

test('explains an anticlockwise turn after a timeout', () => {
  expect(attentionWording.explain({ ...trial, turn: -45 }, null, t)).toMatchObject({
    given: null,
    why: ['This shape is turned 45° counterclockwise from the others.'],
  });
});

test('summarizes each level differently', () => {
  const summaries = attentionRules.levels.map((level) => attentionWording.summarize(level, t));
  expect(summaries[9]).toBe('36 shapes, one turned 20°');
  expect(new Set(summaries).size).toBe(10);
});

test.each([
  [2, 'A larger grid: 4×4'],
  [3, 'A smaller turn: 45°'],
  [4, 'Shapes no longer line up'],
  [7, 'Shapes come in different sizes'],
  [10, 'A smaller turn: 20°'],
])('describes the change at level %i as "%s"', (level, expected) => {
  expect(attentionWording.describeLevelChange(level, t)).toBe(expected);
});

// Cells 3, 6 and 11 are adjacent to cell 7. Cell 8 starts the next row, and cell 2 is diagonal.
// prettier-ignore
test.each([
  ['3 of your 5 misses ran out of time.', 'row by row', [null, null, null, 6, 0], [null, null, null, 900, 4000]],
  ['4 of your 5 misses came in under 2 seconds.', 'You have time', [0, 1, 6, 3, null], [800, 1999, 700, 1200, null]],
  ['3 of your 5 misses were right beside the turned shape.', 'a third shows', [3, 6, 11, 8, 2], [2000, 3000, null, 5000, 900]],
  ['3 of your 5 misses were in another part of the grid.', 'Only the angle', [8, 0, 15, 6, null], [3000, 3000, 3000, 3000, null]],
])('gives the tip "%s"', (finding, advice, answers, reactionTimes) => {
  const misses = answers.map((answer, index) => ({ trial, answer, reactionMs: reactionTimes[index] }));
  expect(attentionWording.getTip(misses, t)).toEqual({ finding, advice: expect.stringContaining(advice) });
});
