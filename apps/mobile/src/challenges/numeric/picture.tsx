import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Flow } from '@/components/flow';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { PictureProps } from '../challenge';
import { PICTURE_BOARD_STYLE, usePictureWidth } from '../number-metrics';
import { localizeSigns } from '../signs';
import { EquationView } from './equation-view';
import { writeEquationSides, writeWithResult } from './expressions';
import type { NumericTrial } from './rules';
import { SquaredPaper } from './squared-paper';
import { listWorkingSteps } from './working';

const MAX_FONT_SIZE = 32;

export function NumericPicture({ trial }: PictureProps<NumericTrial, number>): ReactNode {
  const { language } = useLocale();
  const { sizeScale } = useWindowClass();
  const width = usePictureWidth();
  const sides = writeEquationSides(trial);
  return (
    <Flow direction="ltr" style={PICTURE_BOARD_STYLE}>
      <SquaredPaper />
      <EquationView
        lines={trial.operators.length > 1 ? sides : [sides.join(' ')]}
        unknownText={String(trial.answer)}
        options={[trial.answer]}
        width={width - space.lg}
        maxFontSize={MAX_FONT_SIZE * sizeScale}
      />
      <View>
        {listWorkingSteps(trial).map((step, index) => (
          <Text key={index} variant="label" color="onCover" align="center" maxScale={1.4}>
            {localizeSigns(writeWithResult(step), language)}
          </Text>
        ))}
      </View>
    </Flow>
  );
}
