import { readSeries } from '../../test/series-library';
import type { Phone } from '../phone';
import { chooseNumber, type Player } from './player';

/** Plays from the accessibility tree alone. */
export const patterns: Player = async (phone, right) => {
  const terms = (await phone.id('prompt').getAttribute('aria-label')).split(', ').map(Number);
  const { nextTerms } = readSeries(terms);
  if (nextTerms.length !== 1) throw new Error(`${terms} has ${nextTerms.length} ways to go on`);
  await chooseNumber(phone, nextTerms[0], right);
};

export async function patternsBlunder(phone: Phone) {
  await phone.tap(phone.id('option-0'));
}
