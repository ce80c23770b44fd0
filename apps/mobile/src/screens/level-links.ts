import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';

import type { LevelRef } from '@/rules/categories';

export function playHref({ categoryId, level }: LevelRef): Href {
  return `/play/${categoryId}/${level}`;
}

/** "Memory · Level 3" */
export function levelTitle(t: TFunction, { categoryId, level }: LevelRef): string {
  return t('common.categoryLevel', { category: t(`categories.${categoryId}.name`), level });
}
