import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { radius, TOUCH_SIZE } from '@/theme/tokens';

import { layout } from '../layout';
import { Icon } from './icon';
import { getLipStyle } from './lip';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  directional?: boolean;
  /** Whether it stands on a game's gradient. */
  isOnCover?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, directional, isOnCover, ...props }: IconButtonProps): ReactNode {
  const palette = usePalette();
  const color = isOnCover ? 'onCover' : 'ink';
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={(isPressed) => [
        layout.centered,
        styles.button,
        { backgroundColor: isOnCover ? palette.coverControl : palette.card },
        getLipStyle(isOnCover ? palette.coverLip : palette.cardLip, isPressed, 3),
      ]}
    >
      <Icon icon={icon} directional={directional} color={props.disabled ? 'line' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radius.sm },
});
