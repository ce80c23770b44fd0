import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { Deferred } from '@/components/deferred';
import { Page } from '@/components/page';
import { leaveScreen, TopBar } from '@/components/top-bar';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { Solution } from '@/runner/solution';
import { useAppSelector } from '@/state/hooks';
import { selectReview } from '@/state/review';

import { NoResult } from '../result/no-result';
import { groupMistakes } from './group-mistakes';

function getMinRowOffset(rowIndex: number): number {
  return 130 + 240 * rowIndex;
}

export function Review(): ReactNode {
  const { t } = useTranslation();
  const review = useAppSelector(selectReview);
  if (!review) return <NoResult />;

  const { categoryId, attempts } = review;
  const challenge = CHALLENGES[categoryId];
  const solutions = groupMistakes(attempts, challenge.getMistakeKey).map(
    ({ trialNumbers, trial, answer }, index) => (
      <Deferred key={trialNumbers[0]} minOffset={getMinRowOffset(index)}>
        <Solution
          challenge={challenge}
          title={
            trialNumbers.length === 1
              ? t('play.trialOf', { current: trialNumbers[0], total: attempts.length })
              : t('review.repeated', { count: trialNumbers.length })
          }
          trial={trial}
          answer={answer}
        />
      </Deferred>
    ),
  );
  return (
    <Page footer={<Button label={t('common.done')} onPress={leaveScreen} />}>
      <TopBar />
      <View>
        <Text role="heading" variant="title">
          {t('review.title')}
        </Text>
        <Text variant="caption" bold color={categoryId}>
          {t(`categories.${categoryId}.name`)}
        </Text>
      </View>
      {solutions}
    </Page>
  );
}
