import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { getGradientStyle } from '@/components/ui/gradient';
import { Icon } from '@/components/ui/icon';
import { IconCards } from '@/components/ui/icon-cards';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import { selectIsPremium } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { mixColors } from '@/theme/colors';
import { GAME_COLORS, PALETTES } from '@/theme/tokens';

const { dark, lip: darkest } = GAME_COLORS.memory;
const LIP_COLOR = mixColors(darkest, PALETTES.dark.page, 0.5);

/** Opens the Paywall or, for an owner, says thank you. */
export function PremiumCard(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isPremium = useAppSelector(selectIsPremium);
  const linkProps = isPremium ? {} : { testID: 'premium', onPress: () => router.navigate('/paywall') };
  return (
    <Card {...linkProps} accessible lipColor={LIP_COLOR} style={[layout.row, styles.card]}>
      {!isNarrow && <IconCards icon={Crown} size={48} />}
      <View style={layout.fill}>
        <Text variant={isPremium ? 'label' : 'heading'} color="onCover">
          {t(isPremium ? 'paywall.owned' : 'common.premium')}
        </Text>
        <Text variant="caption" color="onCover">
          {t(isPremium ? 'paywall.ownedBody' : 'paywall.title')}
        </Text>
      </View>
      {!isPremium && <Icon icon="chevron-right" color="onCover" size={18} directional />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: dark, ...getGradientStyle(`linear-gradient(120deg, ${darkest} 20%, ${dark})`) },
});
