import type { CategoryId } from '@/rules/categories';
import type { Session } from '@/rules/session';

import type { Thunk } from './store';

/** A category's latest sessions, oldest first. */
export function loadLatestSessions(_categoryId: CategoryId, _limit: number): Thunk<Promise<Session[]>> {
  return async () => [];
}
