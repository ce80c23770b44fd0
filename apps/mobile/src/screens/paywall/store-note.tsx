import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { Glyph } from '@/components/glyph';
import { layout } from '@/components/layout';
import { Txt } from '@/components/txt';
import { useCramped } from '@/components/use-cramped';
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
  const cramped = useCramped();
  return (
    <Announced
      role="alert"
      message={title}
      style={[layout.row, styles.note, { backgroundColor: palette.card, borderColor: palette.warn }]}
    >
      {!cramped && <Glyph icon={icon} color="warn" />}
      <View style={layout.fill}>
        <Txt variant="label">{title}</Txt>
        <Txt variant="caption" color="muted">
          {body}
        </Txt>
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.lg, borderWidth: 1.5 },
});
