import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Challenge } from '@/challenges/challenge';
import { Appear } from '@/components/appear';
import { layout } from '@/components/layout';

import type { Run, RunState } from './run';

export interface LiveRun {
  challenge: Challenge;
  run: Run;
  state: RunState;
}

/** A game's stage, wired to a run. Each trial eases in, so that two alike still visibly change over. */
export function LiveStage({ challenge: { Stage }, run, state }: LiveRun): ReactNode {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <Appear key={state.serial} fromScale={1} fromOpacity={0.35} durationMs={160} style={layout.fill}>
        <Stage
          trial={state.round.trial}
          moment={state.moment}
          hintCount={0}
          restartReason={null}
          onAnswer={run.answer}
          onCue={run.cue}
        />
      </Appear>
    </GestureHandlerRootView>
  );
}
