import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { ChoiceButton } from '@/components/ui/choice-button';
import { Icon } from '@/components/ui/icon';
import { getLipStyle } from '@/components/ui/lip';
import { Text } from '@/components/ui/text';
import { TouchTarget } from '@/components/ui/touch-target';
import { useTranslation } from '@/i18n/use-translation';
import { withOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { GAME_COLORS, radius, space } from '@/theme/tokens';

import type { BoardAction } from './board';

export const INLINE_CHECK_WIDTH = 88;

interface BoardButtonsProps {
  height: number;
  /** Beside the tray, where there is room for Check only. */
  isInline: boolean;
  isComplete: boolean;
  dispatch(action: BoardAction): void;
  onCheck(touchTimeMs: number): void;
}

/** Check is a `TouchTarget` and not a `Button`, because it submits an answer with its touch-down time. */
export function BoardButtons({
  height,
  isInline,
  isComplete,
  dispatch,
  onCheck,
}: BoardButtonsProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.row, isInline && styles.inline]}>
      {!isInline && (
        <ChoiceButton
          testID="clear"
          aria-label={t('logic.clear')}
          hue="logic"
          onTap={() => dispatch({ type: 'clear' })}
          style={{ width: height, borderRadius: radius.pill }}
        >
          <Icon icon={Eraser} color="logic" />
        </ChoiceButton>
      )}
      <TouchTarget
        testID="check"
        disabled={!isComplete}
        onTap={onCheck}
        style={(isPressed) => [
          layout.fill,
          layout.centered,
          {
            height,
            borderRadius: isInline ? radius.sm : radius.pill,
            backgroundColor: isComplete ? GAME_COLORS.logic.base : withOpacity(palette.logic),
          },
          getLipStyle(isComplete ? GAME_COLORS.logic.lip : 'transparent', isPressed, isInline ? 3 : 4),
        ]}
      >
        <Text
          variant={isInline ? 'caption' : 'label'}
          bold
          align="center"
          color={isComplete ? 'onCover' : 'muted'}
          maxScale={isInline ? 1 : 1.5}
        >
          {t('logic.check')}
        </Text>
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  inline: { width: INLINE_CHECK_WIDTH },
});
