import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Announced } from '@/components/announced';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { space } from '@/theme/tokens';

import type { StageProps } from '../challenge';
import { useStageWidth } from '../number-metrics';
import { NumberStage } from '../number-stage';
import { EquationView } from './equation-view';
import { UNKNOWN_SIGN, writeEquationSides } from './expressions';
import type { NumericTrial } from './rules';
import { SquaredPaper } from './squared-paper';
import { describeSumHint } from './wording';

const FONT_SIZE_PER_WINDOW_HEIGHT = 0.09;

export function NumericStage({
  trial,
  moment,
  hintCount,
  onAnswer,
}: StageProps<NumericTrial, number>): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const width = useStageWidth();
  const { height } = useWindowDimensions();
  const sides = writeEquationSides(trial);
  // Screen readers skip "?", and read × and ÷ as operators but "·" and ":" as punctuation.
  const label = sides.join(' ').replace(UNKNOWN_SIGN, t('numeric.spokenUnknown'));
  return (
    <NumberStage
      categoryId="numeric"
      heading={t(trial.unknownIndex === null ? 'numeric.findResult' : 'numeric.findOperand')}
      hint={hintCount > 0 ? describeSumHint(trial, hintCount, language, t) : null}
      trial={trial}
      moment={moment}
      onAnswer={onAnswer}
    >
      <SquaredPaper />
      <Announced message={label}>
        <EquationView
          testID="prompt"
          accessible
          role="img"
          aria-label={label}
          lines={sides}
          unknownText={moment.phase === 'verdict' ? String(trial.answer) : UNKNOWN_SIGN}
          options={trial.options}
          width={width - space.lg}
          maxFontSize={height * FONT_SIZE_PER_WINDOW_HEIGHT}
        />
      </Announced>
    </NumberStage>
  );
}
