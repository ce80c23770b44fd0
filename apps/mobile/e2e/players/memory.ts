import type { Phone } from '../phone';
import { oddOneOut, tapCells } from './cells';
import type { Player } from './player';

// Shorter than any light.
const GLANCE_MS = 400;

/** Notes each tile that changes colour, until the board takes taps. */
async function watchLights(phone: Phone) {
  const lights: number[] = [];
  await phone.until(async () => {
    const { colours, open } = await phone.id(/^cell-/).evaluateAll((tiles) => ({
      colours: tiles.map((tile) => getComputedStyle(tile).backgroundColor),
      open: tiles.some((tile) => tile.ariaDisabled !== 'true'),
    }));
    const lit = oddOneOut(colours);
    if (lit !== -1 && lit !== lights.at(-1)) lights.push(lit);
    return open;
  }, GLANCE_MS);
  return lights;
}

export const memory: Player = async (phone, right) => {
  const lights = await watchLights(phone);
  const half = Math.floor(lights.length / 2);
  const [stray] = [0, 1, 2].filter((tile) => tile !== lights[half - 1] && tile !== lights[half]);
  await tapCells(phone, right ? lights : [...lights.slice(0, half), stray]);
};

export async function memoryBlunder(phone: Phone) {
  await watchLights(phone);
  // No tile lights three times, so the trial ends within these taps.
  await tapCells(phone, [0, 1, 0, 1, 0]);
}
