import { createTranslator } from '@/i18n/translator';

import { patterns } from '..';

const { t } = createTranslator('en');
const trial = {
  family: 'smallStep',
  rule: { starts: [2], stride: 1, steps: [{ factor: 1, addend: 3 }] },
  terms: [2, 5, 8, 11, 14, 17],
  answer: 20,
};

test('summarizes each level differently', () => {
  expect(new Set(patterns.levels.map((level) => patterns.summarize(level, t))).size).toBe(10);
});

test.each([
  [21, '21'],
  [0, '0'],
  [null, null],
])('explains the answer %p with the right answer and the rule', (answer, given) => {
  expect(patterns.explain(trial, answer, t)).toEqual({ given, right: '20', why: ['Add 3 each time.'] });
});
