import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { space, TOUCH_SIZE, type ColorName } from '@/theme/tokens';

import { layout } from '../layout';
import { Icon } from './icon';
import { getLipStyle } from './lip';
import { Text } from './text';
import { Touchable } from './touchable';

const TONES = {
  primary: { fill: 'brand', lip: 'brandLip', text: 'onBrand' },
  soft: { fill: 'tint', lip: 'tintLip', text: 'brand' },
  danger: { fill: 'bad', lip: 'badLip', text: 'onBrand' },
  onCover: { fill: 'coverControl', lip: 'coverLip', text: 'onCover' },
  disabled: { fill: 'line', lip: 'cardLip', text: 'muted' },
} satisfies Record<string, Record<'fill' | 'lip' | 'text', ColorName>>;

interface ButtonProps {
  label: string;
  onPress(): void;
  tone?: Exclude<keyof typeof TONES, 'disabled'>;
  icon?: LucideIcon;
  compact?: boolean;
  busy?: boolean;
  multiTouch?: boolean;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** Not Paper's Button, which truncates a long label at one line. */
export function Button({
  label,
  tone = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, lip, text } = TONES[disabled ? 'disabled' : tone];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      style={(isPressed) => [
        styles.button,
        compact && styles.compact,
        { backgroundColor: palette[fill] },
        getLipStyle(palette[lip], isPressed),
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[text]} />
      ) : (
        icon && <Icon icon={icon} color={text} size={18} />
      )}
      <Text variant={compact ? 'caption' : 'label'} bold color={text} align="center" style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: 26,
  },
  compact: { minHeight: TOUCH_SIZE, paddingVertical: space.xs },
});
