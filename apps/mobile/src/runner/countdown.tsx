import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { Appear } from '@/components/appear';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { radius, space, type ColorName } from '@/theme/tokens';

export function Countdown({ seconds, hue }: { seconds: number; hue: ColorName }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View testID="countdown" style={[layout.fill, layout.centered, styles.stack]}>
      <Announced message={String(seconds)}>
        <Appear
          key={seconds}
          fromScale={0.7}
          fromOpacity={0.4}
          style={[layout.centered, styles.disc, { backgroundColor: withOpacity(palette[hue]) }]}
        >
          <Text variant="hero" color={hue}>
            {seconds}
          </Text>
        </Appear>
      </Announced>
      <Text variant="heading" align="center">
        {t('play.getReady')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xl, paddingBottom: 2 * space.xxl },
  disc: { width: 136, height: 136, borderRadius: radius.pill },
});
