import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Deferred } from '@/components/deferred';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { getRecentTrend, RECENT_SESSION_COUNT } from '@/rules/rating-trend';
import type { Session } from '@/rules/session';

import { StarScore } from '../star-score';
import { useRatingFormat } from '../use-rating-format';
import { LevelMetrics } from './level-metrics';
import { LinePlot } from './line-plot';
import { getRatingDomain } from './rating-axes';
import { SessionReadError } from './read-error';
import type { TrendProps } from './trend-props';
import { useLatestSessions } from './use-latest-sessions';
import { VerdictLine } from './verdict-line';

function getMinRowOffset(rowIndex: number): number {
  return 640 + 50 * rowIndex;
}

function SessionRow({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { date } = useLocale();
  return (
    <View testID="recent-session" accessible style={layout.row}>
      <View style={layout.fill}>
        <Text variant="caption" bold>
          {t('common.level', { level: session.level })}
          {session.relaxed && ` · ${t('settings.relaxed')}`}
        </Text>
        <Text variant="caption" color="muted">
          {date(session.date, 'dayAndMonth')} · {t('common.points', { count: session.points })}
        </Text>
      </View>
      <StarScore accuracy={session.accuracy} />
    </View>
  );
}

/** The verdict on the latest sessions with their rating line, then the metrics of the level last played. */
export function RecentPlay({ categoryId, points, today }: TrendProps): ReactNode {
  const { t } = useTranslation();
  const formatRating = useRatingFormat();
  const { sessions, hasFailed, retry } = useLatestSessions({
    categoryId,
    limit: RECENT_SESSION_COUNT,
    today,
  });
  const trend = getRecentTrend(points, today);
  const ratings = trend.points.map(({ rating }) => rating);
  const latestLevel = sessions.at(-1)?.level;
  return (
    <>
      <Card testID="recent-play">
        <Text role="heading" variant="caption" bold color="muted">
          {t('trends.recent')}
        </Text>
        <VerdictLine
          testID="recent-verdict"
          verdict={trend.verdict}
          text={t(`trends.verdicts.${trend.verdict}`)}
        />
        {ratings.length > 1 && (
          <LinePlot
            values={ratings}
            domain={getRatingDomain(ratings)}
            height={80}
            color={categoryId}
            formatValue={formatRating}
          />
        )}
        {hasFailed && <SessionReadError onRetry={retry} />}
        {[...sessions].reverse().map((session, index) => (
          <Deferred key={session.id} minOffset={getMinRowOffset(index)}>
            <SessionRow session={session} />
          </Deferred>
        ))}
        {sessions.some(({ relaxed }) => relaxed) && (
          <Text variant="micro" color="muted">
            {t('trends.relaxedNote')}
          </Text>
        )}
      </Card>
      {latestLevel !== undefined && (
        <Deferred minOffset={getMinRowOffset(sessions.length)}>
          <LevelMetrics key={latestLevel} categoryId={categoryId} initialLevel={latestLevel} today={today} />
        </Deferred>
      )}
    </>
  );
}
