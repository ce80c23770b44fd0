import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { radius, TOUCH_SIZE, wash, type ColorName } from '@/theme/tokens';

import { Glyph } from './glyph';
import { layout } from './layout';

export type Mark = 'right' | 'wrong';

export const MARK_LOOKS = {
  right: { icon: Check, color: 'good' },
  wrong: { icon: X, color: 'bad' },
} as const;

// The web's Pressable otherwise waits 50 ms before it looks pressed.
export const NO_PRESS_DELAY = { delayPressIn: 0 };

/** A tick or a cross on its parent's corner, so that right and wrong never differ by colour alone. */
export function MarkBadge({ mark }: { mark: Mark }): ReactNode {
  const palette = usePalette();
  const { icon, color } = MARK_LOOKS[mark];
  return (
    <View style={[layout.centered, styles.badge, { backgroundColor: palette[color] }]}>
      <Glyph icon={icon} color="card" size={15} />
    </View>
  );
}

interface AnswerKeyProps extends Pick<ViewProps, 'aria-label' | 'testID' | 'children'> {
  hue: ColorName;
  mark?: Mark;
  /** Left out in an explanation, where the key is only a picture. */
  onPress?(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything on a stage that the player taps to answer. */
export function AnswerKey({
  hue,
  mark,
  onPress,
  disabled,
  style,
  children,
  ...props
}: AnswerKeyProps): ReactNode {
  const palette = usePalette();
  const look = (pressed: boolean): StyleProp<ViewStyle> => {
    const accent = mark ? palette[MARK_LOOKS[mark].color] : pressed ? palette[hue] : null;
    return [
      styles.key,
      { backgroundColor: palette.card, borderColor: palette.line },
      style,
      accent !== null && { backgroundColor: wash(accent, 0.18), borderColor: accent, zIndex: 1 },
    ];
  };
  const badge = mark && <MarkBadge mark={mark} />;
  if (!onPress) {
    return (
      <View style={look(false)}>
        {children}
        {badge}
      </View>
    );
  }
  return (
    <Pressable
      {...props}
      {...NO_PRESS_DELAY}
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.target, look(pressed)]}
    >
      {children}
      {badge}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.lg, borderWidth: 2 },
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  badge: { position: 'absolute', top: -6, end: -6, width: 22, height: 22, borderRadius: radius.pill },
});
