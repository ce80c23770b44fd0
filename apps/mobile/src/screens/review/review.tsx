import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { Deferred } from '@/components/deferred';
import { Page } from '@/components/page';
import { Pill } from '@/components/pill';
import { leaveScreen, TopBar } from '@/components/top-bar';
import { Txt } from '@/components/txt';
import { Solution } from '@/runner/solution';
import type { LastResult } from '@/state/last-result';

import { levelTitle } from '../level-links';
import { resultRoute } from '../result/result-route';

function Mistakes({ session, misses }: LastResult): ReactNode {
  const { t } = useTranslation();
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
    <Page footer={<Pill label={t('common.done')} onPress={leaveScreen} />}>
      <TopBar />
      <View>
        <Txt role="heading" variant="title">
          {t('review.title')}
        </Txt>
        <Txt variant="caption" color="muted">
          {levelTitle(t, session)}
        </Txt>
      </View>
      {firstSolution}
      <Deferred>{otherSolutions}</Deferred>
    </Page>
  );
}

export const Review = resultRoute(Mistakes);
