import { nanoid } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { Session } from '@/rules/session';

import { countSchema } from './fields';
import { latestEndMs, rowSchema, toRow, type SessionRow } from './session-rows';
import type { RecordType, Shelf } from './shelf';

const PAGE_ROWS = 100;
// Rows that stay in the head when a page is sealed, so that a repeated or unfinished save needs no page.
const KEPT_ROWS = 20;

const rowsSchema = v.array(rowSchema);

/** Names one state of the history. */
export const stampSchema = v.object({
  /** When progress was last reset, in milliseconds; 0 if it never was. */
  resetAt: countSchema,
  /** Changes with anything but play: a reset, an import or a repair. */
  edition: v.string(),
  /** Rises by one with each session added. */
  count: countSchema,
});

const headSchema = v.object({
  stamp: stampSchema,
  /** For each sealed page, when its latest session ended. */
  pages: v.array(v.number()),
  recent: rowsSchema,
});

export type Stamp = v.InferOutput<typeof stampSchema>;

/** The record whose one write commits a session, a reset or an import. */
export type HistoryHead = v.InferOutput<typeof headSchema>;

const HEAD: RecordType<HistoryHead> = { name: 'sessions', version: 1, schema: headSchema };

function pageType(resetAt: number, index: number): RecordType<SessionRow[]> {
  return { name: `sessions.${resetAt}.${index}`, version: 1, schema: rowsSchema };
}

async function pagesOn(shelf: Shelf): Promise<{ name: string; resetAt: number; index: number }[]> {
  return (await shelf.names()).flatMap((name) => {
    const match = /^sessions\.(\d+)\.(\d+)$/.exec(name);
    return match ? [{ name, resetAt: Number(match[1]), index: Number(match[2]) }] : [];
  });
}

export async function readPage(shelf: Shelf, resetAt: number, index: number): Promise<SessionRow[]> {
  return (await shelf.read(pageType(resetAt, index))) ?? [];
}

/** Where there is no head, at first launch or after damage, one is made from the pages that are left. */
export async function readHead(shelf: Shelf): Promise<HistoryHead> {
  const stored = await shelf.read(HEAD);
  if (stored) return stored;

  const found = await pagesOn(shelf);
  const resetAt = Math.max(0, ...found.map((page) => page.resetAt));
  const head = emptyHead(resetAt);
  const last = Math.max(-1, ...found.filter((page) => page.resetAt === resetAt).map(({ index }) => index));
  for (let index = 0; index <= last; index += 1) {
    head.pages.push(latestEndMs(await readPage(shelf, resetAt, index)));
  }
  await shelf.write(HEAD, head);
  return head;
}

function emptyHead(resetAt: number): HistoryHead {
  return { stamp: { resetAt, edition: nanoid(8), count: 0 }, pages: [], recent: [] };
}

/** Pages are written before the head that lists them, so they count for nothing until it is. */
async function append(
  shelf: Shelf,
  head: HistoryHead,
  sessions: readonly Session[],
  edition: string,
): Promise<void> {
  if (sessions.length === 0) return;
  const { resetAt, count } = head.stamp;
  const rows = head.recent.concat(sessions.map(toRow));
  const pages = [...head.pages];
  let sealed = 0;
  for (; rows.length - sealed >= PAGE_ROWS + KEPT_ROWS; sealed += PAGE_ROWS) {
    const page = rows.slice(sealed, sealed + PAGE_ROWS);
    await shelf.write(pageType(resetAt, pages.length), page);
    pages.push(latestEndMs(page));
  }
  const stamp = { resetAt, edition, count: count + sessions.length };
  await shelf.write(HEAD, { stamp, pages, recent: rows.slice(sealed) });
}

/** A write can report failure and still take effect, so a session thought unsaved may be in the head. */
export function absentFrom(head: HistoryHead, sessions: readonly Session[]): Session[] {
  return sessions.filter((session) => !head.recent.some(([id]) => id === session.id));
}

export function commitPlay(shelf: Shelf, head: HistoryHead, sessions: readonly Session[]): Promise<void> {
  return append(shelf, head, absentFrom(head, sessions), head.stamp.edition);
}

export function commitImport(shelf: Shelf, head: HistoryHead, sessions: readonly Session[]): Promise<void> {
  return append(shelf, head, sessions, nanoid(8));
}

export function commitReset(shelf: Shelf, head: HistoryHead): Promise<void> {
  return shelf.write(HEAD, emptyHead(Math.max(Date.now(), head.stamp.resetAt + 1)));
}

/** Removes what a reset or an unfinished import left behind. */
export async function dropUnlistedPages(shelf: Shelf): Promise<void> {
  const found = await pagesOn(shelf);
  const { stamp, pages } = await readHead(shelf);
  for (const { name, resetAt, index } of found) {
    if (resetAt !== stamp.resetAt || index >= pages.length) await shelf.remove(name);
  }
}
