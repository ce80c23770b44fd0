import { COLUMN_WIDTH } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

const NARROW_WIDTH = 290;

/** True when large text leaves so little width that ornaments should go and columns should stack. */
export function useIsNarrow(): boolean {
  const { width, textScale } = useWindowClass();
  return Math.min(width, COLUMN_WIDTH) / textScale < NARROW_WIDTH;
}
