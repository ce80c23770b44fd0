import { LANGUAGE_CODES } from '../../src/i18n/languages';
import { vocabularyOf } from '../../test/vocabulary';
import type { Phone } from '../phone';
import type { Player } from './player';

function oddOneOut(words: string[]) {
  const vocabulary = LANGUAGE_CODES.map(vocabularyOf).find((known) => words.every((word) => known.has(word)));
  if (!vocabulary) throw new Error(`No language has all of: ${words}`);
  const groups = words.map((word) => vocabulary.get(word).group);
  return words[groups.findIndex((group) => groups.indexOf(group) === groups.lastIndexOf(group))];
}

export const language: Player = async (phone, right) => {
  const keys = phone.page.getByRole('status').getByRole('button', { disabled: false });
  const words = await phone.until(async () => {
    const shown = await keys.allTextContents();
    return shown.length > 0 ? shown : null;
  });
  const odd = oddOneOut(words);
  await phone.tap(keys.nth(words.findIndex((word) => (word === odd) === right)));
};

export async function languageBlunder(phone: Phone) {
  await phone.tap(phone.id('option-0'));
}
