import { useEffect, useState } from 'react';

import type { CategoryId } from '@/rules/categories';
import type { Session } from '@/rules/session';
import { loadLatestSessions } from '@/state/history';
import { useAppSelector, useAppDispatch } from '@/state/hooks';

const MOST_LOADED = 100;

interface LatestSessions {
  /** Oldest first; null until they are read. */
  sessions: Session[] | null;
  failed: boolean;
  retry(): void;
}

export function useLatestSessions(categoryId: CategoryId): LatestSessions {
  const dispatch = useAppDispatch();
  // The records change whenever the history does.
  const records = useAppSelector((state) => state.records);
  const [sessions, setSessions] = useState<Session[] | null>(null);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed)
      dispatch(loadLatestSessions(categoryId, MOST_LOADED)).then(setSessions, () => setFailed(true));
  }, [dispatch, categoryId, records, failed]);
  return { sessions, failed, retry: () => setFailed(false) };
}
