import { getCarryover, type Carryover } from './carryover';
import { applySessions, NO_RECORDS, type PlayerRecords } from './records';
import type { Session } from './session';

/** Everything that a player's records are derived from. */
export interface History {
  /** In order of play. */
  sessions: Session[];
  carryover: Carryover | null;
}

export function getOrderMs({ endedAt, orderOffsetMs = 0 }: Session): number {
  return Date.parse(endedAt) + orderOffsetMs;
}

/** Returns each session once, in order of play. */
export function sortSessions(sessions: readonly Session[]): Session[] {
  const entries = new Map(sessions.map((session) => [session.id, { session, orderMs: getOrderMs(session) }]));
  return [...entries.values()].sort((a, b) => a.orderMs - b.orderMs).map(({ session }) => session);
}

export function replayHistory({ sessions, carryover }: History): PlayerRecords {
  return applySessions({ ...NO_RECORDS, ...carryover }, sessions);
}

export function listNewSessions(known: readonly Session[], incoming: readonly Session[]): Session[] {
  const knownIds = new Set(known.map(({ id }) => id));
  return incoming.filter(({ id }) => !knownIds.has(id));
}

/** The carryover shrinks when one history holds sessions that the other has lost. */
export function mergeHistories(current: History, incoming: History): History {
  const sessions = sortSessions(
    current.sessions.concat(listNewSessions(current.sessions, incoming.sessions)),
  );
  if (!current.carryover && !incoming.carryover) return { sessions, carryover: null };
  return { sessions, carryover: getCarryover([current, incoming].map(replayHistory), sessions) };
}
