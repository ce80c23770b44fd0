import { createContext, use, type ReactNode } from 'react';
import { Dimensions, useWindowDimensions, type ScaledSize } from 'react-native';

import { getFontScale } from './font-scale';

const SHORT_HEIGHT = 500;
const COMPACT_HEIGHT = 700;
const WIDE_WIDTH = 600;
const TABLET_SIDE = 700;

export interface WindowClass {
  width: number;
  height: number;
  /** The player's text size, where 1 is the standard. */
  textScale: number;
  /** Split screen or a phone in landscape: headings go, so that boards keep their size. */
  isShort: boolean;
  /** A small phone or any short window: illustrations shrink or go. */
  isCompact: boolean;
  /** Wide enough for two columns. */
  isWide: boolean;
  /** The factor by which type and controls grow on a tablet; otherwise 1. */
  sizeScale: number;
}

function classifyWindow(dimensions: ScaledSize): WindowClass {
  const { width, height } = dimensions;
  return {
    width,
    height,
    textScale: getFontScale(dimensions),
    isShort: height < SHORT_HEIGHT,
    isCompact: height < COMPACT_HEIGHT,
    isWide: width >= WIDE_WIDTH,
    sizeScale: Math.min(width, height) >= TABLET_SIDE ? 1.25 : 1,
  };
}

const WindowContext = createContext(classifyWindow(Dimensions.get('window')));

/** Subscribes to the window once for the whole tree, where `useWindowDimensions` would do so in every Text. */
export function WindowProvider({ children }: { children: ReactNode }): ReactNode {
  return <WindowContext value={classifyWindow(useWindowDimensions())}>{children}</WindowContext>;
}

export function useWindowClass(): WindowClass {
  return use(WindowContext);
}
