import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { Pill } from '@/components/pill';
import { LiveStage } from '@/runner/live-stage';
import { exampleScript } from '@/runner/scripts';
import { Solution } from '@/runner/solution';
import { useRun } from '@/runner/use-run';
import { VerdictLine } from '@/runner/verdict-line';

import type { InCategory } from '../category-route';
import { useRunPreferences } from '../use-run-preferences';

const SMALLEST_STAGE = 420;
const STAGE_SHARE_OF_WINDOW = 0.58;

interface ExampleProps extends InCategory {
  /** How many examples came before this one. */
  serial: number;
  onAnother(): void;
}

export function Example({ categoryId, serial, onAnother }: ExampleProps): ReactNode {
  const { t } = useTranslation();
  const challenge = CHALLENGES[categoryId];
  const [run, state] = useRun(challenge, useRunPreferences(), exampleScript);
  const height = Math.max(SMALLEST_STAGE, useWindowDimensions().height * STAGE_SHARE_OF_WINDOW);
  // Lights and signals would go by while the player is still reading the rule, so they wait for a tap.
  const [begun, setBegun] = useState(serial > 0 || state.round.beats.length === 0);
  useEffect(() => {
    if (begun) run.start();
  }, [begun, run]);

  if (state.explaining) {
    const isLast = state.attempts.length === run.length;
    return (
      <>
        <Solution
          challenge={challenge}
          title={t(state.explaining.correct ? 'howTo.gotIt' : 'howTo.notQuite')}
          {...state.explaining}
        />
        <Pill
          tone="soft"
          label={t(isLast ? 'howTo.another' : 'common.next')}
          onPress={isLast ? onAnother : run.proceed}
        />
      </>
    );
  }
  return (
    <>
      {begun ? (
        <VerdictLine moment={state.moment} caption={t('howTo.example')} />
      ) : (
        <Pill
          testID="begin-example"
          compact
          tone="soft"
          icon={Play}
          label={t('howTo.begin')}
          onPress={() => setBegun(true)}
        />
      )}
      <View style={{ height }}>
        <LiveStage challenge={challenge} run={run} state={state} />
      </View>
    </>
  );
}
