import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CategoryId } from '@/rules/categories';

import { CATEGORY_ICONS } from './category-icons';
import { Emblem } from './glyph';
import { layout } from './layout';
import { Txt } from './txt';
import { useCramped } from './use-cramped';

export function CategoryHeading({ categoryId }: { categoryId: CategoryId }): ReactNode {
  const { t } = useTranslation();
  const cramped = useCramped();
  return (
    <View style={layout.row}>
      {!cramped && <Emblem icon={CATEGORY_ICONS[categoryId]} color={categoryId} size={60} />}
      <View style={layout.fill}>
        <Txt role="heading" variant="title">
          {t(`categories.${categoryId}.name`)}
        </Txt>
        <Txt variant="caption" color="muted">
          {t(`categories.${categoryId}.tagline`)}
        </Txt>
      </View>
    </View>
  );
}
