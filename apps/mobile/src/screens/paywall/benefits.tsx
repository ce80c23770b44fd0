import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

const BENEFIT_IDS = ['levels', 'payment', 'noAds'] as const;

export function Benefits(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useWindowClass();
  return (
    <View style={isCompact ? styles.compactList : styles.list}>
      {BENEFIT_IDS.map((id) => (
        <View key={id} style={[layout.row, styles.benefit]}>
          <Icon icon="circle-check" color="good" size={isCompact ? 18 : 22} />
          <Text variant={isCompact ? 'caption' : 'body'} style={layout.fill}>
            {t(`paywall.perks.${id}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: space.xs },
  compactList: { gap: 2 },
  benefit: { gap: space.sm },
});
