import { LANGUAGES } from '@/i18n/languages';
import { getLanguagePack } from '@/i18n/language-packs';
import { range } from '@/rules/arithmetic';

import '../test/all-language-packs';

const PRINTABLE_ASCII = String.fromCharCode(...range(95).map((offset) => 32 + offset));
const DATE_CHARACTERS_AND_SYMBOLS = '年月日火水木金土·×÷−';
// The store formats the price, in the currency of the player's account.
const PRICE_SYMBOLS = '¥￥円€£\u00A0';
const LANGUAGE_NAMES = Object.values(LANGUAGES).flatMap(({ name, typeface }) =>
  typeface === 'system' ? [] : name,
);

/** Returns every character that the app can render in Japanese, sorted and without duplicates. */
export function getJapaneseCharacters(): string {
  const { strings, words } = getLanguagePack('ja');
  const text =
    JSON.stringify([strings, words, LANGUAGE_NAMES]) +
    PRINTABLE_ASCII +
    DATE_CHARACTERS_AND_SYMBOLS +
    PRICE_SYMBOLS;
  return [...new Set(text)].sort().join('');
}
