import { shallowEqual } from 'react-redux';

import type { CategoryId } from '@/rules/categories';
import type { Session } from '@/rules/session';

import type { Thunk } from './store';
import { commitImport, readHead } from './stored/history-head';
import {
  inHalves,
  inOrderOfPlay,
  readAllSessions,
  readLatestSessions,
  type OnHeadway,
} from './stored/history-reading';
import type { Shelf } from './stored/shelf';

/** A category's latest sessions, oldest first. Rejects with a `StorageFault` if they can't be read. */
export function loadLatestSessions(categoryId: CategoryId, limit: number): Thunk<Promise<Session[]>> {
  return (_, getState, { saver }) =>
    saver.inTurn(async (shelf) => {
      const stored = await readLatestSessions(shelf, await readHead(shelf), categoryId, limit);
      const unsaved = getState().saving.unsaved.filter((session) => session.categoryId === categoryId);
      const sessions = inOrderOfPlay(stored.concat(unsaved));
      return sessions.slice(Math.max(0, sessions.length - limit));
    });
}

/** Every session, oldest first. Rejects with a `StorageFault` if any can't be read. */
export function loadAllSessions(onHeadway?: OnHeadway): Thunk<Promise<Session[]>> {
  return (_, getState, { saver }) =>
    saver.inTurn(async (shelf) => {
      const stored = await readAllSessions(shelf, await readHead(shelf), onHeadway);
      return inOrderOfPlay(stored.concat(getState().saving.unsaved));
    });
}

export function notAmong(known: readonly Session[], sessions: readonly Session[]): Session[] {
  const ids = new Set(known.map(({ id }) => id));
  return sessions.filter(({ id }) => !ids.has(id));
}

/** Adds the sessions whose ids are new, and counts them. Rejects with a `StorageFault`, and adds none, if that fails. */
export function mergeSessions(sessions: readonly Session[], onHeadway?: OnHeadway): Thunk<Promise<number>> {
  const [comparing, replaying] = inHalves(onHeadway);
  async function commit(shelf: Shelf): Promise<number> {
    const head = await readHead(shelf);
    const known = await readAllSessions(shelf, head, comparing);
    const added = inOrderOfPlay(notAmong(known, sessions));
    await comparing(1);
    // Reading a long history leaves another tab time to write.
    if (!shallowEqual((await readHead(shelf)).stamp, head.stamp)) return commit(shelf);
    await commitImport(shelf, head, added);
    return added.length;
  }
  return async (_dispatch, _getState, { saver }) => {
    const added = await saver.inTurn(commit);
    await saver.sync({ onHeadway: replaying });
    return added;
  };
}
