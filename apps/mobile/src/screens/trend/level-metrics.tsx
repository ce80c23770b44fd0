import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { IndexStepper } from '@/components/ui/index-stepper';
import { Text } from '@/components/ui/text';
import { useLocale, type ActiveLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { sum } from '@/rules/arithmetic';
import type { DayKey } from '@/rules/dates';
import { playedIn, progressAt } from '@/rules/levels';
import { listMetricSeries, type MetricSeries, type TrendMetric } from '@/rules/trend-metrics';
import { useAppSelector } from '@/state/hooks';
import { selectLevels } from '@/state/records';

import { formatAnswerTime } from '../answer-time';
import type { InCategory } from '../category-route';
import { LinePlot } from './line-plot';
import { SessionReadError } from './read-error';
import { useLatestSessions } from './use-latest-sessions';

const MAX_SESSION_COUNT = 10;

function formatMetric(metric: TrendMetric, value: number, t: TFunction, locale: ActiveLocale): string {
  if (metric === 'accuracy') return locale.percent(value);
  if (metric === 'falseTaps') return locale.number(Math.round(10 * value) / 10);
  // A small negative switch cost rounds to negative zero, which would be formatted with its sign.
  return formatAnswerTime(t, Math.round(value) || 0);
}

function MetricPlot({
  categoryId,
  series: { metric, samples },
}: InCategory & { series: MetricSeries }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatValue = (value: number): string => formatMetric(metric, value, t, locale);
  const values = samples.map(({ value }) => value);
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  return (
    <View testID={`trend-${metric}`}>
      <View accessible style={layout.spread}>
        <Text variant="caption" color="muted">
          {t(`trends.metrics.${metric}`)}
        </Text>
        <Text variant="heading">{formatValue(sum(values) / values.length)}</Text>
      </View>
      {formatValue(lowest) !== formatValue(highest) && (
        <LinePlot
          values={values}
          domain={[lowest, highest]}
          dates={[samples[0].date, samples[samples.length - 1].date]}
          height={60}
          color={categoryId}
          formatValue={formatValue}
        />
      )}
    </View>
  );
}

/** The metrics of one level at the pace last played there, because neither levels nor paces are comparable. */
export function LevelMetrics({
  categoryId,
  initialLevel,
  today,
}: InCategory & { initialLevel: number; today: DayKey }): ReactNode {
  const { t } = useTranslation();
  const levels = useAppSelector(selectLevels);
  const [level, setLevel] = useState(initialLevel);
  const playedLevels = playedIn(levels, categoryId).map((progress) => progress.level);
  // A limit above the play count would make the query read the whole history.
  const limit = Math.min(MAX_SESSION_COUNT, progressAt(levels, { categoryId, level })?.plays ?? 0);
  const { sessions, hasFailed, retry } = useLatestSessions({ categoryId, level, limit, today });
  const isRelaxed = sessions.at(-1)?.relaxed;
  const comparedSessions = hasFailed ? [] : sessions.filter(({ relaxed }) => relaxed === isRelaxed);
  return (
    <Card>
      <IndexStepper
        testID="metric-level"
        index={playedLevels.indexOf(level)}
        count={playedLevels.length}
        previousLabel={t('trends.lowerLevel')}
        nextLabel={t('trends.higherLevel')}
        onChange={(index) => setLevel(playedLevels[index])}
      >
        <Text variant="label" align="center" maxScale={1.5}>
          {t('common.level', { level: comparedSessions.at(-1)?.level ?? level })}
          {isRelaxed && ` · ${t('settings.relaxed')}`}
        </Text>
      </IndexStepper>
      {hasFailed && <SessionReadError onRetry={retry} />}
      {comparedSessions.length > 0 && (
        <Text variant="micro" color="muted" align="center">
          {t('trends.average', { count: comparedSessions.length })}
        </Text>
      )}
      {listMetricSeries(categoryId, comparedSessions).map((series) => (
        <MetricPlot key={series.metric} categoryId={categoryId} series={series} />
      ))}
    </Card>
  );
}
