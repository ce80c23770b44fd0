import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import type { DayKey } from '@/rules/dates';
import { useAppSelector } from '@/state/hooks';
import { selectStreak } from '@/state/records';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

const FLAME_SIZE = 18;

/** The streak's length, with a flame that is lit once today has points. */
export function StreakChip({ today }: { today: DayKey }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const count = useAppSelector((state) => selectStreak(state, today));
  const isLit = useAppSelector((state) => state.records.dailyPoints[today] > 0);
  const isAtRisk = count > 0 && !isLit;
  const color = isLit ? 'warn' : 'muted';
  return (
    <View
      testID="streak-chip"
      accessible
      role="group"
      aria-label={t(isAtRisk ? 'home.streakPending' : 'home.streak', { count })}
      style={[layout.tightRow, styles.chip, { backgroundColor: isLit ? palette.warnTint : palette.card }]}
    >
      <View>
        {isLit && (
          <Image
            aria-hidden
            source={require('../../../assets/images/flame-fill.png')}
            fadeDuration={0}
            style={styles.flameFill}
          />
        )}
        <Icon icon="flame" color={color} size={FLAME_SIZE} />
      </View>
      <Text variant="caption" bold color={color}>
        {t('common.days', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.pill },
  flameFill: { position: 'absolute', width: FLAME_SIZE, height: FLAME_SIZE },
});
