import type { CategoryId } from '@/rules/categories';
import type { Session } from '@/rules/session';

import { readPage, type HistoryHead } from './history-head';
import { decodeCategoryRows, fromRow } from './session-rows';
import type { Shelf } from './shelf';

/** Hears how far a long job has come, from 0 to 1. The job waits for it, which lets the screen draw. */
export type OnHeadway = (fraction: number) => Promise<void> | void;

/** Shares a job's headway between its two steps. */
export function inHalves(onHeadway?: OnHeadway): [OnHeadway, OnHeadway] {
  return [(fraction) => onHeadway?.(fraction / 2), (fraction) => onHeadway?.((1 + fraction) / 2)];
}

/** Each session once, oldest first. */
export function inOrderOfPlay(sessions: readonly Session[]): Session[] {
  const distinct = [...new Map(sessions.map((session) => [session.id, session])).values()];
  return distinct.sort((a, b) => Number(a.endedAt > b.endedAt) - Number(a.endedAt < b.endedAt));
}

export async function readAllSessions(
  shelf: Shelf,
  { stamp, pages, recent }: HistoryHead,
  onHeadway?: OnHeadway,
): Promise<Session[]> {
  const sessions: Session[] = [];
  for (let index = 0; index < pages.length; index += 1) {
    await onHeadway?.(index / pages.length);
    sessions.push(...(await readPage(shelf, stamp.resetAt, index)).map(fromRow));
  }
  return inOrderOfPlay(sessions.concat(recent.map(fromRow)));
}

/** Holds a category's latest `limit` sessions, and may hold more. */
export async function readLatestSessions(
  shelf: Shelf,
  { stamp, pages, recent }: HistoryHead,
  categoryId: CategoryId,
  limit: number,
): Promise<Session[]> {
  const found = decodeCategoryRows(recent, categoryId);
  // An import can put old sessions on a late page.
  const newestFirst = [...pages.keys()].sort((a, b) => pages[b] - pages[a] || b - a);
  for (const index of newestFirst) {
    const pageEnd = new Date(pages[index]).toISOString();
    if (found.filter(({ endedAt }) => endedAt >= pageEnd).length >= limit) break;
    found.unshift(...decodeCategoryRows(await readPage(shelf, stamp.resetAt, index), categoryId));
  }
  return found;
}
