import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useTranslation } from '@/i18n/use-translation';
import { freeMaxLevel } from '@/rules/categories';
import { selectIsPremium } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { selectRating } from '@/state/records';

import { categoryRoute, type InCategory } from '../category-route';
import { AccessGuard } from '../play/access-guard';
import { parseLevelParam } from '../play/level-param';
import { useToday } from '../use-today';
import { PracticeRun } from './practice-run';
import { PracticeSummary, type PracticeOutcome } from './practice-summary';

function PracticeScreen({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const requestedLevel = parseLevelParam(useLocalSearchParams().level);
  const today = useToday();
  const rating = useAppSelector((state) => selectRating(state, categoryId, today));
  const freeLimit = useAppSelector(selectIsPremium) ? null : freeMaxLevel(categoryId);
  const [outcome, setOutcome] = useState<PracticeOutcome | null>(null);
  const title = t('practice.gameTitle', { category: t(`categories.${categoryId}.name`) });

  if (outcome) return <PracticeSummary {...outcome} title={title} freeLimit={freeLimit} />;
  return (
    <AccessGuard categoryId={categoryId} level={1} startLabel={t('practice.start')}>
      <PracticeRun
        key={freeLimit}
        categoryId={categoryId}
        title={title}
        startLevel={requestedLevel ?? Math.round(rating ?? 1)}
        freeLimit={freeLimit}
        onFinish={setOutcome}
      />
    </AccessGuard>
  );
}

export const Practice = categoryRoute(PracticeScreen);
