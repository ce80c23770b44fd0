import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CHALLENGES } from '@/challenges/catalog';
import { Flow } from '@/components/flow';
import { leaveScreen } from '@/components/top-bar';
import { Text } from '@/components/ui/text';
import type { LevelRef } from '@/rules/categories';
import { Arena } from '@/runner/arena';
import { TrialBar } from '@/runner/bars';
import { sessionScript } from '@/runner/scripts';
import { tally } from '@/runner/tally';
import { useRun } from '@/runner/use-run';
import { useAppDispatch } from '@/state/hooks';
import { finishSession } from '@/state/progress-actions';

import { levelTitle } from '../level-links';
import { useRunPreferences } from '../use-run-preferences';

export function ScoredSession({ categoryId, level }: LevelRef): ReactNode {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams();
  const dispatch = useAppDispatch();
  const challenge = CHALLENGES[categoryId];
  const preferences = useRunPreferences();
  const [run, state] = useRun(challenge, preferences, (dealer) => sessionScript(dealer, level));
  const [start] = useState(() => ({ startedAt: new Date().toISOString(), relaxed: preferences.relaxed }));
  const { attempts, finished, moment } = state;

  const save = useEffectEvent(() => {
    dispatch(finishSession({ categoryId, level, ...start, ...tally(challenge, attempts) }, attempts));
    router.replace(from === 'circuit' ? '/result?from=circuit' : '/result');
  });
  useEffect(() => {
    if (finished) save();
  }, [finished]);

  const total = run.length;
  const current = attempts.length + (moment.phase === 'verdict' ? 0 : 1);
  return (
    <Arena
      challenge={challenge}
      run={run}
      state={state}
      hue={categoryId}
      caption={levelTitle(t, { categoryId, level })}
      wayOut={{ label: t('play.quit'), note: t('play.quitNote'), onPress: leaveScreen }}
    >
      <TrialBar fraction={attempts.length / total} hue={categoryId} />
      <Flow direction="ltr" accessible role="group" aria-label={t('play.trialOf', { current, total })}>
        <Text testID="trial-count" variant="label" maxScale={1.4}>
          {current}/{total}
        </Text>
      </Flow>
    </Arena>
  );
}
