import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { usePalette } from '@/theme/scheme';
import { radius, TOUCH_SIZE } from '@/theme/tokens';

import { Glyph } from './glyph';

interface GlyphButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  directional?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function GlyphButton({ icon, label, directional, ...props }: GlyphButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <IconButton
      {...props}
      accessibilityLabel={label}
      icon={() => <Glyph icon={icon} directional={directional} color={props.disabled ? 'line' : 'ink'} />}
      iconColor={palette.ink}
      style={[styles.button, { backgroundColor: palette.card }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, margin: 0, borderRadius: radius.sm },
});
