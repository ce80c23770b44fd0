import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceButton } from '@/components/ui/choice-button';
import { range } from '@/rules/arithmetic';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import { CellRing, getCellPosition, SquareGrid } from '../square-grid';
import type { AttentionTrial } from './rules';
import { outlinePath } from './shapes';
import { Silhouette } from './silhouette';

/** The narrow gap keeps six columns at 44 pt on the smallest phones. */
function gapFor(side: number): number {
  return side > 4 ? space.xs : space.sm;
}

interface ShapeBoardProps {
  trial: AttentionTrial;
  /** Left out in an explanation. */
  onChoose?(cell: number, touchTimeMs: number): void;
  children: ReactNode;
}

export function ShapeBoard({ trial, onChoose, children }: ShapeBoardProps): ReactNode {
  const { t } = useTranslation();
  const { attention } = usePalette();
  const { side, shape, angle, oddCell, turn } = trial;
  const usual = outlinePath(shape, angle);
  const turned = outlinePath(shape, angle + turn);
  const cells = range(side * side).map((cell) => (
    <ChoiceButton
      key={cell}
      testID={`cell-${cell}`}
      aria-label={t('common.place', getCellPosition(cell, side))}
      hue="attention"
      onTap={onChoose && ((touchTimeMs) => onChoose(cell, touchTimeMs))}
      style={styles.cell}
    >
      <Silhouette path={cell === oddCell ? turned : usual} color={attention} />
    </ChoiceButton>
  ));
  return (
    <SquareGrid side={side} gap={gapFor(side)} cells={cells}>
      {children}
    </SquareGrid>
  );
}

/** The verdict lies over the board, so showing it renders none of the cells again. */
export function BoardMarks({
  trial: { side, oddCell },
  answer,
}: PictureProps<AttentionTrial, number>): ReactNode {
  return (
    <>
      {answer !== null && answer !== oddCell && <CellRing cell={answer} side={side} mark="wrong" />}
      <CellRing cell={oddCell} side={side} mark="right" />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, borderRadius: radius.sm },
});
