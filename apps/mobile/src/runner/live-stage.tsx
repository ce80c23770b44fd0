import type { ReactNode } from 'react';

import type { Challenge } from '@/challenges/challenge';
import { Appear } from '@/components/appear';
import { layout } from '@/components/layout';

import type { Run } from './run';
import { useRunState } from './use-run';

interface LiveStageProps {
  challenge: Challenge;
  run: Run;
}

function ConnectedStage({ challenge: { Stage }, run }: LiveStageProps): ReactNode {
  const { round, moment, hintCount, restartReason } = useRunState(run, (state) => state);
  return (
    <Stage
      trial={round.trial}
      moment={moment}
      hintCount={hintCount}
      restartReason={restartReason}
      onAnswer={run.submitAnswer}
      onCue={run.playStageCue}
    />
  );
}

/** A game's stage, driven by `run`. Each puzzle fades in, so that a change between similar ones is visible. */
export function LiveStage({ challenge, run }: LiveStageProps): ReactNode {
  // A blackout stage is one touch area. Android drops all touches while a finger rests on an unmounted view.
  const stageKey = useRunState(run, (state) => (challenge.blackout ? 0 : state.stageKey));
  const fromOpacity = challenge.quickFire ? 1 : 0.35;
  return (
    <Appear key={stageKey} fromScale={1} fromOpacity={fromOpacity} durationMs={160} style={layout.fill}>
      <ConnectedStage challenge={challenge} run={run} />
    </Appear>
  );
}
