import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Glyph } from './glyph';
import { layout } from './layout';
import { Txt } from './txt';

export function PremiumTag(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.tightRow}>
      <Glyph icon={Lock} color="muted" size={13} />
      <Txt variant="micro" color="muted">
        {t('common.premium')}
      </Txt>
    </View>
  );
}
