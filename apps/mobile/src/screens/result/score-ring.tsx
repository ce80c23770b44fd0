import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { isPass, PASS_MARK, type Session } from '@/rules/session';
import { usePalette } from '@/theme/scheme';

export const RING_FILL_MS = 600;

const SIZE = 208;
const THICKNESS = 14;
const RADIUS = (SIZE - THICKNESS) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const NOTCH = 3;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: THICKNESS, fill: 'none' };

const FillingCircle = Animated.createAnimatedComponent(Circle);

/** Accuracy as a ring that fills, with a notch at the pass mark. */
export function ScoreRing({ session: { accuracy, correct, total } }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { percent } = useLocale();
  const palette = usePalette();
  const filled = useSharedValue(0);
  useEffect(() => filled.set(withTiming(accuracy / 100, { duration: RING_FILL_MS })), [filled, accuracy]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - filled.get()) }));

  return (
    <View style={[layout.centered, styles.ring]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={palette.line} />
          <FillingCircle
            {...RING}
            stroke={isPass(accuracy) ? palette.good : palette.warn}
            strokeLinecap={accuracy > 0 ? 'round' : 'butt'}
            strokeDasharray={LENGTH}
            animatedProps={arc}
          />
          <Circle
            {...RING}
            stroke={palette.page}
            strokeDasharray={[NOTCH, LENGTH]}
            strokeDashoffset={NOTCH - (LENGTH * PASS_MARK) / 100}
          />
        </Svg>
      </View>
      <Text testID="accuracy" variant="hero" align="center" maxScale={1}>
        {percent(accuracy)}
      </Text>
      <Text variant="caption" color="muted" align="center" maxScale={1.2} style={styles.count}>
        {t('result.correctOf', { correct, total })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
  count: { maxWidth: SIZE * 0.66 },
});
