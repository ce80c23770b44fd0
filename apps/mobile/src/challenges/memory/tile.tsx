import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { MARK_LOOKS, NO_PRESS_DELAY, type Mark } from '@/components/answer-key';
import { Appear } from '@/components/appear';
import { Glyph } from '@/components/glyph';
import { layout } from '@/components/layout';
import { usePalette } from '@/theme/scheme';
import { radius, wash } from '@/theme/tokens';

const BORDER = 2;

interface LightTileProps {
  tile: number;
  label: string;
  lit: boolean;
  /** It is the player's turn. */
  open: boolean;
  mark?: Mark;
  onTouch(tile: number): void;
  onTap(tile: number): void;
}

export function LightTile({ tile, label, lit, open, mark, onTouch, onTap }: LightTileProps): ReactNode {
  const palette = usePalette();
  const light = palette[mark ? MARK_LOOKS[mark].color : 'memory'];
  const shining = lit || mark !== undefined;
  const dark: ViewStyle = open
    ? { backgroundColor: palette.tint, borderColor: palette.memory }
    : { backgroundColor: palette.card, borderColor: wash(palette.muted, 0.45) };
  return (
    <Pressable
      testID={`cell-${tile}`}
      role="button"
      aria-label={label}
      disabled={!open}
      {...NO_PRESS_DELAY}
      onPressIn={() => onTouch(tile)}
      onPress={() => onTap(tile)}
      style={({ pressed }) => [
        layout.centered,
        styles.tile,
        shining || pressed ? { backgroundColor: light, borderColor: light, zIndex: 1 } : dark,
      ]}
    >
      {shining && (
        <Appear durationMs={120} style={[styles.glow, { boxShadow: `0 0 32px 2px ${wash(light, 0.55)}` }]} />
      )}
      {mark && <Glyph icon={MARK_LOOKS[mark].icon} color="card" size={36} />}
      {open && <View style={[styles.spot, { backgroundColor: palette.memory }]} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radius.lg, borderWidth: BORDER },
  glow: { position: 'absolute', inset: -BORDER, borderRadius: radius.lg, pointerEvents: 'none' },
  spot: { width: 8, height: 8, borderRadius: radius.pill },
});
