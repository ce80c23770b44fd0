import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { KEY_CARDS } from './cards';

/** The board's rows. The flight is derived from their proportions, so nothing is measured. */
export const BOARD_FLEX = { card: 10, gap: 1.2, piles: 5 };

const FLIGHT_MS = 200;
const END_SCALE = 0.36;
// The card ends with its centre just above the top of the pile, so that both can be compared.
const END_Y_PERCENT = 50 + (100 * BOARD_FLEX.gap) / BOARD_FLEX.card - 14;

interface CardFlightProps {
  /** Null until a pile is chosen. */
  pileIndex: number | null;
  children: ReactNode;
}

/** Moves the card to the chosen pile. Its parent must be the card's row, as wide as the row of piles. */
export function CardFlight({ pileIndex, children }: CardFlightProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (pileIndex !== null)
      progress.set(withTiming(1, { duration: FLIGHT_MS, easing: Easing.out(Easing.quad) }));
  }, [progress, pileIndex]);

  const endXPercent = pileIndex === null ? 0 : (100 * (pileIndex + 0.5)) / KEY_CARDS.length - 50;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: `${endXPercent * progress.get()}%` },
      { translateY: `${END_Y_PERCENT * progress.get()}%` },
      { scale: 1 - (1 - END_SCALE) * progress.get() },
    ],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}
