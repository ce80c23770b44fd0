import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';

import type { LevelRef } from '@/rules/categories';

/** `from` tells Play that the game was just taught, or tells Result to lead on through the circuit. */
export function getPlayHref(
  { categoryId, level }: LevelRef,
  from?: 'lesson' | 'circuit',
  pace?: 'relaxed',
): Href {
  return {
    pathname: '/play/[id]/[level]',
    params: { id: categoryId, level, ...(from && { from }), ...(pace && { pace }) },
  };
}

/** "Memory · Level 3" */
export function formatLevelTitle(t: TFunction, { categoryId, level }: LevelRef): string {
  return t('common.categoryLevel', { category: t(`categories.${categoryId}.name`), level });
}
