import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/category-icons';
import { IconTile, Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { CATEGORY_IDS } from '@/rules/categories';
import { usePalette } from '@/theme/scheme';
import { radius } from '@/theme/tokens';

/** The eight games in a circle round `icon`. */
export function EmblemRing({ icon, size }: { icon: LucideIcon; size: number }): ReactNode {
  const palette = usePalette();
  const emblemSize = Math.round(size * 0.22);
  const orbit = (size - emblemSize) / 2;
  return (
    <View style={[layout.centered, styles.ring, { width: size, height: size }]}>
      <View style={[styles.round, { padding: size * 0.05, backgroundColor: palette.tint }]}>
        <View style={[styles.round, { padding: size * 0.08, backgroundColor: palette.brand }]}>
          <Icon icon={icon} color="onBrand" size={size * 0.16} />
        </View>
      </View>
      {CATEGORY_IDS.map((id, index) => {
        const angle = (2 * Math.PI * index) / CATEGORY_IDS.length;
        const transform = [{ translateX: orbit * Math.sin(angle) }, { translateY: -orbit * Math.cos(angle) }];
        return (
          <View key={id} style={[styles.orbiting, { transform }]}>
            <IconTile icon={CATEGORY_ICONS[id]} color={id} size={emblemSize} />
          </View>
        );
      })}
    </View>
  );
}

/** The eight games in a line, where the ring would push the benefits out of sight. */
export function EmblemStrip(): ReactNode {
  return (
    <View style={styles.strip}>
      {CATEGORY_IDS.map((id) => (
        <IconTile key={id} icon={CATEGORY_ICONS[id]} color={id} size={33} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  round: { borderRadius: radius.pill },
  orbiting: { position: 'absolute' },
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
});
