import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { layout } from '@/components/layout';
import { withOpacity } from '@/theme/colors';
import { GAME_COLORS, SIGNAL_HUES } from '@/theme/tokens';

import type { Signal } from './rules';

// A square whose side is this fraction of a circle's diameter has the circle's area.
const SQUARE_SIDE_RATIO = 0.886;
const BOLT_COLOR = GAME_COLORS.speed.dark;

export function getSignalOutline(signal: Signal, size: number): ViewStyle {
  const side = Math.round(signal === 'cyan' ? size : size * SQUARE_SIDE_RATIO);
  return { width: side, height: side, borderRadius: side / (signal === 'cyan' ? 2 : 10) };
}

interface SignalShapeProps {
  signal: Signal;
  size: number;
  testID?: string;
}

export function SignalShape({ signal, size, testID }: SignalShapeProps): ReactNode {
  const { t } = useTranslation();
  const color = SIGNAL_HUES[signal];
  const boxShadow = [{ offsetX: 0, offsetY: 0, blurRadius: size / 3, color: withOpacity(color, 0.45) }];
  return (
    <View
      testID={testID}
      role="img"
      aria-label={t(`speed.${signal}.name`)}
      style={[layout.centered, getSignalOutline(signal, size), { backgroundColor: color, boxShadow }]}
    >
      {signal === 'cyan' && <Zap color={BOLT_COLOR} fill={BOLT_COLOR} size={size / 2} />}
    </View>
  );
}
