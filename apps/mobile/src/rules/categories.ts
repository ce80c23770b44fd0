export const CATEGORY_IDS = [
  'memory',
  'logic',
  'attention',
  'speed',
  'numeric',
  'language',
  'patterns',
  'flexibility',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export const TOP_LEVEL = 10;

export const LEVEL_NUMBERS: number[] = Array.from({ length: TOP_LEVEL }, (_, index) => index + 1);

export interface LevelRef {
  categoryId: CategoryId;
  level: number;
}

export function freeMaxLevel(categoryId: CategoryId): number {
  return categoryId === 'memory' || categoryId === 'logic' ? 3 : 0;
}
