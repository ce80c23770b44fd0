import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Challenge } from '@/challenges/challenge';

import type { Run } from './run';
import { useDeferredRunState, useRunState } from './use-run';

interface LiveStageProps {
  challenge: Challenge;
  run: Run;
}

function ConnectedStage({ challenge: { Stage }, run }: LiveStageProps): ReactNode {
  const trial = useRunState(run, (state) => state.round.trial);
  const moment = useRunState(run, (state) => state.moment);
  const hintCount = useRunState(run, (state) => state.hintCount);
  const restartReason = useRunState(run, (state) => state.restartReason);
  // The verdict badge commits first, however much the stage draws for a verdict.
  const attempt = useDeferredRunState(run, (state) => state.attempts.at(-1));
  return (
    <Stage
      trial={trial}
      moment={attempt && attempt.trial === trial ? { phase: 'verdict', ...attempt } : moment}
      hintCount={hintCount}
      restartReason={restartReason}
      onAnswer={run.submitAnswer}
      onCue={run.playStageCue}
    />
  );
}

/** A game's stage, driven by `run`. */
export function LiveStage({ challenge, run }: LiveStageProps): ReactNode {
  // A remount costs a frame, and Android drops all touches while a finger rests on an unmounted view.
  const stageKey = useRunState(run, (state) => (challenge.remountsEachTrial ? state.stageKey : 0));
  return (
    <View style={styles.stage}>
      <ConnectedStage key={stageKey} challenge={challenge} run={run} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A finger on the stage's background lands on a parent that stays mounted.
  stage: { flex: 1, pointerEvents: 'box-none' },
});
