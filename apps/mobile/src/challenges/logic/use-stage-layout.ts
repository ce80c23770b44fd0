import { useWindowDimensions } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';
import { useTextScale } from '@/theme/text-scale';
import { COLUMN_WIDTH, space, TOUCH_SIZE } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { INLINE_CHECK_WIDTH } from './board-buttons';
import { NAME_MAX_SCALE, type TileSize } from './item-label';
import type { LogicTrial } from './rules';
import { formatItemName } from './wording';

export const SIDE_COLUMN_WIDTH = 320;
/** The height of the safe area insets, the session header, the heading and the board. */
const RESERVED_HEIGHT = 500;
const CLUE_HEIGHTS = { dense: 56, regular: 74 };
/** A generous average for bold `micro` text. */
const CHARACTER_WIDTH = 7.6;
/** Allows for three CJK characters, which are wider than `CHARACTER_WIDTH`. */
const MIN_NAME_LENGTH = 5;
/** Six 44 pt slots fit a 320 pt window with this spacing. */
const MIN_SPACING = 3;
const MAX_SPACING = 8;

interface StageLayout {
  /** Whether the clues are beside the board, and not above it. */
  hasTwoColumns: boolean;
  showsHeading: boolean;
  hasDenseClues: boolean;
  hasInlineCheck: boolean;
  tileSize: TileSize;
  tileSpacing: number;
  buttonHeight: number;
  rowGap: number;
}

/** Derived from the window and not measured, so that a trial's first frame is final. */
export function useStageLayout({ clues, tray }: LogicTrial): StageLayout {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { isShort, isCompact, isWide, sizeScale } = useWindowClass();
  const textScale = useTextScale();

  const hasTwoColumns = isShort && isWide;
  const boardWidth = hasTwoColumns ? SIDE_COLUMN_WIDTH : Math.min(width, COLUMN_WIDTH) - 2 * space.lg;
  const spareWidth = boardWidth / tray.length - TOUCH_SIZE;
  const tileSpacing = isCompact
    ? MIN_SPACING
    : Math.max(MIN_SPACING, Math.min(MAX_SPACING, Math.floor(spareWidth / 3)));
  const slotWidth = (boardWidth - tileSpacing) / tray.length - tileSpacing;
  const inlineTileWidth = (boardWidth - INLINE_CHECK_WIDTH - space.sm) / tray.length - tileSpacing;
  const hasInlineCheck = isCompact && !isWide && inlineTileWidth >= TOUCH_SIZE;

  const nameLength = Math.max(MIN_NAME_LENGTH, ...tray.map((item) => formatItemName(t, item).length));
  const nameWidth = nameLength * CHARACTER_WIDTH * Math.min(textScale, NAME_MAX_SCALE) * sizeScale;
  const heightPerClue = (height / sizeScale - RESERVED_HEIGHT) / (clues.length * textScale);

  return {
    hasTwoColumns,
    showsHeading: heightPerClue >= CLUE_HEIGHTS.dense,
    hasDenseClues: heightPerClue < CLUE_HEIGHTS.regular,
    hasInlineCheck,
    tileSize: {
      height: (isCompact ? 48 : 66) * sizeScale,
      showsName: nameWidth + space.xs <= (hasInlineCheck ? inlineTileWidth : slotWidth),
    },
    tileSpacing,
    buttonHeight: (isCompact ? 48 : 52) * sizeScale,
    rowGap: isCompact ? space.sm : space.md,
  };
}
