import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { MARK_LOOKS, type Mark } from '@/components/ui/choice-button';
import { Appear } from '@/components/appear';
import { Icon } from '@/components/ui/icon';
import { TouchTarget } from '@/components/ui/touch-target';
import { layout } from '@/components/layout';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { radius } from '@/theme/tokens';

const BORDER = 2;

interface LightTileProps {
  tile: number;
  label: string;
  lit: boolean;
  /** It is the player's turn. */
  open: boolean;
  mark?: Mark;
  onTouch(tile: number): void;
  onTap(tile: number, touchTimeMs: number): void;
}

export function LightTile({ tile, label, lit, open, mark, onTouch, onTap }: LightTileProps): ReactNode {
  const palette = usePalette();
  const light = palette[mark ? MARK_LOOKS[mark].color : 'memory'];
  const shining = lit || mark !== undefined;
  const dark: ViewStyle = open
    ? { backgroundColor: palette.tint, borderColor: palette.memory }
    : { backgroundColor: palette.card, borderColor: withOpacity(palette.muted, 0.45) };
  return (
    <TouchTarget
      testID={`cell-${tile}`}
      role="button"
      aria-label={label}
      disabled={!open}
      onTouchDown={() => onTouch(tile)}
      onTap={(touchTimeMs) => onTap(tile, touchTimeMs)}
      style={(pressed) => [
        layout.centered,
        styles.tile,
        shining || pressed ? { backgroundColor: light, borderColor: light, zIndex: 1 } : dark,
      ]}
    >
      {shining && (
        <Appear
          durationMs={120}
          style={[styles.glow, { boxShadow: `0 0 32px 2px ${withOpacity(light, 0.55)}` }]}
        />
      )}
      {mark && <Icon icon={MARK_LOOKS[mark].icon} color="card" size={36} />}
      {open && <View style={[styles.spot, { backgroundColor: palette.memory }]} />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radius.lg, borderWidth: BORDER },
  glow: { position: 'absolute', inset: -BORDER, borderRadius: radius.lg, pointerEvents: 'none' },
  spot: { width: 8, height: 8, borderRadius: radius.pill },
});
