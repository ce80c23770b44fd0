import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { Icon } from '@/components/ui/icon';
import { getLipStyle } from '@/components/ui/lip';
import { Text } from '@/components/ui/text';
import { TouchTarget } from '@/components/ui/touch-target';
import { useTranslation } from '@/i18n/use-translation';
import { usePalette } from '@/theme/scheme';
import { GAME_COLORS, PALETTES, radius, TOUCH_SIZE } from '@/theme/tokens';

import { getTargetIndex, type Board, type BoardAction } from './board';
import { ItemLabel, type TileSize } from './item-label';
import type { ItemId } from './items';
import { formatSlot } from './wording';

export const SLOT_ROW_RADIUS = 18;
const COLORS = GAME_COLORS.logic;

interface SlotProps {
  index: number;
  item: ItemId | null;
  size: TileSize;
  isSelected: boolean;
  /** Whether the next item goes here. */
  isTarget: boolean;
  dispatch(action: BoardAction): void;
}

function Slot({ index, item, size, isSelected, isTarget, dispatch }: SlotProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = formatSlot(t, index, item);
  const backgroundColor = item ? palette.card : COLORS.dark;
  const isClearable = isSelected && item !== null;
  return (
    <Announced message={isClearable ? t('logic.selectedPlace') : item && label} style={styles.cell}>
      <TouchTarget
        testID={`slot-${index}`}
        aria-label={label}
        accessibilityState={{ selected: isTarget }}
        onTap={() => dispatch({ type: 'tapSlot', index })}
        style={(isPressed) => [
          layout.centered,
          styles.slot,
          {
            height: size.height,
            backgroundColor,
            borderColor: isTarget ? PALETTES.dark.logic : backgroundColor,
          },
          isClearable && styles.raised,
          getLipStyle(COLORS.lip, isPressed, 3),
        ]}
      >
        {item ? (
          <ItemLabel item={item} size={size} />
        ) : (
          <Text variant="label" color="onCover" maxScale={1.3}>
            {index + 1}
          </Text>
        )}
        {isClearable && (
          <View style={[layout.centered, styles.clearBadge, { backgroundColor: palette.ink }]}>
            <Icon icon={Minus} color="card" size={14} />
          </View>
        )}
      </TouchTarget>
    </Announced>
  );
}

interface SlotRowProps {
  board: Board;
  size: TileSize;
  /** The padding of the row and the gap between its slots. */
  spacing: number;
  dispatch(action: BoardAction): void;
}

/** The slots run in the reading direction, so that "before" in a clue is also before on the board. */
export function SlotRow({ board, size, spacing, dispatch }: SlotRowProps): ReactNode {
  const targetIndex = getTargetIndex(board);
  return (
    <View style={[styles.row, { padding: spacing, gap: spacing }]}>
      {board.slots.map((item, index) => (
        <Slot
          key={index}
          index={index}
          item={item}
          size={size}
          isSelected={index === board.selectedIndex}
          isTarget={index === targetIndex}
          dispatch={dispatch}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: SLOT_ROW_RADIUS, backgroundColor: COLORS.base },
  cell: { flex: 1, minWidth: TOUCH_SIZE },
  slot: { borderRadius: radius.sm, borderWidth: 2 },
  raised: { transform: [{ translateY: -3 }, { scale: 1.06 }] },
  clearBadge: { position: 'absolute', top: -8, end: -4, width: 20, height: 20, borderRadius: radius.pill },
});
