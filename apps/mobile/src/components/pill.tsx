import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePalette } from '@/theme/scheme';
import { space, TOUCH_SIZE, wash, type ColorName } from '@/theme/tokens';

import { Glyph } from './glyph';
import { Txt } from './txt';

const TONES = {
  primary: { fill: 'brand', text: 'onBrand' },
  soft: { fill: 'tint', text: 'brand' },
  danger: { fill: 'bad', text: 'onBrand' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

interface PillProps {
  label: string;
  onPress(): void;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** The app's button. It stands on Paper's ripple because Paper's Button cuts a long label off at one line. */
export function Pill({
  label,
  tone = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: PillProps): ReactNode {
  const palette = usePalette();
  const { fill, text } = TONES[tone];
  return (
    <TouchableRipple
      {...props}
      role="button"
      borderless
      aria-busy={busy}
      disabled={disabled || busy}
      rippleColor={wash(palette[text], 0.2)}
      style={[styles.pill, { backgroundColor: palette[fill] }, disabled && styles.disabled, style]}
    >
      <View style={[styles.content, compact && styles.compact]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[text]} />
        ) : (
          icon && <Glyph icon={icon} color={text} size={18} />
        )}
        <Txt variant={compact ? 'caption' : 'label'} bold color={text} align="center" style={styles.label}>
          {label}
        </Txt>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: 26, justifyContent: 'center', maxWidth: '100%' },
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  compact: { minHeight: TOUCH_SIZE },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
