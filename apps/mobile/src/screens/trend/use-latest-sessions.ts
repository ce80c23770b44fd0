import { useEffect, useState } from 'react';

import type { CategoryId } from '@/rules/categories';
import type { DayKey } from '@/rules/dates';
import type { Session } from '@/rules/session';
import { loadLatestSessions } from '@/state/history';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

interface SessionQuery {
  categoryId: CategoryId;
  /** By default, any level. */
  level?: number;
  limit: number;
  /** Sessions with a later date are omitted. */
  today: DayKey;
}

interface LatestSessions {
  /** In order of play. Until the query resolves, they are the previous query's, or none. */
  sessions: Session[];
  hasFailed: boolean;
  retry(): void;
}

export function useLatestSessions({ categoryId, level, limit, today }: SessionQuery): LatestSessions {
  const dispatch = useAppDispatch();
  // The records change whenever the history does.
  const records = useAppSelector((state) => state.records);
  const [sessions, setSessions] = useState<Session[]>([]);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (hasFailed) return;
    const isMatch = (session: Session): boolean =>
      session.date <= today && (level === undefined || session.level === level);
    dispatch(loadLatestSessions({ categoryId, limit, isMatch })).then(setSessions, () => setHasFailed(true));
  }, [dispatch, categoryId, level, limit, today, records, hasFailed]);
  return { sessions, hasFailed, retry: () => setHasFailed(false) };
}
