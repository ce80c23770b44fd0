import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Challenge } from '@/challenges/challenge';
import { Appear } from '@/components/appear';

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

/** A game's stage, driven by `run`. Each puzzle fades in, so that a change between similar ones is visible. */
export function LiveStage({ challenge, run }: LiveStageProps): ReactNode {
  // Android drops all touches while a finger rests on an unmounted view, and quick-fire taps often overlap.
  const stageKey = useRunState(run, (state) => (challenge.quickFire ? 0 : state.stageKey));
  const fromOpacity = challenge.quickFire ? 1 : 0.35;
  return (
    <Appear key={stageKey} fromScale={1} fromOpacity={fromOpacity} durationMs={160} style={styles.stage}>
      <ConnectedStage challenge={challenge} run={run} />
    </Appear>
  );
}

const styles = StyleSheet.create({
  // A finger on the stage's background lands on a parent that stays mounted.
  stage: { flex: 1, pointerEvents: 'box-none' },
});
