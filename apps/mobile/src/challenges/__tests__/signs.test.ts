import english from '@/i18n/strings/en.json';

import { localizeSigns } from '../signs';

test.each([
  ['en', '98 ÷ 7 + 7 × 8'],
  ['fr', '98 ÷ 7 + 7 × 8'],
  ['de', '98 : 7 + 7 · 8'],
  ['pl', '98 : 7 + 7 · 8'],
  ['ru', '98 : 7 + 7 · 8'],
  ['it', '98 : 7 + 7 × 8'],
  ['nl', '98 : 7 + 7 × 8'],
])('%s writes %s', (language, expected) => {
  expect(localizeSigns('98 ÷ 7 + 7 × 8', language)).toBe(expected);
});

test('no string of the number games contains a literal sign', () => {
  expect(JSON.stringify([english.numeric, english.patterns])).not.toMatch(/[×÷]/);
});
