import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useAppSelector } from '@/state/hooks';
import { selectStreak } from '@/state/stats';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import { useToday } from '../use-today';

export function StreakChip(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const streak = useAppSelector((state) => selectStreak(state, today));
  if (streak === 0) return null;
  const days = t('common.days', { count: streak });
  return (
    <View
      accessible
      role="group"
      aria-label={`${t('common.streak')}: ${days}`}
      style={[layout.tightRow, styles.chip, { backgroundColor: palette.tint }]}
    >
      <Icon icon={Flame} color="brand" size={16} />
      <Text variant="caption" bold color="brand">
        {days}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.pill },
});
