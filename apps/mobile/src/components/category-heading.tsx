import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CategoryId } from '@/rules/categories';

import { CATEGORY_ICONS } from './category-icons';
import { IconTile } from './ui/icon';
import { layout } from './layout';
import { Text } from './ui/text';
import { useIsNarrow } from './use-is-narrow';

export function CategoryHeading({ categoryId }: { categoryId: CategoryId }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View style={layout.row}>
      {!isNarrow && <IconTile icon={CATEGORY_ICONS[categoryId]} color={categoryId} size={60} />}
      <View style={layout.fill}>
        <Text role="heading" variant="title">
          {t(`categories.${categoryId}.name`)}
        </Text>
        <Text variant="caption" color="muted">
          {t(`categories.${categoryId}.tagline`)}
        </Text>
      </View>
    </View>
  );
}
