import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { radius, type ColorName } from '@/theme/tokens';

import { useFlowDirection } from '../flow';
import { layout } from '../layout';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** Fills the outline with this colour value. */
  fill?: string;
  /** Mirrors the icon in right-to-left languages, as arrows and chevrons need. */
  directional?: boolean;
}

/** Screen readers skip it, so adjacent text or a label must carry its meaning. */
export function Icon({
  icon: Outline,
  color = 'ink',
  size = 22,
  fill = 'none',
  directional,
}: IconProps): ReactNode {
  const palette = usePalette();
  const direction = useFlowDirection();
  return (
    <View aria-hidden style={directional && direction === 'rtl' && styles.mirrored}>
      <Outline color={palette[color]} fill={fill} size={size} />
    </View>
  );
}

/** An icon on a rounded square of its own colour. */
export function IconTile({ icon, color = 'brand', size = 40 }: IconProps): ReactNode {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: size > 48 ? radius.lg : radius.sm };
  return (
    <View style={[layout.centered, shape, { backgroundColor: withOpacity(palette[color]) }]}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
