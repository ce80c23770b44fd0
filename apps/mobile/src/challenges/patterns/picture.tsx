import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PictureProps } from '../challenge';
import type { PatternsTrial } from './rules';
import { SteppingStones } from './stones';

const LARGEST_STONE = 56;

export function PatternsPicture({ trial }: PictureProps<PatternsTrial, number>): ReactNode {
  const stoneSize = Math.round(Math.min(useWindowDimensions().width / 7, LARGEST_STONE));
  return <SteppingStones solved trial={trial} stoneSize={stoneSize} style={{ height: stoneSize * 3.7 }} />;
}
