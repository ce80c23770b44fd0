import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { MARK_LOOKS, MarkBadge, type Mark } from '@/components/ui/choice-button';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { range } from '@/rules/arithmetic';
import { usePalette } from '@/theme/scheme';
import { space } from '@/theme/tokens';

import type { StageProps } from '../challenge';
import { HintText } from '../hint-text';
import { getCompleteOrder } from './board';
import { BoardButtons } from './board-buttons';
import { ClueCard } from './clue-card';
import { ClueList } from './clue-list';
import type { ItemId } from './items';
import type { LogicTrial } from './rules';
import { SLOT_ROW_RADIUS, SlotRow } from './slot-row';
import { Tray } from './tray';
import { useBoard } from './use-board';
import { useHint } from './use-hint';
import { SIDE_COLUMN_WIDTH, useStageLayout } from './use-stage-layout';
import { formatHint } from './wording';

function VerdictOverlay({ mark }: { mark: Mark }): ReactNode {
  const borderColor = usePalette()[MARK_LOOKS[mark].color];
  return (
    <View style={[styles.verdict, layout.transient, { borderColor }]}>
      <MarkBadge mark={mark} />
    </View>
  );
}

export function LogicStage(props: StageProps<LogicTrial, ItemId[]>): ReactNode {
  const { trial, stageKey, moment, hintCount, onCue } = props;
  const { t } = useTranslation();
  const { board, dispatch, submitOrder } = useBoard(props);
  const hint = useHint(trial, board, hintCount);
  const {
    hasTwoColumns,
    showsHeading,
    hasDenseClues,
    hasInlineCheck,
    tileSize,
    tileSpacing,
    buttonHeight,
    rowGap,
  } = useStageLayout(trial);
  const clueListRef = useRef<View>(null);
  const hintedClue = hint?.step?.rule === 'clue' ? hint.step.clue : null;

  return (
    <View style={[layout.fill, { gap: rowGap }, hasTwoColumns && styles.row]}>
      <ClueList ref={clueListRef} stageKey={stageKey} gap={hasDenseClues ? space.xs : space.sm}>
        {showsHeading && !hint && (
          <View style={layout.transient}>
            <Text role="heading" variant="heading" color="logic" align="center">
              {t('logic.task')}
            </Text>
          </View>
        )}
        {/* A puzzle has at most one clue for each item. Spare cards stay mounted. */}
        {range(trial.tray.length).map((index) => (
          <ClueCard
            key={index}
            index={index}
            clue={trial.clues.at(index)}
            stageKey={stageKey}
            viewportRef={clueListRef}
            isDense={hasDenseClues}
            isHinted={trial.clues[index] === hintedClue}
            onCue={onCue}
          />
        ))}
      </ClueList>
      <View style={[{ gap: rowGap }, hasTwoColumns && styles.sideColumn]}>
        {hint && (
          <View style={layout.transient}>
            <HintText text={formatHint(t, hint.step)} />
          </View>
        )}
        <View>
          <SlotRow board={board} size={tileSize} spacing={tileSpacing} dispatch={dispatch} />
          {moment.phase === 'verdict' && <VerdictOverlay mark={moment.correct ? 'right' : 'wrong'} />}
        </View>
        <View style={[{ gap: rowGap }, hasInlineCheck && styles.row]}>
          <Tray
            items={trial.tray}
            slots={board.slots}
            size={tileSize}
            gap={tileSpacing}
            dispatch={dispatch}
          />
          <BoardButtons
            height={buttonHeight}
            isInline={hasInlineCheck}
            isComplete={getCompleteOrder(board) !== null}
            dispatch={dispatch}
            onCheck={submitOrder}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  sideColumn: { width: SIDE_COLUMN_WIDTH, justifyContent: 'center' },
  verdict: { position: 'absolute', inset: -6, borderWidth: 3, borderRadius: SLOT_ROW_RADIUS + 6 },
});
