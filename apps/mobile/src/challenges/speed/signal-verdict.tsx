import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { MARK_LOOKS } from '@/components/ui/choice-button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { mixColors } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';

import { Ripple } from './ripple';
import type { Signal } from './rules';
import { getSignalOutline } from './signal-outline';

interface SignalVerdictProps {
  signal: Signal;
  size: number;
  correct: boolean;
  reactionMs: number | null;
}

/** The outline of a judged signal. It holds the reaction time of a hit, and otherwise a tick or a cross. */
export function SignalVerdict({ signal, size, correct, reactionMs }: SignalVerdictProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { icon, color } = MARK_LOOKS[correct ? 'right' : 'wrong'];
  const colors = {
    borderColor: palette[color],
    backgroundColor: mixColors(palette.page, palette[color], 0.14),
  };
  return (
    <View style={[layout.centered, styles.outline, getSignalOutline(signal, size), colors]}>
      {correct && reactionMs !== null ? (
        <>
          <Ripple size={size} />
          <Text
            testID="reaction-time"
            variant={size < 140 ? 'heading' : 'title'}
            color={color}
            align="center"
            maxScale={1}
          >
            {t('speed.reactionTime', { ms: Math.round(reactionMs) })}
          </Text>
        </>
      ) : (
        <Icon icon={icon} color={color} size={size / 3} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 3 },
});
