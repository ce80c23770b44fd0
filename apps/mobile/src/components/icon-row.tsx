import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { space, type ColorName } from '@/theme/tokens';

import { Emblem, Glyph } from './glyph';
import { layout } from './layout';
import { Panel } from './panel';
import { Txt } from './txt';
import { useCramped } from './use-cramped';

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
  const cramped = useCramped();
  const row = (
    <View testID={testID} style={[layout.row, styles.row]}>
      {!cramped && <Emblem icon={icon} color={color} />}
      <View style={layout.fill}>
        <Txt variant="label">{title}</Txt>
        {detail !== undefined && (
          <Txt variant="caption" color="muted">
            {detail}
          </Txt>
        )}
      </View>
      {children}
      {onPress && <Glyph icon={ChevronRight} color="muted" size={18} directional />}
    </View>
  );
  if (!onPress) return row;
  return (
    <TouchableRipple role="button" onPress={onPress} disabled={disabled}>
      {row}
    </TouchableRipple>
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
    <Panel contentStyle={styles.group}>
      {title !== undefined && (
        <View style={[layout.spread, styles.heading]}>
          <Txt role="heading" variant="label">
            {title}
          </Txt>
          {note !== undefined && (
            <Txt variant="caption" color="muted">
              {note}
            </Txt>
          )}
        </View>
      )}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.sm },
  group: { paddingHorizontal: 0, paddingVertical: space.sm, gap: 0 },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
