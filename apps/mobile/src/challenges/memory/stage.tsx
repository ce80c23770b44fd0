import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Appear } from '@/components/appear';
import { layout } from '@/components/layout';
import { useTranslation } from '@/i18n/use-translation';

import type { StageProps } from '../challenge';
import { HintText } from '../hint-text';
import { SquareStage } from '../square-stage';
import { LightBoard } from './board';
import { TurnHeading } from './heading';
import { LightPath } from './light-path';
import { countCorrectTaps, getPlayback, type MemoryTrial } from './rules';
import { useTileInput } from './use-tile-input';

export function MemoryStage({
  trial,
  stageKey,
  moment,
  hintCount,
  restartReason,
  onAnswer,
  onCue,
}: StageProps<MemoryTrial, number[]>): ReactNode {
  const { t } = useTranslation();
  const total = trial.strokes.flat().length;
  const playback = moment.phase === 'step' ? getPlayback(trial, moment.stepIndex) : null;
  const isWatching = playback !== null && playback.shownCount < total;
  const [pendingTaps, input] = useTileInput({ trial, stageKey, isEnabled: !isWatching, onAnswer, onCue });
  const answer = moment.phase === 'verdict' ? moment.answer : null;
  const isJudged = answer !== null;
  const taps = answer ?? pendingTaps;
  const correctCount = countCorrectTaps(trial, taps);
  const isPlayersTurn = playback === null || taps.length > 0;

  function getHeadingText(): string {
    if (isJudged && correctCount === total) return t('memory.heading.complete', { total });
    if (isJudged) return t('memory.heading.verdict', { done: correctCount, total });
    if (isPlayersTurn) return t('memory.heading.answer');
    return t(restartReason === 'pause' ? 'memory.heading.replaced' : 'memory.heading.step');
  }

  const heading =
    hintCount > 0 && !isPlayersTurn ? (
      <HintText text={t('memory.hint')} />
    ) : (
      <TurnHeading
        text={getHeadingText()}
        isAnnounced={!isJudged}
        filledCount={isPlayersTurn ? correctCount : playback.shownCount}
        total={total}
      />
    );
  return (
    <SquareStage heading={<View style={layout.transient}>{heading}</View>}>
      <LightBoard
        side={trial.side}
        litTiles={isJudged ? taps.slice(0, correctCount) : [playback?.litTile, taps.at(-1)]}
        input={input}
      />
      {isJudged && (
        <Appear fromScale={1} durationMs={120} style={styles.path}>
          <LightPath trial={trial} lightCount={correctCount} taps={taps} />
        </Appear>
      )}
    </SquareStage>
  );
}

const styles = StyleSheet.create({
  path: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
