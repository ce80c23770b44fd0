import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { useTranslation } from '@/i18n/use-translation';
import { withOpacity } from '@/theme/colors';
import { GAME_COLORS, SIGNAL_HUES } from '@/theme/tokens';

import type { Signal } from './rules';
import { getSignalOutline } from './signal-outline';

const BOLT_COLOR = GAME_COLORS.speed.dark;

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
