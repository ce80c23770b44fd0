import type { CategoryId, LevelRef } from '@/rules/categories';
import { accessTo, highestPlayable, type LevelAccess } from '@/rules/levels';

import type { RootState } from './store';

export function selectAccess({ records, entitlement }: RootState, ref: LevelRef): LevelAccess {
  return accessTo(records.levels, entitlement.premium, ref);
}

export function selectHighestPlayable({ records, entitlement }: RootState, categoryId: CategoryId): number {
  return highestPlayable(records.levels, entitlement.premium, categoryId);
}
