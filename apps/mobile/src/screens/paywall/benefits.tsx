import HandCoins from 'lucide-react-native/icons/hand-coins';
import Layers from 'lucide-react-native/icons/layers';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow, RowGroup } from '@/components/icon-row';

const BENEFITS = [
  { id: 'games', icon: Shapes },
  { id: 'levels', icon: Layers },
  { id: 'payment', icon: HandCoins },
] as const;

export function Benefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {BENEFITS.map(({ id, icon }) => (
        <IconRow
          key={id}
          icon={icon}
          title={t(`paywall.benefits.${id}.title`)}
          detail={t(`paywall.benefits.${id}.detail`)}
        />
      ))}
    </RowGroup>
  );
}
