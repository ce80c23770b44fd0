import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { usePalette } from '@/theme/scheme';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { PictureProps } from '../challenge';
import { BoardMarks, ShapeBoard } from './board';
import type { AttentionTrial } from './rules';
import { getOutlinePath, rotateVertices } from './shapes';
import { Silhouette } from './silhouette';

const DIAL_RADIUS = 19.5;

interface CloseUpProps extends Pick<AttentionTrial, 'shape' | 'angle' | 'turn'> {
  label: string;
}

/** One shape enlarged, with a line at `angle` and a sector that spans `turn`. */
function CloseUp({ shape, angle, turn, label }: CloseUpProps): ReactNode {
  const { attention, ink } = usePalette();
  const [from, to] = [angle, angle + turn].map((degrees) => rotateVertices([[0, -DIAL_RADIUS]], degrees));
  return (
    <View style={[layout.fill, styles.closeUp]}>
      <View style={styles.dial}>
        <Silhouette path={getOutlinePath(shape, angle + turn)} color={attention}>
          <Path
            d={`M0,0L${from}A${DIAL_RADIUS},${DIAL_RADIUS} 0 0 ${Number(turn > 0)} ${to}Z`}
            fill={ink}
            fillOpacity={0.2}
            stroke={ink}
            strokeWidth={0.6}
            strokeLinejoin="round"
          />
        </Silhouette>
      </View>
      <Text variant="caption" color="muted" align="center" maxScale={1.2}>
        {label}
      </Text>
    </View>
  );
}

export function AttentionPicture({ trial, answer }: PictureProps<AttentionTrial, number>): ReactNode {
  const { t } = useTranslation();
  const { isCompact, sizeScale } = useWindowClass();
  const { shape, angle, turn } = trial;
  return (
    <View aria-hidden style={[styles.picture, { maxWidth: isCompact ? 210 : 280 * sizeScale }]}>
      <View style={styles.board}>
        <ShapeBoard trial={trial} />
        <BoardMarks trial={trial} answer={answer} />
      </View>
      <View style={styles.pair}>
        <CloseUp shape={shape} angle={angle} turn={0} label={t('attention.others')} />
        <CloseUp shape={shape} angle={angle} turn={turn} label={t('attention.turned')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', alignSelf: 'center', gap: space.md },
  board: { width: '100%', aspectRatio: 1 },
  pair: { flexDirection: 'row', gap: space.sm },
  closeUp: { alignItems: 'center', gap: space.xs },
  dial: { width: 96, height: 96 },
});
