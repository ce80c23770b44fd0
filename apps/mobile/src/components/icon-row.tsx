import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { space, type ColorName } from '@/theme/tokens';

import { IconTile, Icon } from './ui/icon';
import { layout } from './layout';
import { Card } from './ui/card';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';
import { useIsNarrow } from './use-is-narrow';

interface IconRowProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  detail?: string;
  /** A value or control at the row's end. */
  children?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
  testID?: string;
}

export function IconRow({
  icon,
  color,
  title,
  detail,
  children,
  onPress,
  disabled,
  testID,
}: IconRowProps): ReactNode {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const row = (
    <View testID={testID} style={[layout.row, styles.row]}>
      {!isNarrow && <IconTile icon={icon} color={color} />}
      <View style={layout.fill}>
        <Text variant="label">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
      {onPress && <Icon icon={ChevronRight} color="muted" size={18} directional />}
    </View>
  );
  if (!onPress) return row;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={(isPressed) => isPressed && { backgroundColor: palette.tint }}
    >
      {row}
    </Touchable>
  );
}

interface RowGroupProps {
  title?: string;
  /** A few words at the heading's other end. */
  note?: string;
  children: ReactNode;
}

export function RowGroup({ title, note, children }: RowGroupProps): ReactNode {
  return (
    <Card style={styles.group}>
      {title !== undefined && (
        <View style={[layout.spread, styles.heading]}>
          <Text role="heading" variant="label">
            {title}
          </Text>
          {note !== undefined && (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          )}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.sm },
  group: { paddingHorizontal: 0, paddingVertical: space.sm, gap: 0 },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
