import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';

import { Icon } from './ui/icon';
import { layout } from './layout';
import { Text } from './ui/text';

export function PremiumTag(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.tightRow}>
      <Icon icon={Lock} color="muted" size={13} />
      <Text variant="micro" color="muted">
        {t('common.premium')}
      </Text>
    </View>
  );
}
