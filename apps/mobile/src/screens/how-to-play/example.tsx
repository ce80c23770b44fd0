import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { Button } from '@/components/ui/button';
import { LiveStage } from '@/runner/live-stage';
import { exampleScript } from '@/runner/scripts';
import { Solution } from '@/runner/solution';
import { useRun } from '@/runner/use-run';
import { VerdictLine } from '@/runner/verdict-line';

import type { InCategory } from '../category-route';
import { useRunPreferences } from '../use-run-preferences';

interface ExampleProps extends InCategory {
  /** How many examples came before this one. */
  serial: number;
  bringIntoView(): void;
  onAnother(): void;
}

export function Example({ categoryId, serial, bringIntoView, onAnother }: ExampleProps): ReactNode {
  const { t } = useTranslation();
  const challenge = CHALLENGES[categoryId];
  const [run, state] = useRun(challenge, useRunPreferences(), exampleScript);
  const playsByItself = state.round.steps.length > 0;
  // Lights and signals would go by while the player is still reading the rule, so they wait for a tap.
  const [begun, setBegun] = useState(serial > 0 || !playsByItself);
  useEffect(() => {
    if (begun) run.start();
  }, [begun, run]);
  const showStage = useEffectEvent(bringIntoView);
  useEffect(() => {
    if (begun && playsByItself) showStage();
  }, [begun, playsByItself, state.serial]);

  if (state.explaining) {
    const isLast = state.attempts.length === run.length;
    return (
      <>
        <Solution
          challenge={challenge}
          title={t(state.explaining.correct ? 'howTo.gotIt' : 'howTo.notQuite')}
          {...state.explaining}
        />
        <Button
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
        <VerdictLine state={state} caption={t('howTo.example')} />
      ) : (
        <Button
          testID="begin-example"
          compact
          tone="soft"
          icon={Play}
          label={t('howTo.begin')}
          onPress={() => setBegun(true)}
        />
      )}
      <View style={styles.room}>
        <View style={StyleSheet.absoluteFill}>
          <LiveStage challenge={challenge} run={run} state={state} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 420 },
});
