import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph } from '@/components/glyph';
import { layout } from '@/components/layout';
import { Txt } from '@/components/txt';
import { usePalette } from '@/theme/scheme';
import { radius, space, TOUCH_SIZE } from '@/theme/tokens';

interface RadioOptionProps {
  label: string;
  checked: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

export function RadioOption({ label, checked, onPress, style }: RadioOptionProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={({ pressed }) => [
        layout.tightRow,
        styles.option,
        style,
        (checked || pressed) && { backgroundColor: palette.tint },
      ]}
    >
      <Txt bold={checked} color={checked ? 'brand' : 'ink'} style={layout.shrink}>
        {label}
      </Txt>
      {checked && <Glyph icon={Check} color="brand" size={18} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
});
