import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from '@/components/figure';
import { layout } from '@/components/layout';
import { RowGroup } from '@/components/icon-row';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import type { LevelRef } from '@/rules/categories';
import { useAppSelector } from '@/state/hooks';

import { StreakFigure } from '../progress/streak-figure';
import { useLatestSessions } from '../use-latest-sessions';
import { useToday } from '../use-today';
import { StepRow } from './step-row';
import { useCircuit } from './use-circuit';

function LatestScore({ categoryId, level }: LevelRef): ReactNode {
  const { percent } = useLocale();
  const latest = useLatestSessions(categoryId).sessions?.findLast((session) => session.level === level);
  return (
    latest && (
      <Text variant="label" maxScale={1.3}>
        {percent(latest.accuracy)}
      </Text>
    )
  );
}

export function CircuitSummary(): ReactNode {
  const { t } = useTranslation();
  const { number } = useLocale();
  const today = useToday();
  const points = useAppSelector((state) => state.records.dailyPoints[today] ?? 0);
  const steps = useCircuit();
  const done = steps.filter((step) => step.done).length;
  const complete = done === steps.length;
  return (
    <Page footer={<Button label={t('common.done')} onPress={() => router.dismissTo('/')} />}>
      <Notice
        icon={Trophy}
        title={t(complete ? 'circuit.complete' : 'circuit.title')}
        body={complete ? t('circuit.tomorrow') : t('circuit.doneOf', { done, total: steps.length })}
      >
        <RowGroup>
          {steps.map((step) => (
            <StepRow key={step.categoryId} step={step}>
              {step.done && <LatestScore {...step} />}
            </StepRow>
          ))}
        </RowGroup>
        <View style={layout.wrap}>
          <Figure label={t('home.todaysPoints')} value={number(points)} />
          <StreakFigure today={today} />
        </View>
      </Notice>
    </Page>
  );
}
