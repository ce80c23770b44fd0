import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { mixColors } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { radius, TOUCH_SIZE, type ColorName } from '@/theme/tokens';

import { layout } from '../layout';
import { getLipStyle } from './lip';
import { TouchTarget, type TouchTargetProps } from './touch-target';
import { VerdictMark } from './verdict-mark';

export type Mark = 'right' | 'wrong';

export const MARK_LOOKS = {
  right: { icon: Check, color: 'good' },
  wrong: { icon: X, color: 'bad' },
} as const;

/** A tick or a cross on its parent's corner, so that right and wrong never differ by colour alone. */
export function MarkBadge({ mark }: { mark: Mark }): ReactNode {
  const palette = usePalette();
  const { color } = MARK_LOOKS[mark];
  return (
    <View style={[layout.centered, styles.badge, { backgroundColor: palette[color] }]}>
      <VerdictMark correct={mark === 'right'} color={palette.card} size={11} />
    </View>
  );
}

interface ChoiceButtonProps extends Omit<Partial<TouchTargetProps>, 'style'> {
  /** The colour while pressed. */
  hue: ColorName;
  mark?: Mark;
  style?: StyleProp<ViewStyle>;
}

/** An answer on a stage. Without `onTap` it is a flat picture of one, for an explanation. */
export function ChoiceButton({ hue, mark, onTap, style, children, ...props }: ChoiceButtonProps): ReactNode {
  const palette = usePalette();

  function getStyle(isPressed: boolean): StyleProp<ViewStyle> {
    const accent = palette[mark ? MARK_LOOKS[mark].color : hue];
    const colors =
      mark || isPressed
        ? { backgroundColor: mixColors(palette.card, accent, 0.16), borderColor: accent }
        : { backgroundColor: palette.card, borderColor: palette.card };
    const raised = onTap && [styles.target, getLipStyle(mark ? accent : palette.cardLip, isPressed, 3)];
    return [styles.button, colors, raised, mark && styles.marked, style];
  }

  const content = (
    <>
      {children}
      {mark && <MarkBadge mark={mark} />}
    </>
  );
  if (!onTap) return <View style={getStyle(false)}>{content}</View>;
  return (
    <TouchTarget {...props} onTap={onTap} style={getStyle}>
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.lg, borderWidth: 2 },
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  marked: { zIndex: 1 },
  badge: { position: 'absolute', top: -6, end: -6, width: 22, height: 22, borderRadius: radius.pill },
});
