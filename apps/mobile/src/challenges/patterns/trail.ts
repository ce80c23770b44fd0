import type { Hop } from './series';

/** The stones lie in two rows, read like lines of text. Every measure is a percentage of the drawing. */
const PER_ROW = 4;
const PITCH = 23;
const ROW_X = [13.5, 17.5];
const ROW_Y = [27, 75];
const HOP_RISE = { short: 18, long: 21 };
/** Keeps the label of a hop between rows inside the drawing. */
const LAST_PEAK_X = 92;

export interface Spot {
  x: number;
  y: number;
}

const rowOf = (index: number): number => Math.floor(index / PER_ROW);

/** Where a stone lies, or would lie if `row` ran on past its ends. */
export function spotOf(index: number, row = rowOf(index)): Spot {
  return { x: ROW_X[row] + (index - row * PER_ROW) * PITCH, y: ROW_Y[row] };
}

/** The way from the first stone to the last, which winds back between the rows. */
export function trailPath(stoneCount: number): string {
  const [first, turn, again, end] = [0, PER_ROW - 1, PER_ROW, stoneCount - 1].map((index) => spotOf(index));
  const middle = (first.y + end.y) / 2;
  return [
    `M${first.x} ${first.y}H${turn.x}C101 ${first.y} 101 ${middle} ${turn.x} ${middle}`,
    `H${again.x}C-1 ${middle} -1 ${end.y} ${again.x} ${end.y}H${end.x}`,
  ].join('');
}

/** A hop between rows leaves by one edge and comes back by the other. A second series hops underneath. */
export function hopShape({ from, to }: Hop): { path: string; peak: Spot } {
  const rise = to - from === 1 ? HOP_RISE.short : from % 2 === 0 ? HOP_RISE.long : -HOP_RISE.long;
  const width = (to - from) * PITCH;
  const arcs = [...new Set([rowOf(from), rowOf(to)])].map((row) => {
    const { x, y } = spotOf(from, row);
    return `M${x} ${y}q${width / 2} ${-2 * rise} ${width} 0`;
  });
  const { x, y } = spotOf((from + to) / 2);
  return { path: arcs.join(''), peak: { x: Math.min(x, LAST_PEAK_X), y: y - rise } };
}
