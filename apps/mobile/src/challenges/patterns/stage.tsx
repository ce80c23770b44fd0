import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Announced } from '@/components/announced';
import { useTranslation } from '@/i18n/use-translation';

import type { StageProps } from '../challenge';
import { useStageWidth } from '../number-metrics';
import { NumberStage } from '../number-stage';
import type { PatternsTrial } from './rules';
import { SeriesBackground } from './series-background';
import { SeriesDiagram, type SeriesDetail } from './series-diagram';
import { describeSeriesHint } from './wording';

const FONT_SIZE_PER_WINDOW_HEIGHT = 0.07;
const ROW_WIDTH_FRACTION = 0.95;
const DETAILS_BY_HINT_COUNT: SeriesDetail[] = ['terms', 'gaps', 'steps'];

export function PatternsStage({
  trial,
  moment,
  hintCount,
  onAnswer,
}: StageProps<PatternsTrial, number>): ReactNode {
  const { t } = useTranslation();
  const width = useStageWidth();
  const { height } = useWindowDimensions();
  return (
    <NumberStage
      categoryId="patterns"
      heading={t('patterns.heading')}
      hint={hintCount > 0 ? describeSeriesHint(trial, hintCount, t) : null}
      trial={trial}
      moment={moment}
      onAnswer={onAnswer}
    >
      <SeriesBackground />
      <Announced message={t('patterns.spoken', { series: trial.terms.join(', ') })}>
        <SeriesDiagram
          testID="prompt"
          trial={trial}
          detail={moment.phase === 'verdict' ? 'solution' : DETAILS_BY_HINT_COUNT[hintCount]}
          width={width * ROW_WIDTH_FRACTION}
          maxFontSize={height * FONT_SIZE_PER_WINDOW_HEIGHT}
        />
      </Announced>
    </NumberStage>
  );
}
