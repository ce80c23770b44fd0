import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { MARK_LOOKS, type Mark } from '@/components/ui/choice-button';
import { Flow } from '@/components/flow';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { radius, space } from '@/theme/tokens';

import { ITEM_LOOKS } from './item-looks';
import type { ItemId } from './items';
import { writePlace } from './wording';

interface SlotProps {
  index: number;
  item?: ItemId;
  /** The next item that the player selects goes here. */
  isNext: boolean;
  mark?: Mark;
}

function Slot({ index, item, isNext, mark }: SlotProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  function getStateStyle(): ViewStyle {
    if (mark || isNext) {
      const accentColor = palette[mark ? MARK_LOOKS[mark].color : 'logic'];
      return { borderColor: accentColor, backgroundColor: withOpacity(accentColor) };
    }
    if (item) return { borderColor: palette.line, backgroundColor: palette.card };
    return { borderColor: withOpacity(palette.muted, 0.4), borderStyle: 'dashed' };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={writePlace(t, index, item)}
      style={[layout.fill, layout.centered, styles.slot, getStateStyle()]}
    >
      {item && <Icon {...ITEM_LOOKS[item]} size={24} />}
      <View style={styles.number}>
        <Text variant={item ? 'micro' : 'label'} bold color={mark || isNext ? 'ink' : 'muted'} maxScale={1.3}>
          {index + 1}
        </Text>
        {mark && <Icon {...MARK_LOOKS[mark]} size={16} />}
      </View>
    </View>
  );
}

interface SlotRowProps {
  selectedItems: ItemId[];
  correctOrder: ItemId[];
  /** Marks each slot against `correctOrder`. */
  judged?: boolean;
}

export function SlotRow({ selectedItems, correctOrder, judged }: SlotRowProps): ReactNode {
  return (
    <Flow direction="ltr" style={styles.row}>
      {correctOrder.map((expectedItem, index) => {
        const item = selectedItems.at(index);
        const mark = item === expectedItem ? 'right' : 'wrong';
        return (
          <Slot
            key={index}
            index={index}
            item={item}
            isNext={index === selectedItems.length}
            mark={judged ? mark : undefined}
          />
        );
      })}
    </Flow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  slot: { height: 52, borderRadius: radius.sm, borderWidth: 2 },
  number: { flexDirection: 'row', alignItems: 'center' },
});
