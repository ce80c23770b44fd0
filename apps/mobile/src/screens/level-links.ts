import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';

import type { LevelRef } from '@/rules/categories';

/** `from` tells Play that the game was just taught, or tells Result to lead on through the circuit. */
export function playHref({ categoryId, level }: LevelRef, from?: 'lesson' | 'circuit'): Href {
  return from ? `/play/${categoryId}/${level}?from=${from}` : `/play/${categoryId}/${level}`;
}

/** "Memory · Level 3" */
export function levelTitle(t: TFunction, { categoryId, level }: LevelRef): string {
  return t('common.categoryLevel', { category: t(`categories.${categoryId}.name`), level });
}
