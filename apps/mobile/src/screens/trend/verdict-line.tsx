import Equal from 'lucide-react-native/icons/equal';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import type { TrendVerdict } from '@/rules/rating-trend';

const VERDICT_ICONS = {
  improving: { icon: TrendingUp, color: 'good' },
  declining: { icon: TrendingDown, color: 'warn' },
  steady: { icon: Equal, color: 'muted' },
  placement: { icon: Hourglass, color: 'muted' },
  inactive: { icon: Hourglass, color: 'muted' },
} as const;

export function VerdictLine({
  verdict,
  text,
  testID,
}: {
  verdict: TrendVerdict;
  text: string;
  testID: string;
}): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={layout.row}>
      {!isNarrow && <IconTile {...VERDICT_ICONS[verdict]} size={32} />}
      <Text testID={testID} variant="label" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}
