import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { radius, type ColorName } from '@/theme/tokens';

import { useFlowDirection } from '../flow';
import { layout } from '../layout';
import { ICON_IMAGES } from './icon-images';

export type IconSource = LucideIcon | keyof typeof ICON_IMAGES;

interface IconProps {
  icon: IconSource;
  color?: ColorName;
  size?: number;
  /** Fills a `LucideIcon` with this colour value. */
  fill?: string;
  /** Mirrors the icon in right-to-left languages, as arrows and chevrons need. */
  directional?: boolean;
}

/** Screen readers skip it, so adjacent text or a label must carry its meaning. */
export function Icon({ icon, color = 'ink', size = 22, fill = 'none', directional }: IconProps): ReactNode {
  const palette = usePalette();
  const direction = useFlowDirection();
  const mirroring = directional && direction === 'rtl' && styles.mirrored;
  if (typeof icon === 'string') {
    return (
      <Image
        aria-hidden
        source={ICON_IMAGES[icon]()}
        tintColor={palette[color]}
        fadeDuration={0}
        style={[{ width: size, height: size }, mirroring]}
      />
    );
  }
  const Outline = icon;
  return (
    <View aria-hidden style={mirroring}>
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
