import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { Announced } from '@/components/announced';
import { Appear } from '@/components/appear';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { space, type ColorName } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { CountdownScene, type CountdownFact } from './countdown';
import { ExplanationScene } from './explanation-scene';
import { GameSurface } from './game-surface';
import { LiveStage } from './live-stage';
import { PauseSheet, type PauseOptions } from './pause-sheet';
import { RunHeader, type RunHeaderProps } from './run-header';
import { useAutoPause } from './use-auto-pause';
import { useRunState } from './use-run';

function LeadIn({ hue }: { hue: ColorName }): ReactNode {
  const { t } = useTranslation();
  return (
    <Announced
      testID="lead-in"
      message={t('play.getReady')}
      style={[layout.fill, layout.centered, layout.column, layout.transient]}
    >
      <Appear fromScale={0.7} fromOpacity={1}>
        <Text variant="title" color={hue} align="center">
          {t('play.getReady')}
        </Text>
      </Appear>
    </Announced>
  );
}

interface SessionLayoutProps extends Omit<RunHeaderProps, 'caption'> {
  /** Such as "Logic · Level 6". */
  title: string;
  facts: CountdownFact[];
  pauseOptions: PauseOptions;
}

/** The screen of a level, Practice or Endless. */
export function SessionLayout({ title, facts, pauseOptions, ...headerProps }: SessionLayoutProps): ReactNode {
  const { categoryId, run } = headerProps;
  const challenge = CHALLENGES[categoryId];
  const { isCompact } = useWindowClass();
  const isFocused = useIsFocused();
  const scene = useRunState(run, (state) => state.scene);
  const status = useRunState(run, (state) => state.status);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAutoPause(run);

  const isInColumn = scene === 'explanation' || (scene === 'trial' && !challenge.blackout);
  return (
    <GameSurface categoryId={categoryId}>
      {/* A pause hides the stage without unmounting it, so that it keeps its state. */}
      <View style={[layout.fill, status === 'paused' && layout.hidden]}>
        <RunHeader {...headerProps} caption={scene === 'countdown' ? '' : title} />
        {status === 'resuming' && <LeadIn hue={categoryId} />}
        <View
          style={[
            layout.fill,
            isInColumn && [layout.column, isCompact ? styles.compactScene : styles.scene],
            status === 'resuming' && layout.hidden,
            scene === 'countdown' && layout.transient,
          ]}
        >
          {scene === 'countdown' && (
            <CountdownScene categoryId={categoryId} run={run} title={title} facts={facts} />
          )}
          {scene !== 'countdown' && <LiveStage challenge={challenge} run={run} />}
          {scene === 'explanation' && <ExplanationScene challenge={challenge} run={run} />}
        </View>
      </View>
      {status === 'paused' && isFocused && (
        <PauseSheet {...pauseOptions} categoryId={categoryId} onResume={run.resume} />
      )}
    </GameSurface>
  );
}

const styles = StyleSheet.create({
  scene: { paddingBottom: space.lg },
  compactScene: { paddingBottom: space.sm },
});
