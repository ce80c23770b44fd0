import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from '@/components/figure';
import { layout } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import type { RunAttempt } from '@/modes/game-mode';
import type { LevelRef } from '@/rules/categories';

import { playHref } from '../level-links';

export type PracticeOutcome = LevelRef & { attempts: RunAttempt[]; isAtFreeLimit: boolean };

export function PracticeSummary({ categoryId, level, attempts }: PracticeOutcome): ReactNode {
  const { t } = useTranslation();
  const total = attempts.length;
  const correct = attempts.filter((attempt) => attempt.correct).length;
  const footer = (
    <>
      <Button
        label={t('practice.playLevel', { level })}
        onPress={() => router.replace(playHref({ categoryId, level }))}
      />
      <Button
        testID="to-category"
        tone="soft"
        label={t('result.backToCategory')}
        onPress={() => router.dismissTo(`/category/${categoryId}`)}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <Notice icon={Dumbbell} title={t('practice.over')} body={t('practice.overBody')}>
        <View style={layout.wrap}>
          <Figure label={t('practice.correct')} value={t('practice.tally', { correct, total })} />
          <Figure label={t('practice.reached')} value={t('common.level', { level })} color={categoryId} />
        </View>
      </Notice>
    </Page>
  );
}
