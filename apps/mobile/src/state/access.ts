import type { CategoryId, LevelRef } from '@/rules/categories';
import { accessTo, highestPlayable, type LevelAccess } from '@/rules/levels';

import type { PlayerState } from './store';

export function selectAccess({ records, entitlement }: PlayerState, ref: LevelRef): LevelAccess {
  return accessTo(records.levels, entitlement.premium, ref);
}

export function selectHighestPlayable({ records, entitlement }: PlayerState, categoryId: CategoryId): number {
  return highestPlayable(records.levels, entitlement.premium, categoryId);
}
