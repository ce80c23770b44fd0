import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CHALLENGES } from '@/challenges/catalog';
import type { Attempt } from '@/challenges/challenge';
import { Metric, MetricRow } from '@/components/metric';
import { IconTile } from '@/components/ui/icon';
import { RowCard } from '@/components/ui/row-card';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import type { LevelRef } from '@/rules/categories';
import { summarizeAttempts } from '@/runner/attempt-summary';
import { selectHighestPlayable } from '@/state/access';
import { useAppSelector } from '@/state/hooks';

import { formatAnswerTime } from '../answer-time';
import { getPlayHref } from '../level-links';
import { RunSummary } from '../run-summary';

export interface PracticeOutcome extends LevelRef {
  attempts: Attempt[];
}

interface PracticeSummaryProps extends PracticeOutcome {
  title: string;
  /** The highest level of a free player's Practice. Null with premium. */
  freeLimit: number | null;
}

export function PracticeSummary({
  categoryId,
  level,
  attempts,
  title,
  freeLimit,
}: PracticeSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { correct, total, avgReactionMs } = summarizeAttempts(CHALLENGES[categoryId], attempts);
  const offeredLevel = useAppSelector((state) => Math.min(level, selectHighestPlayable(state, categoryId)));
  return (
    <RunSummary
      categoryId={categoryId}
      title={title}
      score={t('common.level', { level })}
      headline={t('practice.over')}
      mainAction={{
        testID: 'play-level',
        label: t('practice.playLevel', { level: offeredLevel }),
        onPress: () => router.replace(getPlayHref({ categoryId, level: offeredLevel }, 'lesson')),
      }}
    >
      <MetricRow>
        <Metric
          testID="correct-count"
          label={t('practice.correct')}
          value={t('practice.tally', { correct, total })}
        />
        {avgReactionMs !== null && (
          <Metric
            testID="answer-time"
            label={t('result.answerTime')}
            value={formatAnswerTime(t, avgReactionMs)}
          />
        )}
      </MetricRow>
      {level === freeLimit && (
        <RowCard
          testID="unlock"
          picture={<IconTile icon="lock" color={categoryId} />}
          title={t('howTo.unlock')}
          detail={t('practice.freeLimit', { level })}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <Text variant="caption" color="muted" align="center">
        {t('practice.overBody')}
      </Text>
    </RunSummary>
  );
}
