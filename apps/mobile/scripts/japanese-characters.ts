import strings from '@/i18n/strings/ja.json';
import words from '@/i18n/words/ja.json';
import { range } from '@/rules/arithmetic';

const PRINTABLE_ASCII = String.fromCharCode(...range(95).map((offset) => 32 + offset));
const DATE_CHARACTERS_AND_SYMBOLS = '日本語年月火水木金土·×÷−';

/** Returns every character that the app can render in Japanese, sorted and without duplicates. */
export function getJapaneseCharacters(): string {
  const text = JSON.stringify([strings, words]) + PRINTABLE_ASCII + DATE_CHARACTERS_AND_SYMBOLS;
  return [...new Set(text)].sort().join('');
}
