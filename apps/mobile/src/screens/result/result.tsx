import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import SearchCheck from 'lucide-react-native/icons/search-check';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Announced } from '@/components/announced';
import { Appear } from '@/components/appear';
import { Figure } from '@/components/figure';
import { layout } from '@/components/layout';
import { IconRow, RowGroup } from '@/components/icon-row';
import { Page } from '@/components/page';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { TOP_LEVEL } from '@/rules/categories';
import { isPass, PASS_MARK, type Session } from '@/rules/session';
import { cuePlayer } from '@/services/cue-player';
import { useAppSelector } from '@/state/hooks';
import type { LastResult } from '@/state/last-result';
import { space } from '@/theme/tokens';

import { levelTitle } from '../level-links';
import { NextSteps } from './next-steps';
import { resultRoute } from './result-route';
import { Rewards } from './rewards';
import { RING_FILL_MS, ScoreRing } from './score-ring';

function headlineFor({ accuracy, level }: Session, t: TFunction): string {
  if (!isPass(accuracy)) return t('result.notYet');
  return level === TOP_LEVEL ? t('result.categoryComplete') : t('result.unlocked', { level: level + 1 });
}

function Scorecard({ session, gains, attempts }: LastResult): ReactNode {
  const { t } = useTranslation();
  const { percent } = useLocale();
  const settings = useAppSelector((state) => state.settings);
  const { previousBest, isNewBest } = gains;
  const misses = attempts.filter(({ correct }) => !correct);
  const headline = headlineFor(session, t);

  const celebrate = useEffectEvent(() => {
    const gained =
      gains.newRank !== null || gains.achievements.length > 0 || (isNewBest && isPass(session.accuracy));
    if (gained) cuePlayer(settings)('reward');
  });
  useEffect(() => celebrate(), []);

  return (
    <Page footer={<NextSteps session={session} />}>
      <Text variant="caption" color="muted" align="center">
        {levelTitle(t, session)}
      </Text>
      <Announced role="alert" message={`${percent(session.accuracy)}. ${headline}`} style={styles.score}>
        <ScoreRing session={session} />
        <Appear fromScale={gains.openedLevel ? 0.6 : 1} delayMs={RING_FILL_MS / 2}>
          <Text role="heading" variant="title" align="center">
            {headline}
          </Text>
          {!isPass(session.accuracy) && (
            <Text color="muted" align="center">
              {t('result.needed', { mark: PASS_MARK })}
            </Text>
          )}
        </Appear>
      </Announced>
      <Appear fromScale={isNewBest ? 0.85 : 1} delayMs={RING_FILL_MS * 0.75} style={layout.wrap}>
        <Figure
          testID="points-earned"
          label={t('result.points')}
          value={t('result.gained', { points: session.points })}
        />
        {isNewBest ? (
          <Figure
            label={
              previousBest === null ? t('result.firstScore') : t('result.was', { accuracy: previousBest })
            }
            value={t('result.newBest')}
            color="good"
          />
        ) : (
          <Figure label={t('result.best')} value={percent(previousBest ?? session.accuracy)} />
        )}
      </Appear>
      <Rewards gains={gains} />
      {misses.length > 0 && (
        <RowGroup>
          <IconRow
            testID="review"
            icon={SearchCheck}
            color={session.categoryId}
            title={t('result.review', { count: misses.length })}
            onPress={() => router.navigate('/review')}
          />
        </RowGroup>
      )}
    </Page>
  );
}

export const Result = resultRoute(Scorecard);

const styles = StyleSheet.create({
  score: { gap: space.md },
});
