import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Announced } from '@/components/announced';
import { MARK_LOOKS } from '@/components/ui/choice-button';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { SchemeContext } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { PALETTES, radius, SIGNAL_HUES, space } from '@/theme/tokens';

import type { StageProps } from '../challenge';
import { Ripple } from './ripple';
import { SIGNALS, type Signal, type SpeedTrial } from './rules';
import { signalOutline, SignalShape } from './signal-shape';
import { TouchArea } from './touch-area';

const NIGHT = PALETTES.dark;
const LARGEST_SIGNAL = 184;
const SIGNAL_SHARE_OF_WIDTH = 0.47;
const SIGHT_RINGS = [
  { scale: 1.32, opacity: 1 },
  { scale: 1.64, opacity: 0.5 },
];

function Legend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrap, styles.legend]}>
      {SIGNALS.map((signal) => (
        <View key={signal} accessible style={[layout.tightRow, styles.entry]}>
          <SignalShape signal={signal} size={14} />
          <Text variant="caption" bold color="muted" maxScale={1.3} style={layout.shrink}>
            {t(`speed.${signal}.action`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The outline that a signal leaves behind, holding a tick or a cross. */
function Afterimage({
  signal,
  size,
  correct,
}: {
  signal: Signal;
  size: number;
  correct: boolean;
}): ReactNode {
  const { icon, color } = MARK_LOOKS[correct ? 'right' : 'wrong'];
  const tint = { borderColor: NIGHT[color], backgroundColor: withOpacity(NIGHT[color]) };
  return (
    <>
      {correct && signal === 'cyan' && <Ripple size={size} color={SIGNAL_HUES.cyan} />}
      <View style={[layout.centered, styles.afterimage, signalOutline(signal, size), tint]}>
        <Icon icon={icon} color={color} size={size / 3} />
      </View>
    </>
  );
}

export function SpeedStage({
  trial: { signal },
  moment,
  onAnswer,
}: StageProps<SpeedTrial, 'tap'>): ReactNode {
  const { t } = useTranslation();
  const size = Math.min(Math.round(useWindowDimensions().width * SIGNAL_SHARE_OF_WIDTH), LARGEST_SIGNAL);
  const [earlyTouches, setEarlyTouches] = useState(0);
  const waiting = moment.phase === 'step';
  const showing = moment.phase === 'answer';

  function touch(): void {
    // The runner decides whether it counts: it knows the phase before this render does.
    onAnswer('tap', performance.now());
    if (waiting) setEarlyTouches((count) => count + 1);
  }

  return (
    <SchemeContext value="dark">
      <View style={[layout.fill, styles.stage]}>
        <View style={[layout.fill, layout.centered]}>
          {SIGHT_RINGS.map(({ scale, opacity }) => (
            <View key={scale} style={[styles.ring, { width: size * scale, height: size * scale, opacity }]} />
          ))}
          {waiting && <View style={styles.dot} />}
          {waiting && earlyTouches > 0 && (
            <>
              <Ripple key={earlyTouches} size={space.xl} color={NIGHT.muted} />
              <Text variant="caption" color="muted" align="center" maxScale={1.3} style={styles.early}>
                {t('speed.early')}
              </Text>
            </>
          )}
          <Announced role="alert" message={showing ? t(`speed.${signal}.name`) : null}>
            {showing && <SignalShape testID={`signal-${signal}`} signal={signal} size={size} />}
          </Announced>
          {moment.phase === 'verdict' && <Afterimage signal={signal} size={size} correct={moment.correct} />}
        </View>
        <Legend />
        <TouchArea onTouch={touch} />
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  stage: {
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: NIGHT.line,
    backgroundColor: NIGHT.page,
  },
  ring: { position: 'absolute', borderRadius: radius.pill, borderWidth: 2, borderColor: NIGHT.line },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill, backgroundColor: NIGHT.muted },
  early: { position: 'absolute', top: '50%', marginTop: space.xl },
  afterimage: { borderWidth: 3 },
  legend: { justifyContent: 'center', gap: space.sm },
  entry: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: NIGHT.card,
  },
});
