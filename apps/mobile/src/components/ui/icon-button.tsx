import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { radius, TOUCH_SIZE } from '@/theme/tokens';

import { layout } from '../layout';
import { Icon, type IconSource } from './icon';
import { getLipStyle } from './lip';
import { Touchable } from './touchable';

const TONES = {
  onPage: { fill: 'card', lip: 'cardLip', color: 'ink' },
  onCard: { fill: 'tint', lip: 'tintLip', color: 'brand' },
  onCover: { fill: 'coverControl', lip: 'coverLip', color: 'onCover' },
} as const;

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress(): void;
  directional?: boolean;
  /** Whether it stands on a game's gradient. */
  isOnCover?: boolean;
  /** Whether it stands on a card, where the default fill would not show. */
  isOnCard?: boolean;
  repeatable?: boolean;
  multiTouch?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  directional,
  isOnCover,
  isOnCard,
  ...props
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, lip, color } = TONES[isOnCover ? 'onCover' : isOnCard ? 'onCard' : 'onPage'];
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={(isPressed) => [
        layout.centered,
        styles.button,
        { backgroundColor: palette[fill] },
        getLipStyle(palette[lip], isPressed || props.disabled === true, 3),
      ]}
    >
      <Icon icon={icon} directional={directional} color={props.disabled ? lip : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radius.sm },
});
