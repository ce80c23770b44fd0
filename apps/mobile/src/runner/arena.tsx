import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import Pause from 'lucide-react-native/icons/pause';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/layout';
import { Button } from '@/components/ui/button';
import { SchemeContext } from '@/theme/scheme';
import { PALETTES, space, type ColorName } from '@/theme/tokens';

import { Fuse } from './bars';
import { Countdown } from './countdown';
import { LiveStage, type LiveRun } from './live-stage';
import { PauseCover, type WayOut } from './pause-cover';
import { Solution } from './solution';
import { useAutoPause } from './use-auto-pause';
import { VerdictLine } from './verdict-line';

interface ArenaProps extends LiveRun {
  hue: ColorName;
  caption: string;
  wayOut: WayOut;
  /** What stands beside the pause button. */
  children: ReactNode;
}

function Scene({ challenge, run, state, hue }: LiveRun & { hue: ColorName }): ReactNode {
  const { t } = useTranslation();
  if (state.countdown > 0) return <Countdown seconds={state.countdown} hue={hue} />;
  if (!state.explaining) return <LiveStage challenge={challenge} run={run} state={state} />;
  return (
    <>
      <ScrollView tabIndex={0}>
        <Solution challenge={challenge} title={t('howTo.notQuite')} {...state.explaining} />
      </ScrollView>
      <Button label={t('common.next')} onPress={run.proceed} />
    </>
  );
}

/** The full-screen frame of a session or of Practice. It starts the run. */
export function Arena({ challenge, run, state, hue, caption, wayOut, children }: ArenaProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const surrounding = use(SchemeContext);
  const scheme = challenge.blackout ? 'dark' : surrounding;
  const { paused, moment, round } = state;
  const burning = state.countdown === 0 && moment.phase === 'answer' && !paused && !challenge.blackout;

  useEffect(() => run.start(), [run]);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAutoPause(run.pause);

  return (
    <SchemeContext value={scheme}>
      {challenge.blackout && <StatusBar style="light" />}
      <View
        style={[
          layout.fill,
          { backgroundColor: PALETTES[scheme].page, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={[layout.fill, layout.column, styles.frame, paused && layout.hidden]}>
          <View>
            <View style={layout.row}>
              <IconButton testID="pause" icon={Pause} label={t('play.pause')} onPress={run.pause} />
              {children}
            </View>
            <VerdictLine state={state} caption={caption} />
            {burning && round.timeLimitMs !== null && (
              <Fuse limitMs={round.timeLimitMs} spentMs={state.spentMs} />
            )}
          </View>
          <Scene challenge={challenge} run={run} state={state} hue={hue} />
        </View>
        {paused && <PauseCover hue={hue} wayOut={wayOut} onResume={run.resume} />}
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm, paddingTop: space.md, paddingBottom: space.lg },
});
