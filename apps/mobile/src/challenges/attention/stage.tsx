import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { useWindowClass } from '@/theme/window-class';

import type { StageProps } from '../challenge';
import { HintText } from '../hint-text';
import { SquareStage } from '../square-stage';
import { BoardMarks, ShapeBoard } from './board';
import { getTargetQuadrant } from './quadrant';
import type { AttentionTrial } from './rules';

function Prompt({ trial, isHinted }: { trial: AttentionTrial; isHinted: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isShort, isCompact, isWide } = useWindowClass();
  if (isHinted) return <HintText text={t(`attention.hint.${getTargetQuadrant(trial).name}`)} />;
  // In split screen, six rows need the whole height.
  if (isShort && !isWide && trial.side > 5) return null;
  return (
    <Text variant={isCompact ? 'heading' : 'title'} align="center" maxScale={isShort ? 1 : 1.2}>
      {t('attention.prompt')}
    </Text>
  );
}

export function AttentionStage({
  trial,
  moment,
  hintCount,
  onAnswer,
}: StageProps<AttentionTrial, number>): ReactNode {
  const isHinted = hintCount > 0;
  return (
    <SquareStage heading={<Prompt trial={trial} isHinted={isHinted} />}>
      <ShapeBoard trial={trial} isHinted={isHinted} onChoose={onAnswer} />
      {moment.phase === 'verdict' && <BoardMarks trial={trial} answer={moment.answer} />}
    </SquareStage>
  );
}
