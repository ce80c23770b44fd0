import { useWindowDimensions, type TextStyle, type ViewStyle } from 'react-native';

import { COLUMN_WIDTH, radius, space } from '@/theme/tokens';

/** The width of a bold digit or sign, in ems. It sizes a puzzle in its first frame, without measuring. */
export const DIGIT_WIDTH_EM = 0.62;

/** Covers the padding of an explanation's frame, because a row of numbers needs the whole width. */
export const PICTURE_BOARD_STYLE: ViewStyle = {
  margin: -space.md,
  paddingVertical: space.md,
  gap: space.sm,
  alignItems: 'center',
  borderRadius: radius.sm,
  overflow: 'hidden',
};

export function countMaxDigits(values: number[]): number {
  return String(Math.max(...values)).length;
}

export function getNumberTextStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: Math.ceil(fontSize * 1.3) };
}

export function useStageWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.lg;
}

/** A picture is inside a card. */
export function usePictureWidth(): number {
  return useStageWidth() - 2 * space.lg;
}
