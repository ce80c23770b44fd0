import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Challenge } from '@/challenges/challenge';
import { layout } from '@/components/layout';

import type { Run } from './run';
import { useDeferredRunState, useRunState } from './use-run';

interface LiveStageProps {
  challenge: Challenge;
  run: Run;
}

function ConnectedStage({ challenge: { Stage }, run }: LiveStageProps): ReactNode {
  const trial = useRunState(run, (state) => state.round.trial);
  const stageKey = useRunState(run, (state) => state.stageKey);
  const moment = useRunState(run, (state) => state.moment);
  const hintCount = useRunState(run, (state) => state.hintCount);
  const restartReason = useRunState(run, (state) => state.restartReason);
  // The verdict badge commits first, however much the stage draws for a verdict.
  const attempt = useDeferredRunState(run, (state) => state.attempts.at(-1));
  return (
    <Stage
      trial={trial}
      stageKey={stageKey}
      moment={attempt && attempt.trial === trial ? { phase: 'verdict', ...attempt } : moment}
      hintCount={hintCount}
      restartReason={restartReason}
      onAnswer={run.submitAnswer}
      onCue={run.playStageCue}
    />
  );
}

/**
 * A game's stage, driven by `run`. It stays mounted through every trial and explanation,
 * because Android drops all touches while a finger rests on an unmounted view.
 */
export function LiveStage({ challenge, run }: LiveStageProps): ReactNode {
  const isExplaining = useRunState(run, ({ scene }) => scene === 'explanation');
  return (
    <View style={[styles.stage, isExplaining && layout.hidden]}>
      <ConnectedStage challenge={challenge} run={run} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A finger on the stage's background lands on a parent that stays mounted.
  stage: { flex: 1, pointerEvents: 'box-none' },
});
