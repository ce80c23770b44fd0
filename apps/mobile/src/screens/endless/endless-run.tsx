import Heart from 'lucide-react-native/icons/heart';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { leaveScreen } from '@/components/top-bar';
import { useTranslation } from '@/i18n/use-translation';
import { createEndlessMode, getEndlessScore } from '@/modes/endless';
import type { RunState } from '@/runner/run-state';
import { SessionLayout } from '@/runner/session-layout';
import { useRunState } from '@/runner/use-run';
import { finishEndlessRun, selectEndlessBest } from '@/state/endless';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';

import type { InCategory } from '../category-route';
import { useGameRun } from '../use-game-run';
import { EndlessProgress } from './endless-progress';
import type { EndlessOutcome } from './endless-summary';

interface EndlessRunProps extends InCategory {
  title: string;
  onFinish(outcome: EndlessOutcome): void;
  onRestart(): void;
}

export function EndlessRun({ categoryId, title, onFinish, onRestart }: EndlessRunProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { relaxed } = useAppSelector(selectSettings);
  const [previousBest] = useState(
    useAppSelector((state) => selectEndlessBest(state, categoryId, relaxed) ?? 0),
  );

  function saveScore({ attempts }: RunState): void {
    if (attempts.length === 0) return;
    dispatch(finishEndlessRun({ categoryId, relaxed, score: getEndlessScore(attempts), attempts }));
  }

  const run = useGameRun({
    categoryId,
    createMode: createEndlessMode,
    onFinish(state) {
      saveScore(state);
      if (state.attempts.length === 0) leaveScreen();
      else onFinish({ attempts: state.attempts, previousBest });
    },
  });
  const level = useRunState(run, ({ round }) => round.level);

  // Restart and a kill in the background both follow a pause, so saving here keeps the score through either.
  const isPaused = useRunState(run, ({ status }) => status === 'paused');
  const savePausedScore = useEffectEvent(() => saveScore(run.getState()));
  useEffect(() => {
    if (isPaused) savePausedScore();
  }, [isPaused]);

  return (
    <SessionLayout
      categoryId={categoryId}
      run={run}
      title={title}
      facts={[
        { icon: Heart, text: t('endless.livesRule') },
        { icon: TrendingUp, text: t('endless.levelRule') },
        ...(relaxed ? [{ icon: Timer, text: t('endless.relaxed') }] : []),
      ]}
      progress={<EndlessProgress run={run} />}
      note={
        previousBest > 0
          ? t('endless.levelAndBest', { level, score: previousBest })
          : t('common.level', { level })
      }
      pauseOptions={{ note: t('endless.quitNote'), quitLabel: t('play.quit'), onQuit: run.finish, onRestart }}
    />
  );
}
