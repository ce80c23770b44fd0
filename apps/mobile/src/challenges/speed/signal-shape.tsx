import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { SIGNAL_HUES } from '@/theme/tokens';

import type { Signal } from './rules';

// A square this much narrower has the circle's area.
const SQUARE_SHARE = 0.886;

export function signalOutline(signal: Signal, size: number): ViewStyle {
  const side = signal === 'cyan' ? size : Math.round(size * SQUARE_SHARE);
  return { width: side, height: side, borderRadius: side / (signal === 'cyan' ? 2 : 10) };
}

interface SignalShapeProps {
  signal: Signal;
  size: number;
  testID?: string;
}

export function SignalShape({ signal, size, testID }: SignalShapeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      testID={testID}
      role="img"
      aria-label={t(`speed.${signal}.name`)}
      style={[signalOutline(signal, size), { backgroundColor: SIGNAL_HUES[signal] }]}
    />
  );
}
