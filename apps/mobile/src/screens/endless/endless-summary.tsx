import { router } from 'expo-router';
import SearchCheck from 'lucide-react-native/icons/search-check';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { Attempt } from '@/challenges/challenge';
import { Metric, MetricRow } from '@/components/metric';
import { IconTile } from '@/components/ui/icon';
import { RowCard } from '@/components/ui/row-card';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { getEndlessScore, getReachedLevel } from '@/modes/endless';
import type { Cue } from '@/rules/cues';
import { useCuePlayer } from '@/services/cue-player';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';

import type { InCategory } from '../category-route';
import { RunSummary } from '../run-summary';

const CUES: readonly Cue[] = ['reward'];

export interface EndlessOutcome {
  attempts: Attempt[];
  /** 0 before the first run. */
  previousBest: number;
}

interface EndlessSummaryProps extends InCategory, EndlessOutcome {
  title: string;
  onPlayAgain(): void;
}

export function EndlessSummary({
  categoryId,
  title,
  attempts,
  previousBest,
  onPlayAgain,
}: EndlessSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { number } = useLocale();
  const settings = useAppSelector(selectSettings);
  const score = getEndlessScore(attempts);
  const missCount = attempts.length - score;
  const isNewBest = score > previousBest;

  const playCue = useEffectEvent(useCuePlayer(CUES, settings));
  useEffect(() => {
    if (isNewBest) playCue('reward', { vibrates: false });
  }, [isNewBest]);

  return (
    <RunSummary
      categoryId={categoryId}
      title={title}
      score={number(score)}
      headline={
        isNewBest ? t('result.newBest') : t('endless.toBeatBest', { count: previousBest - score + 1 })
      }
      hasConfetti={isNewBest}
      mainAction={{ testID: 'play-again', label: t('endless.playAgain'), onPress: onPlayAgain }}
    >
      <MetricRow>
        <Metric testID="correct-count" label={t('endless.solved')} value={number(score)} />
        <Metric
          testID="reached-level"
          label={t('endless.reachedLevel')}
          value={number(getReachedLevel(score))}
        />
        <Metric
          testID="endless-best"
          label={t('result.best')}
          value={number(Math.max(score, previousBest))}
          note={settings.relaxed ? t('endless.relaxed') : undefined}
        />
      </MetricRow>
      {missCount > 0 && (
        <RowCard
          testID="review"
          picture={<IconTile icon={SearchCheck} color={categoryId} />}
          title={t('result.review', { count: missCount })}
          onPress={() => router.navigate('/review')}
        />
      )}
    </RunSummary>
  );
}
