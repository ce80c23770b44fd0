import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceButton } from '@/components/ui/choice-button';
import { useTranslation } from '@/i18n/use-translation';
import { usePalette } from '@/theme/scheme';

import { getCellPosition } from '../cell-position';
import type { PictureProps } from '../challenge';
import { CellMark, GridOverlay } from '../grid-overlay';
import { getCellStyle, SquareGrid } from '../square-grid';
import { getTargetQuadrant } from './quadrant';
import type { AttentionTrial } from './rules';
import { getOutlinePath } from './shapes';
import { Silhouette } from './silhouette';

interface ShapeBoardProps {
  trial: AttentionTrial;
  /** Dims and disables the cells outside the odd cell's quadrant. */
  isHinted?: boolean;
  /** Omitted in an explanation. */
  onChoose?(cell: number, touchTimeMs: number): void;
}

export function ShapeBoard({ trial, isHinted = false, onChoose }: ShapeBoardProps): ReactNode {
  const { t } = useTranslation();
  const { attention } = usePalette();
  const { side, shape, angle, oddCell, turn, placements } = trial;
  const commonPath = getOutlinePath(shape, angle);
  const oddPath = getOutlinePath(shape, angle + turn);
  const quadrant = getTargetQuadrant(trial);
  const cells = placements.map((placement, cell) => {
    const isExcluded = isHinted && !quadrant.cells.includes(cell);
    return (
      <ChoiceButton
        key={cell}
        testID={`cell-${cell}`}
        aria-label={t('common.place', getCellPosition(cell, side))}
        hue="attention"
        disabled={isExcluded}
        onTap={onChoose && ((touchTimeMs) => onChoose(cell, touchTimeMs))}
        style={[getCellStyle(side), styles.cell, isExcluded && styles.excluded]}
      >
        <Silhouette path={cell === oddCell ? oddPath : commonPath} color={attention} placement={placement} />
      </ChoiceButton>
    );
  });
  return <SquareGrid side={side} cells={cells} />;
}

export function BoardMarks({
  trial: { side, oddCell },
  answer,
}: PictureProps<AttentionTrial, number>): ReactNode {
  return (
    <GridOverlay side={side}>
      {answer !== null && answer !== oddCell && <CellMark cell={answer} side={side} mark="wrong" />}
      <CellMark cell={oddCell} side={side} mark="right" />
    </GridOverlay>
  );
}

const styles = StyleSheet.create({
  cell: { borderWidth: 0 },
  excluded: { opacity: 0.25, boxShadow: [] },
});
