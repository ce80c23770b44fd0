import { createTranslator } from '@/i18n/translator';

import { parseEquation } from '../../../test/equations';
import { getNumericTip } from '../numeric/wording';
import { getPatternsTip } from '../patterns/wording';

const { t } = createTranslator('en');

test.each([44, null])('a division with the answer %p gets advice on dividing', (answer) => {
  const miss = { trial: parseEquation('258 ÷ 6 = ?', 43), answer };
  expect(getNumericTip([miss], t).advice).toMatch(/^Take out a large, easy multiple/);
});

test('a series that timed out gets advice on its family', () => {
  const miss = { trial: { family: 'interleaved' }, answer: null };
  expect(getPatternsTip([miss], t).advice).toBe('Try reading every second number.');
});
