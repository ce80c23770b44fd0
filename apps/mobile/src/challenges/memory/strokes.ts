import { range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

// Hardly anyone holds twelve places in mind, but most people hold four things.
const MOST_STROKES = 4;
const MOST_VISITS = 2;

const HEADINGS = [-1, 0, 1]
  .flatMap((down) => [-1, 0, 1].map((across) => ({ down, across })))
  .filter(({ down, across }) => down !== 0 || across !== 0);

function drawStroke(length: number, side: number, random: Random): number[] {
  const { down, across } = random.pick(HEADINGS);
  const startFor = (travel: number): number =>
    random.int(Math.max(0, -travel), side - 1 - Math.max(0, travel));
  const first = startFor(down * (length - 1)) * side + startFor(across * (length - 1));
  return range(length).map((step) => first + step * (down * side + across));
}

/**
 * `length` lights as straight strokes of near-equal length; up to four lights are single tiles.
 * Null if a tile comes twice in a row or too often.
 */
export function drawStrokes(length: number, side: number, random: Random): number[][] | null {
  const count = Math.min(length, MOST_STROKES);
  const strokes = random
    .shuffle(range(count))
    .map((rank) => drawStroke(Math.floor((length + rank) / count), side, random));
  const lights = strokes.flat();
  const isMuddled = lights.some(
    (tile, step) =>
      tile === lights[step - 1] || lights.filter((other) => other === tile).length > MOST_VISITS,
  );
  return isMuddled ? null : strokes;
}
