import type { Phone } from '../phone';
import type { Player } from './player';

// Under half of the shortest signal, so none goes by unseen.
const GLANCE_MS = 200;

/** Waits for a signal, and tells where it is and whether it is drawn round. */
export function spotSignal(phone: Phone) {
  const look = () =>
    phone.page.evaluate(() => {
      const signal = document.querySelector('[data-testid^="signal-"]');
      if (!signal?.checkVisibility()) return null;
      signal.scrollIntoView({ block: 'nearest' });
      const { x, y, width } = signal.getBoundingClientRect();
      const round = parseFloat(getComputedStyle(signal).borderTopLeftRadius) > width / 3;
      return { round, x: x + width / 2, y: y + width / 2 };
    });
  return phone.until(look, GLANCE_MS);
}

export const speed: Player = async (phone, right) => {
  const { round, x, y } = await spotSignal(phone);
  if (round === right) await phone.page.mouse.click(x, y);
};

export async function speedBlunder(phone: Phone) {
  const { x, y } = await spotSignal(phone);
  await phone.page.mouse.click(x, y);
}
