import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/theme/text-scale';
import { COLUMN_WIDTH } from '@/theme/tokens';

const NARROW_WIDTH = 290;

/** True when large text leaves so little width that ornaments should go and columns should stack. */
export function useIsNarrow(): boolean {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH) / useTextScale() < NARROW_WIDTH;
}
