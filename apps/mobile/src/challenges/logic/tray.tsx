import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceButton } from '@/components/ui/choice-button';
import { useTranslation } from '@/i18n/use-translation';
import { withOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { radius } from '@/theme/tokens';

import type { Board, BoardAction } from './board';
import { ItemLabel, type TileSize } from './item-label';
import type { ItemId } from './items';
import { formatItemName } from './wording';

const MAX_ASPECT_RATIO = 1.6;

interface TrayItemProps {
  index: number;
  item: ItemId;
  size: TileSize;
  isPlaced: boolean;
  dispatch(action: BoardAction): void;
}

/** A placed item leaves a gap, so that no other item moves under a finger that is about to tap. */
function TrayItem({ index, item, size, isPlaced, dispatch }: TrayItemProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ChoiceButton
      testID={`option-${index}`}
      aria-label={formatItemName(t, item)}
      hue="logic"
      disabled={isPlaced}
      onTap={() => dispatch({ type: 'tapItem', item })}
      style={[
        styles.item,
        { height: size.height, maxWidth: size.height * MAX_ASPECT_RATIO },
        isPlaced && [styles.placed, { backgroundColor: withOpacity(palette.logic, 0.08) }],
      ]}
    >
      {!isPlaced && <ItemLabel item={item} size={size} />}
    </ChoiceButton>
  );
}

interface TrayProps {
  items: ItemId[];
  slots: Board['slots'];
  size: TileSize;
  gap: number;
  dispatch(action: BoardAction): void;
}

export function Tray({ items, slots, size, gap, dispatch }: TrayProps): ReactNode {
  return (
    <View style={[styles.row, { gap }]}>
      {items.map((item, index) => (
        <TrayItem
          key={index}
          index={index}
          item={item}
          size={size}
          isPlaced={slots.includes(item)}
          dispatch={dispatch}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center' },
  item: { flex: 1, borderRadius: radius.sm },
  placed: { borderColor: 'transparent', boxShadow: [] },
});
