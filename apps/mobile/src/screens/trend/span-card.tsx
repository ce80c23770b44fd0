import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { getLipStyle } from '@/components/ui/lip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { convertToDayKey } from '@/rules/dates';
import { getDefaultSpan, getSpanTrend, TREND_SPANS, type TrendSpan } from '@/rules/rating-trend';
import { usePalette } from '@/theme/scheme';
import { radius, space, TOUCH_SIZE } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { useRatingFormat } from '../use-rating-format';
import { LinePlot } from './line-plot';
import { getRatingDomain, listTimePositions } from './rating-axes';
import type { TrendProps } from './trend-props';
import { VerdictLine } from './verdict-line';

// A shorter part of the line is too small to be seen as dashed.
const MIN_VISIBLE_FRACTION = 0.04;

function SpanPicker({
  selected,
  onSelect,
}: {
  selected: TrendSpan;
  onSelect(span: TrendSpan): void;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="radiogroup" style={styles.picker}>
      {TREND_SPANS.map((span) => {
        const isSelected = span === selected;
        return (
          <Touchable
            key={span}
            testID={`span-${span}`}
            role="radio"
            aria-checked={isSelected}
            repeatable
            onPress={() => onSelect(span)}
            style={(isPressed) => [
              layout.centered,
              styles.option,
              { backgroundColor: isSelected ? palette.brand : palette.tint },
              getLipStyle(palette.tintLip, isPressed || isSelected, 3),
            ]}
          >
            <Text variant="caption" bold color={isSelected ? 'onBrand' : 'brand'} align="center">
              {t(`trends.spans.${span}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The rating's line over a month, a year or all time, and its change in words. */
export function SpanCard({ categoryId, points: allPoints, today }: TrendProps): ReactNode {
  const { t } = useTranslation();
  const { date } = useLocale();
  const formatRating = useRatingFormat();
  const { isCompact, sizeScale } = useWindowClass();
  const [span, setSpan] = useState(() => getDefaultSpan(allPoints, today));
  const { points, baseline, verdict } = getSpanTrend(allPoints, span, today);
  const ratings = points.map(({ rating }) => rating);
  const baselineIndex = points.indexOf(baseline);
  const positions = listTimePositions(points);
  const change = t(`trends.change.${verdict}`, {
    rating: formatRating(baseline.rating),
    date: date(convertToDayKey(baseline.dayNumber), 'full'),
  });
  return (
    <Card testID="rating-span">
      <SpanPicker selected={span} onSelect={setSpan} />
      <VerdictLine testID="rating-change" verdict={verdict} text={change} />
      {points.length > 1 && (
        <LinePlot
          values={ratings}
          positions={positions}
          domain={getRatingDomain(ratings)}
          solidFromIndex={baselineIndex}
          dates={[convertToDayKey(points[0].dayNumber), convertToDayKey(points[points.length - 1].dayNumber)]}
          height={(isCompact ? 120 : 160) * sizeScale}
          color={categoryId}
          formatValue={formatRating}
        />
      )}
      {positions[baselineIndex] > MIN_VISIBLE_FRACTION && (
        <Text variant="micro" color="muted">
          {t('trends.placementNote')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
  },
});
