import { range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

// Hardly anyone holds twelve places in mind, but most people hold four things.
const MOST_STROKES = 4;
// Any more, and the strokes pile up into a knot.
const MOST_REVISITS = 2;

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

/** A tile comes twice in a row or three times in all, or too many come twice. */
function isTangled(lights: number[]): boolean {
  const revisits = lights.filter((tile, step) => lights.indexOf(tile) < step);
  return (
    lights.some((tile, step) => tile === lights[step - 1]) ||
    new Set(revisits).size < revisits.length ||
    revisits.length > MOST_REVISITS
  );
}

/**
 * `length` lights as straight strokes of near-equal length; up to four lights are single tiles.
 * Null if they came out tangled.
 */
export function drawStrokes(length: number, side: number, random: Random): number[][] | null {
  const count = Math.min(length, MOST_STROKES);
  const strokes = random
    .shuffle(range(count))
    .map((rank) => drawStroke(Math.floor((length + rank) / count), side, random));
  return isTangled(strokes.flat()) ? null : strokes;
}
