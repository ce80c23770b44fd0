import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { radius, wash, type ColorName } from '@/theme/tokens';

import { useFlowDirection } from './flow';

interface GlyphProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** For arrows and chevrons, which turn round in right-to-left languages. */
  directional?: boolean;
}

/** An icon that screen readers skip: the text or label beside it carries the meaning. */
export function Glyph({ icon: Icon, color = 'ink', size = 22, directional }: GlyphProps): ReactNode {
  const palette = usePalette();
  const direction = useFlowDirection();
  return (
    <View aria-hidden style={directional && direction === 'rtl' && styles.mirrored}>
      <Icon color={palette[color]} size={size} />
    </View>
  );
}

/** An icon on a rounded square of its own colour. */
export function Emblem({ icon, color = 'brand', size = 40 }: GlyphProps): ReactNode {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: size > 48 ? radius.lg : radius.sm };
  return (
    <View style={[styles.emblem, shape, { backgroundColor: wash(palette[color]) }]}>
      <Glyph icon={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  emblem: { alignItems: 'center', justifyContent: 'center' },
});
