import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Announced } from '@/components/announced';
import { ChoiceButton } from '@/components/ui/choice-button';
import { Flow } from '@/components/flow';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/theme/tokens';

import type { StageProps } from '../challenge';
import { ClueBoard } from './clue-board';
import { ITEM_LOOKS } from './item-looks';
import type { ItemId } from './items';
import type { LogicTrial } from './rules';
import { SlotRow } from './slot-row';
import { nameOf, writePlace } from './wording';

const TALL_WINDOW = 720;

// A separate component, so that React Compiler skips it when only the selection changes.
function ItemLabel({ item, iconSize }: { item: ItemId; iconSize: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Icon {...ITEM_LOOKS[item]} size={iconSize} />
      <Text variant="caption" bold align="center" maxScale={1.25}>
        {nameOf(t, item)}
      </Text>
    </>
  );
}

export function LogicStage({ trial, moment, onAnswer, onCue }: StageProps<LogicTrial, ItemId[]>): ReactNode {
  const { t } = useTranslation();
  const { clues, tray, order } = trial;
  const [placed, setPlaced] = useState<ItemId[]>([]);
  const tall = useWindowDimensions().height >= TALL_WINDOW;
  const judged = moment.phase === 'verdict';
  // Deferred, so that marking the clues does not delay the verdict.
  const submittedOrder = useDeferredValue(judged ? moment.answer : null);
  const canUndo = !judged && placed.length > 0;
  const keyHeight = (tall ? 68 : 56) + (tray.length === 3 ? space.xl : 0);

  function place(item: ItemId, touchTimeMs: number): void {
    if (placed.includes(item)) return;
    const longer = [...placed, item];
    setPlaced(longer);
    if (longer.length === tray.length) onAnswer(longer, touchTimeMs);
    else onCue('tap');
  }

  function undo(): void {
    setPlaced(placed.slice(0, -1));
    onCue('tap');
  }

  return (
    <View style={[layout.fill, styles.stage]}>
      <ClueBoard clues={clues} answer={submittedOrder} />
      <Flow direction="ltr" style={styles.row}>
        <Announced
          message={placed.length > 0 ? writePlace(t, placed.length - 1, placed.at(-1)) : null}
          style={layout.fill}
        >
          <SlotRow selectedItems={placed} correctOrder={order} judged={judged} />
        </Announced>
        <ChoiceButton
          testID="undo"
          aria-label={t('logic.undo')}
          hue="logic"
          disabled={!canUndo}
          onTap={undo}
          style={[styles.undo, !canUndo && styles.spent]}
        >
          <Icon icon={Undo2} />
        </ChoiceButton>
      </Flow>
      <Flow direction="ltr" style={[layout.wrap, styles.row]}>
        {tray.map((item, index) => (
          <ChoiceButton
            key={item}
            testID={`option-${index}`}
            hue="logic"
            disabled={placed.includes(item)}
            onTap={(touchTimeMs) => place(item, touchTimeMs)}
            style={[
              layout.grow,
              { height: keyHeight, flexBasis: tray.length === 4 ? '40%' : '30%' },
              placed.includes(item) && styles.spent,
            ]}
          >
            <ItemLabel item={item} iconSize={Math.round(keyHeight * 0.42)} />
          </ChoiceButton>
        ))}
      </Flow>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.md },
  row: { flexDirection: 'row', gap: space.sm },
  undo: { borderRadius: radius.sm },
  spent: { opacity: 0.35 },
});
