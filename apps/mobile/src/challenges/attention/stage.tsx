import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/category-icons';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import type { StageProps } from '../challenge';
import { SquareStage } from '../square-fit';
import { BoardMarks, ShapeBoard } from './board';
import type { AttentionTrial } from './rules';

export function AttentionStage({ trial, moment, onAnswer }: StageProps<AttentionTrial, number>): ReactNode {
  const { t } = useTranslation();
  return (
    <SquareStage
      heading={
        <>
          <IconTile icon={CATEGORY_ICONS.attention} color="attention" />
          <Text variant="heading" align="center" maxScale={1.2}>
            {t('attention.prompt')}
          </Text>
        </>
      }
    >
      <ShapeBoard trial={trial} onChoose={onAnswer}>
        {moment.phase === 'verdict' && <BoardMarks trial={trial} answer={moment.answer} />}
      </ShapeBoard>
    </SquareStage>
  );
}
