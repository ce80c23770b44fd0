import type { CategoryId } from '@/rules/categories';

/** Anonymous counts of sessions played. */
export interface Usage {
  count(categoryId: CategoryId): void;
}

/** No collector is wired, so nothing is counted. */
export const noUsage: Usage = { count: () => {} };
