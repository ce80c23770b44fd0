import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { space } from '@/theme/tokens';

interface RadioOptionProps {
  label: string;
  labelStyle?: StyleProp<TextStyle>;
  isChecked: boolean;
  onPress(): void;
}

export function RadioOption({ label, labelStyle, isChecked, onPress }: RadioOptionProps): ReactNode {
  const palette = usePalette();
  return (
    <Card
      role="radio"
      aria-checked={isChecked}
      fill={isChecked ? 'brand' : 'card'}
      lipColor={isChecked ? palette.brandLip : undefined}
      onPress={onPress}
      style={[layout.centered, styles.option]}
    >
      <View style={layout.tightRow}>
        {isChecked && <Icon icon="check" color="onBrand" size={18} />}
        <Text
          variant="label"
          color={isChecked ? 'onBrand' : 'ink'}
          align="center"
          style={[layout.shrink, labelStyle]}
        >
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, minHeight: 52, padding: space.sm },
});
