import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 500;
const COMPACT_HEIGHT = 700;
const WIDE_WIDTH = 600;
const TABLET_SIDE = 700;

export interface WindowClass {
  /** Split screen or a phone in landscape: headings go, so that boards keep their size. */
  isShort: boolean;
  /** A small phone or any short window: illustrations shrink or go. */
  isCompact: boolean;
  /** Wide enough for two columns. */
  isWide: boolean;
  /** The factor by which type and controls grow on a tablet; otherwise 1. */
  sizeScale: number;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  return {
    isShort: height < SHORT_HEIGHT,
    isCompact: height < COMPACT_HEIGHT,
    isWide: width >= WIDE_WIDTH,
    sizeScale: Math.min(width, height) >= TABLET_SIDE ? 1.25 : 1,
  };
}
