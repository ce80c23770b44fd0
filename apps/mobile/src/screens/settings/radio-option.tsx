import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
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
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={(isPressed) => [
        layout.tightRow,
        styles.option,
        style,
        (checked || isPressed) && { backgroundColor: palette.tint },
      ]}
    >
      <Text bold={checked} color={checked ? 'brand' : 'ink'} style={layout.shrink}>
        {label}
      </Text>
      {checked && <Icon icon={Check} color="brand" size={18} />}
    </Touchable>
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
