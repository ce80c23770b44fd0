import { COLUMN_WIDTH } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

/** The width that a card needs for its longest word at the standard text size, with its share of the margins. */
const MIN_COLUMN_WIDTH = 160;

/** Returns the first of `candidates` for which the page has room at the player's text size, or 1. */
export function useColumnCount(candidates: readonly number[]): number {
  const { width, textScale, sizeScale } = useWindowClass();
  const pageWidth = Math.min(width, COLUMN_WIDTH);
  const columnWidth = MIN_COLUMN_WIDTH * textScale * sizeScale;
  return candidates.find((count) => count * columnWidth <= pageWidth) ?? 1;
}
