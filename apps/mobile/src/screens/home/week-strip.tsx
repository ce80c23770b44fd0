import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import type { DailyPoints } from '@/rules/daily-points';
import type { DayKey } from '@/rules/dates';
import { listWeekDays } from '@/rules/week';
import { withOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { GOLD, PALETTES } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

// expo-localization numbers weekdays from 1, which is Sunday.
const MONDAY = 2;

/** This week's days: filled if they have points, dashed if not, and ringed for today. */
export function WeekStrip({ today, dailyPoints }: { today: DayKey; dailyPoints: DailyPoints }): ReactNode {
  const { t } = useTranslation();
  const { date } = useLocale();
  const palette = usePalette();
  const size = 32 * useWindowClass().sizeScale;
  const [{ firstWeekday }] = useCalendars();
  const days = listWeekDays(today, (firstWeekday ?? MONDAY) - 1);
  const playedDays = days.filter((day) => dailyPoints[day] > 0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.week', { count: playedDays.length })}
      style={styles.strip}
    >
      {days.map((day) => {
        const isPlayed = playedDays.includes(day);
        return (
          <View
            key={day}
            style={[
              layout.centered,
              { width: size, height: size, borderRadius: size / 2 },
              isPlayed ? styles.played : [styles.unplayed, { borderColor: withOpacity(palette.muted, 0.4) }],
              day === today && [styles.today, { outlineColor: palette.warn }],
            ]}
          >
            <Text variant="micro" bold color="muted" maxScale={1.2} style={isPlayed && styles.playedText}>
              {date(day, 'weekdayInitial')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  played: { backgroundColor: GOLD },
  playedText: { color: PALETTES.light.ink },
  unplayed: { borderWidth: 1.5, borderStyle: 'dashed' },
  today: { outlineWidth: 2, outlineOffset: 2, outlineStyle: 'solid' },
});
