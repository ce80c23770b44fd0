import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { daysUpTo, type DayKey } from '@/rules/dates';
import { useAppSelector } from '@/state/hooks';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { space } from '@/theme/tokens';

const DAYS_SHOWN = 14;
const TALLEST_BAR = 120;
const EMPTY_BAR = 3;

export function DailyChart({ today }: { today: DayKey }): ReactNode {
  const { t } = useTranslation();
  const { date } = useLocale();
  const palette = usePalette();
  const dailyPoints = useAppSelector((state) => state.records.dailyPoints);
  const days = daysUpTo(today, DAYS_SHOWN).map((day) => ({ day, points: dailyPoints[day] ?? 0 }));
  const most = Math.max(...days.map(({ points }) => points));

  return (
    <Card>
      <View style={layout.spread}>
        <Text role="heading" variant="label">
          {t('progress.lastDays')}
        </Text>
        <Text variant="caption" color="muted">
          {t('progress.bestDay', { points: most })}
        </Text>
      </View>
      <Flow direction="ltr" style={styles.days}>
        {days.map(({ day, points }) => (
          <View
            key={day}
            testID={`day-${day}`}
            accessible
            role="img"
            aria-label={`${date(day, 'dayAndMonth')}: ${t('common.points', { count: points })}`}
            style={styles.day}
          >
            <View
              style={[
                styles.bar,
                points === 0
                  ? { height: EMPTY_BAR, backgroundColor: palette.line }
                  : {
                      height: Math.max(2 * EMPTY_BAR, (TALLEST_BAR * points) / most),
                      backgroundColor: day === today ? palette.brand : withOpacity(palette.brand, 0.65),
                    },
              ]}
            />
            <Text
              variant="micro"
              bold={day === today}
              color={day === today ? 'ink' : 'muted'}
              align="center"
              maxScale={1}
            >
              {date(day, 'weekdayInitial')}
            </Text>
          </View>
        ))}
      </Flow>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', alignItems: 'flex-end', minHeight: TALLEST_BAR },
  day: { flex: 1, gap: space.xs },
  bar: { borderRadius: space.xs, marginHorizontal: 2.5 },
});
