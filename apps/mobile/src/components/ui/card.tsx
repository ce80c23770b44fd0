import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { radius, space, type ColorName } from '@/theme/tokens';

import { getLipStyle } from './lip';
import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  fill?: ColorName;
  /** Replaces the neutral lip under a card that has its own background. */
  lipColor?: string;
  onPress?(): void;
}

/** A flat rounded container. With `onPress`, it is one button and has a lip. */
export function Card({ fill = 'card', lipColor, onPress, style, ...props }: CardProps): ReactNode {
  const palette = usePalette();
  const cardStyle = [styles.card, { backgroundColor: palette[fill] }, style];
  if (!onPress) return <View {...props} style={cardStyle} />;
  return (
    <Touchable
      {...props}
      onPress={onPress}
      style={(isPressed) => [getLipStyle(lipColor ?? palette.cardLip, isPressed), cardStyle]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.lg },
});
