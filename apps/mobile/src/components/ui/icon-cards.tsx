import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { CategoryId } from '@/rules/categories';
import { GAME_COLORS } from '@/theme/tokens';

import { layout } from '../layout';
import { getGradientStyle } from './gradient';
import { Icon } from './icon';

/** `position` is 0 for the middle card, and counts cards to its right or, if negative, to its left. */
function getCardStyle(categoryId: CategoryId, position: number, size: number): ViewStyle {
  const { light, base, dark } = GAME_COLORS[categoryId];
  const distance = Math.abs(position);
  return {
    width: 0.76 * size,
    height: size,
    borderRadius: 0.18 * size,
    backgroundColor: base,
    ...getGradientStyle(`linear-gradient(200deg, ${light} 30%, ${dark})`),
    transform: [
      { translateX: 0.32 * size * position },
      { translateY: 0.03 * size * distance ** 2 },
      { rotate: `${12 * position}deg` },
      { scale: 1 - 0.15 * distance },
    ],
  };
}

/** An illustration in the covers' style: `icon` on a fan of cards. `size` is its height, and half its width. */
export function IconCards({ icon, size }: { icon: LucideIcon; size: number }): ReactNode {
  return (
    <View style={[layout.centered, styles.fan, { width: 2 * size }]}>
      <View style={[styles.backCard, getCardStyle('logic', -2, size)]} />
      <View style={[styles.backCard, getCardStyle('attention', 2, size)]} />
      <View style={[styles.backCard, getCardStyle('patterns', -1, size)]} />
      <View style={[styles.backCard, getCardStyle('language', 1, size)]} />
      <View style={[layout.centered, getCardStyle('memory', 0, size)]}>
        <Icon icon={icon} color="onCover" size={Math.round(0.46 * size)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center' },
  backCard: { position: 'absolute' },
});
