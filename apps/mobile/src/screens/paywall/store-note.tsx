import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

interface StoreNoteProps {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** Says why there is no Buy button. */
export function StoreNote({ icon, title, body }: StoreNoteProps): ReactNode {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  return (
    <Announced
      role="alert"
      message={title}
      style={[layout.row, styles.note, { backgroundColor: palette.warnTint }]}
    >
      {!isNarrow && <Icon icon={icon} color="warn" />}
      <View style={layout.fill}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {body}
        </Text>
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.lg },
});
