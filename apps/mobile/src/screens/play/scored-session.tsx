import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CHALLENGES } from '@/challenges/catalog';
import { leaveScreen } from '@/components/top-bar';
import { useTranslation } from '@/i18n/use-translation';
import { createLevelMode, isPassSecured } from '@/modes/level';
import type { LevelRef } from '@/rules/categories';
import { summarizeAttempts } from '@/runner/attempt-summary';
import type { RunState } from '@/runner/run-state';
import { SessionLayout } from '@/runner/session-layout';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { finishSession } from '@/state/progress-actions';
import { selectSettings } from '@/state/settings';

import { formatLevelTitle } from '../level-links';
import { useGameRun } from '../use-game-run';
import { listLevelFacts } from './level-facts';
import { TrialProgress } from './trial-progress';

export function ScoredSession({ categoryId, level, onRestart }: LevelRef & { onRestart(): void }): ReactNode {
  const { t } = useTranslation();
  const { from, pace } = useLocalSearchParams();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const [relaxed] = useState(settings.relaxed || pace === 'relaxed');
  const [startedAt] = useState(() => new Date().toISOString());
  const challenge = CHALLENGES[categoryId];
  const total = challenge.levels[level - 1].trials;

  function saveSession({ attempts }: RunState): void {
    const summary = summarizeAttempts(challenge, attempts);
    dispatch(finishSession({ categoryId, level, startedAt, relaxed, ...summary }, attempts));
    router.replace(from === 'circuit' ? '/result?from=circuit' : '/result');
  }

  const run = useGameRun({
    categoryId,
    relaxed,
    createMode: (context) => createLevelMode(context, level),
    onFinish: saveSession,
  });

  return (
    <SessionLayout
      categoryId={categoryId}
      run={run}
      title={formatLevelTitle(t, { categoryId, level })}
      facts={listLevelFacts({ categoryId, level }, relaxed, t)}
      progress={<TrialProgress run={run} total={total} hue={categoryId} />}
      isPassSecured={({ attempts }) => isPassSecured(attempts, total)}
      pauseOptions={{ note: t('play.quitNote'), quitLabel: t('play.quit'), onQuit: leaveScreen, onRestart }}
    />
  );
}
