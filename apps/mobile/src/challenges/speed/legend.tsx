import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { SIGNALS } from './rules';
import { SignalShape } from './signal-shape';

export function SignalLegend(): ReactNode {
  const { t } = useTranslation();
  const { sizeScale } = useWindowClass();
  return (
    <View style={styles.legend}>
      {SIGNALS.map((signal) => (
        <View key={signal} accessible style={[layout.tightRow, styles.entry]}>
          <SignalShape signal={signal} size={22 * sizeScale} />
          <Text variant="label" color="muted" maxScale={1.2} style={layout.shrink}>
            {t(`speed.${signal}.action`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xl,
    rowGap: space.xs,
  },
  entry: { gap: space.sm },
});
