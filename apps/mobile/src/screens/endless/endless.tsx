import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useTranslation } from '@/i18n/use-translation';
import { selectIsPremium } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { categoryRoute, type InCategory } from '../category-route';
import { AccessGuard } from '../play/access-guard';
import { EndlessRun } from './endless-run';
import { EndlessSummary, type EndlessOutcome } from './endless-summary';

function EndlessScreen({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const [outcome, setOutcome] = useState<EndlessOutcome | null>(null);
  const [restartCount, setRestartCount] = useState(0);
  const title = t('endless.gameTitle', { category: t(`categories.${categoryId}.name`) });

  if (!isPremium) return <Redirect href="/paywall" />;
  return (
    <AccessGuard categoryId={categoryId} level={1} startLabel={t('endless.start')}>
      {outcome ? (
        <EndlessSummary
          {...outcome}
          categoryId={categoryId}
          title={title}
          onPlayAgain={() => setOutcome(null)}
        />
      ) : (
        <EndlessRun
          key={restartCount}
          categoryId={categoryId}
          title={title}
          onFinish={setOutcome}
          onRestart={() => setRestartCount(restartCount + 1)}
        />
      )}
    </AccessGuard>
  );
}

export const Endless = categoryRoute(EndlessScreen);
