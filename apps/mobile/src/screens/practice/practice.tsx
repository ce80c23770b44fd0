import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { freeMaxLevel, TOP_LEVEL } from '@/rules/categories';
import { selectHighestPlayable } from '@/state/access';
import { selectIsPremium } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { categoryRoute, type InCategory } from '../category-route';
import { AccessGuard } from '../play/access-guard';
import { parseLevelParam } from '../play/level-param';
import { PracticeRun } from './practice-run';
import { PracticeSummary, type PracticeOutcome } from './practice-summary';

function PracticeScreen({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const requestedLevel = parseLevelParam(useLocalSearchParams().level);
  const defaultLevel = useAppSelector((state) => selectHighestPlayable(state, categoryId));
  const maxLevel = useAppSelector(selectIsPremium) ? TOP_LEVEL : freeMaxLevel(categoryId);
  const startLevel = Math.min(requestedLevel ?? defaultLevel, maxLevel);
  const [outcome, setOutcome] = useState<PracticeOutcome | null>(null);

  if (outcome) return <PracticeSummary {...outcome} />;
  return (
    <AccessGuard categoryId={categoryId} level={1} startLabel={t('practice.start')}>
      <PracticeRun
        key={maxLevel}
        categoryId={categoryId}
        startLevel={startLevel}
        maxLevel={maxLevel}
        onFinish={setOutcome}
      />
    </AccessGuard>
  );
}

export const Practice = categoryRoute(PracticeScreen);
