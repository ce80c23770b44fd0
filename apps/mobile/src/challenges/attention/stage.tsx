import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/category-icons';
import { Emblem } from '@/components/glyph';
import { Txt } from '@/components/txt';

import type { StageProps } from '../challenge';
import { SquareStage } from '../square-fit';
import { useDigitKeys } from '../use-stage-keys';
import { BoardMarks, ShapeBoard } from './board';
import type { AttentionTrial } from './rules';

export function AttentionStage({ trial, moment, onAnswer }: StageProps<AttentionTrial, number>): ReactNode {
  const { t } = useTranslation();
  useDigitKeys(trial.side === 3 ? 9 : 0, onAnswer);
  return (
    <SquareStage
      heading={
        <>
          <Emblem icon={CATEGORY_ICONS.attention} color="attention" />
          <Txt variant="heading" align="center" maxScale={1.2}>
            {t('attention.prompt')}
          </Txt>
        </>
      }
    >
      <ShapeBoard trial={trial} onChoose={onAnswer}>
        {moment.phase === 'verdict' && <BoardMarks trial={trial} answer={moment.answer} />}
      </ShapeBoard>
    </SquareStage>
  );
}
