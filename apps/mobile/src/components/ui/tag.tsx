import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { radius, space, type ColorName } from '@/theme/tokens';

import { layout } from '../layout';
import { Icon, type IconSource } from './icon';
import { Text } from './text';

interface TagProps {
  label: string;
  icon?: IconSource;
  color?: ColorName;
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A short status label on a rounded background. It is not pressable. */
export function Tag({ label, icon, color = 'ink', fill = 'card', style }: TagProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[layout.tightRow, styles.tag, { backgroundColor: palette[fill] }, style]}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="micro" bold color={color} maxScale={1.5} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.pill },
});
