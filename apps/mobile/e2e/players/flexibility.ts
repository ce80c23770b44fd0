import type { Phone } from '../phone';
import type { Player } from './player';

const GLANCE_MS = 300;

/** Plays from the accessibility tree alone. On purpose, it goes wrong by following another rule. */
export const flexibility: Player = async (phone, right) => {
  const tree = await phone.until(async () => {
    const heard = await phone.page.locator('body').ariaSnapshot();
    return heard.includes('img "Shape: ') ? heard : null;
  }, GLANCE_MS);
  const [, rule] = tree.match(/Match by (shape|count|fill)/)!;
  const followed = right ? rule : rule === 'shape' ? 'count' : 'shape';
  const [, feature] = tree.match(new RegExp(`img "[^"]*(${followed}: \\w+)`, 'i'))!;
  await phone.tap(phone.button(new RegExp(feature)));
};

export async function flexibilityBlunder(phone: Phone) {
  await phone.until(() => phone.id('dealt-card').count(), GLANCE_MS);
  await phone.tap(phone.id('option-0'));
}
