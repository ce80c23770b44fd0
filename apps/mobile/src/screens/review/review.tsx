import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { Deferred } from '@/components/deferred';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { leaveScreen, TopBar } from '@/components/top-bar';
import { Text } from '@/components/ui/text';
import { Solution } from '@/runner/solution';
import type { LastResult } from '@/state/last-result';

import { levelTitle } from '../level-links';
import { resultRoute } from '../result/result-route';

function Mistakes({ session, attempts }: LastResult): ReactNode {
  const { t } = useTranslation();
  const misses = attempts.flatMap((attempt, index) =>
    attempt.correct ? [] : [{ ...attempt, trialNumber: index + 1 }],
  );
  const [firstSolution, ...otherSolutions] = misses.map(({ trialNumber, trial, answer }) => (
    <Solution
      key={trialNumber}
      challenge={CHALLENGES[session.categoryId]}
      title={t('play.trialOf', { current: trialNumber, total: session.total })}
      trial={trial}
      answer={answer}
    />
  ));
  return (
    <Page footer={<Button label={t('common.done')} onPress={leaveScreen} />}>
      <TopBar />
      <View>
        <Text role="heading" variant="title">
          {t('review.title')}
        </Text>
        <Text variant="caption" color="muted">
          {levelTitle(t, session)}
        </Text>
      </View>
      {firstSolution}
      <Deferred>{otherSolutions}</Deferred>
    </Page>
  );
}

export const Review = resultRoute(Mistakes);
