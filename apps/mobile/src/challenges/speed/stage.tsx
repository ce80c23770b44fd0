import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { TouchTarget } from '@/components/ui/touch-target';
import { useTranslation } from '@/i18n/use-translation';
import { withOpacity } from '@/theme/colors';
import { GAME_COLORS, PALETTES, radius, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { StageProps } from '../challenge';
import { SignalLegend } from './legend';
import type { SpeedTrial } from './rules';
import { SignalShape } from './signal-shape';
import { SignalVerdict } from './signal-verdict';

const MAX_SIGNAL_SIZE = 176;
/** The field's longest side, in signal sizes. It keeps a level about as hard in every window. */
const MAX_FIELD_SCALE = 3;
const RING_COLOR = GAME_COLORS.speed.light;
const RINGS = [
  { scale: 1.3, borderWidth: 3, opacity: 0.9 },
  { scale: 1.7, borderWidth: 2, opacity: 0.6 },
  { scale: 2.1, borderWidth: 1.5, opacity: 0.35 },
];

function useSignalSize(): number {
  const { width, height } = useWindowDimensions();
  const { sizeScale } = useWindowClass();
  return Math.round(Math.min(0.4 * width, 0.27 * height, MAX_SIGNAL_SIZE * sizeScale));
}

/** Positions a square of side `size` so that it touches the field's edge at an offset of -1 or 1. */
function getPositionStyle({ x, y }: SpeedTrial['offset'], size: number): ViewStyle {
  const [left, top] = [(x + 1) / 2, (y + 1) / 2];
  return {
    position: 'absolute',
    width: size,
    height: size,
    left: `${100 * left}%`,
    top: `${100 * top}%`,
    marginLeft: -size * left,
    marginTop: -size * top,
  };
}

function FocusRings({ size }: { size: number }): ReactNode {
  return RINGS.map(({ scale, ...style }) => (
    <View key={scale} style={[styles.ring, style, { width: size * scale, height: size * scale }]} />
  ));
}

/** The fixation point, or the reason why the wait started again. */
function WaitPrompt({ restartReason }: Pick<StageProps, 'restartReason'>): ReactNode {
  const { t } = useTranslation();
  const message = restartReason && t(restartReason === 'pause' ? 'speed.reshuffled' : 'speed.early');
  return (
    <Announced message={message}>
      {message ? (
        <Text
          variant="heading"
          color={restartReason === 'pause' ? 'ink' : 'warn'}
          align="center"
          maxScale={1.2}
        >
          {message}
        </Text>
      ) : (
        <View style={styles.fixationPoint} />
      )}
    </Announced>
  );
}

export function SpeedStage({
  trial,
  moment,
  restartReason,
  onAnswer,
}: StageProps<SpeedTrial, 'tap'>): ReactNode {
  const { t } = useTranslation();
  const size = useSignalSize();
  const { signal, offset, scale } = trial;
  const isSignalShown = moment.phase === 'answer';
  const maxFieldSide = size * MAX_FIELD_SCALE;

  return (
    <View style={[layout.fill, layout.centered, styles.stage]}>
      <View style={[layout.centered, styles.field, { maxWidth: maxFieldSide, maxHeight: maxFieldSide }]}>
        <FocusRings size={size} />
        {moment.phase === 'step' && <WaitPrompt restartReason={restartReason} />}
        <Announced
          role="alert"
          message={isSignalShown ? t(`speed.${signal}.name`) : null}
          style={[layout.centered, getPositionStyle(offset, size)]}
        >
          {isSignalShown && <SignalShape testID={`signal-${signal}`} signal={signal} size={size * scale} />}
          {moment.phase === 'verdict' && (
            <SignalVerdict
              signal={signal}
              size={size}
              correct={moment.correct}
              reactionMs={moment.reactionMs}
            />
          )}
        </Announced>
      </View>
      <SignalLegend />
      {/* The runner decides from the timestamp whether a tap is early, so the target is never disabled. */}
      <TouchTarget
        tapsOnTouchDown
        testID="touch-area"
        aria-label={t('speed.touchArea')}
        onTap={(touchTimeMs) => onAnswer('tap', touchTimeMs)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.sm, padding: space.md },
  field: { flex: 1, width: '100%' },
  ring: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderColor: RING_COLOR,
    backgroundColor: withOpacity(RING_COLOR, 0.14),
  },
  fixationPoint: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: PALETTES.dark.muted },
});
