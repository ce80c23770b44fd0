import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getJapaneseCharacters } from '../japanese-characters';

test('the Japanese font subset covers the current strings and words (npm run make:japanese-font)', () => {
  const subsetCharacters = readFileSync(
    join(__dirname, '../../assets/fonts/japanese-characters.txt'),
    'utf8',
  );
  expect(subsetCharacters).toBe(getJapaneseCharacters());
});

test.each(['¥800', '￥1,200'])('the Japanese font subset covers the price %s', (price) => {
  expect([...getJapaneseCharacters()]).toEqual(expect.arrayContaining([...price]));
});
