import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { Metric, MetricRow } from '@/components/metric';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { PERFECT_BONUS, type Session } from '@/rules/session';
import type { LastResult } from '@/state/last-result';

import { formatAnswerTime } from '../answer-time';
import { useCountUp } from './use-count-up';

function PointsMetric({ session: { points, accuracy } }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  return (
    <Metric
      testID="points-earned"
      label={t('result.points')}
      value={t('result.gained', { points: useCountUp(points) })}
      note={accuracy === 100 ? t('result.bonus', { points: PERFECT_BONUS }) : undefined}
    />
  );
}

function getTimeNote(
  { isFastest, previousFastestMs }: LastResult['gains'],
  t: TFunction,
): string | undefined {
  if (previousFastestMs === null) return undefined;
  return isFastest
    ? t('result.fastest')
    : t('result.record', { time: formatAnswerTime(t, previousFastestMs) });
}

export function MetricsCard({ result: { session, gains } }: { result: LastResult }): ReactNode {
  const { t } = useTranslation();
  const { percent } = useLocale();
  return (
    <MetricRow>
      <PointsMetric session={session} />
      {session.avgReactionMs !== null && (
        <Metric
          testID="answer-time"
          label={t('result.answerTime')}
          value={formatAnswerTime(t, session.avgReactionMs)}
          note={getTimeNote(gains, t)}
          isRecord={gains.isFastest}
        />
      )}
      <Metric
        testID="best-accuracy"
        label={t('result.best')}
        value={percent(Math.max(session.accuracy, gains.previousBest ?? 0))}
        note={gains.isNewBest ? t('result.newBest') : undefined}
        isRecord
      />
    </MetricRow>
  );
}
