import type { ReactNode } from 'react';

import { Flow } from '@/components/flow';
import { space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import { PICTURE_BOARD_STYLE, usePictureWidth } from '../number-metrics';
import type { PatternsTrial } from './rules';
import { SeriesBackground } from './series-background';
import { SeriesDiagram } from './series-diagram';

const MAX_FONT_SIZE = 30;

export function PatternsPicture({ trial }: PictureProps<PatternsTrial, number>): ReactNode {
  const width = usePictureWidth();
  return (
    <Flow direction="ltr" style={PICTURE_BOARD_STYLE}>
      <SeriesBackground />
      <SeriesDiagram trial={trial} detail="solution" width={width - space.md} maxFontSize={MAX_FONT_SIZE} />
    </Flow>
  );
}
