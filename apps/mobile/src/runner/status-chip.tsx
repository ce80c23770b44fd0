import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mixColors } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { radius, space, type ColorName } from '@/theme/tokens';

interface StatusChipProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
  /** The visible text, if it is shorter than `label`. */
  text?: string;
  testID: string;
}

export function StatusChip({ icon, color, label, text = label, testID }: StatusChipProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = mixColors(palette.card, palette[color], 0.11);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      style={[layout.tightRow, layout.shrink, styles.chip, { backgroundColor }]}
    >
      <Icon icon={icon} color={color} size={16} />
      {text !== '' && (
        <Text variant="caption" bold color={color} maxScale={1} style={layout.shrink}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: '75%', paddingHorizontal: space.sm + 2, borderRadius: radius.pill },
});
