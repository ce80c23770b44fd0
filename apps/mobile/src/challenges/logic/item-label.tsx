import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { withOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';

import { ITEM_LOOKS } from './item-looks';
import type { ItemId } from './items';
import { formatItemName } from './wording';

export const NAME_MAX_SCALE = 1.2;

export function ItemIcon({ item, size }: { item: ItemId; size: number }): ReactNode {
  const { icon, color } = ITEM_LOOKS[item];
  return <Icon icon={icon} color={color} fill={withOpacity(usePalette()[color], 0.2)} size={size} />;
}

export interface TileSize {
  height: number;
  showsName: boolean;
}

/** The content of a tile in a slot or in the tray. */
export function ItemLabel({ item, size }: { item: ItemId; size: TileSize }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ItemIcon item={item} size={Math.round(size.height * (size.showsName ? 0.44 : 0.52))} />
      {size.showsName && (
        <Text variant="micro" bold align="center" maxScale={NAME_MAX_SCALE}>
          {formatItemName(t, item)}
        </Text>
      )}
    </>
  );
}
