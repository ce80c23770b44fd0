import { DIGIT_WIDTH_EM } from '../number-metrics';
import type { SeriesLink } from './series';

// All lengths are in ems of the terms' font size. The origin is at the left edge of the row's centre line.
export const TILE_HEIGHT_EM = 2;
export const HALF_HEIGHT_EM = 3.1;
const TILE_PADDING_EM = 0.36;
const TILE_GAP_EM = 0.18;
const MIN_TILE_DIGITS = 2;
const ARC_HEIGHT_EM = 1.2;

interface TileBounds {
  left: number;
  width: number;
}

/** Lays out one row of tiles, each as wide as its digits need. */
export function layOutTiles(digitCounts: number[]): { tiles: TileBounds[]; rowWidth: number } {
  const tiles: TileBounds[] = [];
  let left = 0;
  for (const digitCount of digitCounts) {
    const width = Math.max(digitCount, MIN_TILE_DIGITS) * DIGIT_WIDTH_EM + TILE_PADDING_EM;
    tiles.push({ left, width });
    left += width + TILE_GAP_EM;
  }
  return { tiles, rowWidth: left - TILE_GAP_EM };
}

/** Returns the SVG path and the apex of a link's arc. The second of two interleaved series arcs below the row. */
export function getLinkArc(
  { fromIndex, toIndex }: SeriesLink,
  tiles: TileBounds[],
): { path: string; x: number; y: number } {
  const [startX, endX] = [tiles[fromIndex], tiles[toIndex]].map(({ left, width }) => left + width / 2);
  const direction = toIndex - fromIndex === 2 && fromIndex % 2 === 1 ? 1 : -1;
  const startY = (direction * TILE_HEIGHT_EM) / 2;
  const x = (startX + endX) / 2;
  const rise = direction * ARC_HEIGHT_EM;
  return { path: `M${startX} ${startY}Q${x} ${startY + 2 * rise} ${endX} ${startY}`, x, y: startY + rise };
}
