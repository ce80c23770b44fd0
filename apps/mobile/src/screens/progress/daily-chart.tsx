import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Flow, useFlowDirection } from '@/components/flow';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { IndexStepper } from '@/components/ui/index-stepper';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { daysUpTo, type DayKey } from '@/rules/dates';
import { useAppSelector } from '@/state/hooks';
import { selectDailyPoints } from '@/state/records';
import { withOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { space } from '@/theme/tokens';

const DAY_COUNT = 14;
const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 6;
const EMPTY_BAR_HEIGHT = 3;

interface DayBarProps {
  day: DayKey;
  points: number;
  maxPoints: number;
  isSelected: boolean;
  onSelect(): void;
}

/** Its label has the value, so a screen reader needs no action. The stepper is the full-size touch target. */
function DayBar({ day, points, maxPoints, isSelected, onSelect }: DayBarProps): ReactNode {
  const { t } = useTranslation();
  const { date } = useLocale();
  const palette = usePalette();
  const bar =
    points === 0
      ? { height: EMPTY_BAR_HEIGHT, backgroundColor: palette.line }
      : {
          height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * points) / maxPoints),
          backgroundColor: isSelected ? palette.brand : withOpacity(palette.brand, 0.65),
        };
  return (
    <Touchable
      testID={`day-${day}`}
      role="img"
      tabIndex={-1}
      aria-label={`${date(day, 'dayAndMonth')}: ${t('common.points', { count: points })}`}
      repeatable
      onPress={onSelect}
      style={(isPressed) => [styles.day, (isSelected || isPressed) && { backgroundColor: palette.tint }]}
    >
      <View style={[styles.bar, bar]} />
      <Text
        variant="micro"
        bold={isSelected}
        color={isSelected ? 'brand' : 'muted'}
        align="center"
        maxScale={1}
      >
        {date(day, 'weekdayInitial')}
      </Text>
    </Touchable>
  );
}

export function DailyChart({ today }: { today: DayKey }): ReactNode {
  const { t } = useTranslation();
  const { date } = useLocale();
  const textDirection = useFlowDirection();
  const dailyPoints = useAppSelector(selectDailyPoints);
  const [selectedIndex, setSelectedIndex] = useState(DAY_COUNT - 1);
  const days = daysUpTo(today, DAY_COUNT).map((day) => ({ day, points: dailyPoints[day] ?? 0 }));
  const maxPoints = Math.max(...days.map(({ points }) => points));
  const selected = days[selectedIndex];

  return (
    <Card>
      <View style={layout.spread}>
        <Text role="heading" variant="label">
          {t('progress.lastDays')}
        </Text>
        {maxPoints > 0 && (
          <Text variant="caption" color="muted">
            {t('progress.bestDay', { points: maxPoints })}
          </Text>
        )}
      </View>
      <Flow direction="ltr" style={styles.chart}>
        <View style={styles.days}>
          {days.map(({ day, points }, index) => (
            <DayBar
              key={day}
              day={day}
              points={points}
              maxPoints={maxPoints}
              isSelected={index === selectedIndex}
              onSelect={() => setSelectedIndex(index)}
            />
          ))}
        </View>
        <IndexStepper
          testID="selected-day"
          index={selectedIndex}
          count={DAY_COUNT}
          previousLabel={t('progress.previousDay')}
          nextLabel={t('progress.nextDay')}
          onChange={setSelectedIndex}
        >
          <Flow direction={textDirection}>
            <Text variant="caption" color="muted" align="center" maxScale={1.5}>
              {date(selected.day, 'full')}
            </Text>
            <Text variant="label" align="center" maxScale={1.5}>
              {t('common.points', { count: selected.points })}
            </Text>
          </Flow>
        </IndexStepper>
      </Flow>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  days: { flexDirection: 'row', minHeight: MAX_BAR_HEIGHT, marginHorizontal: -space.xs },
  day: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: space.sm,
  },
  bar: { borderRadius: 6, marginHorizontal: 3 },
});
