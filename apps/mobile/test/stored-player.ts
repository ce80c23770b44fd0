import { exportProgress, importProgress, planImport } from '@/backup/backup-actions';
import type { Session } from '@/rules/session';
import { premiumConfirmed } from '@/state/entitlement';
import { loadHistory, mergeSessions } from '@/state/history';
import { finishSession, type PlayedSession } from '@/state/progress-actions';
import { changeSettings } from '@/state/settings';
import type { AppStore } from '@/state/store';

import { sampleSessions } from '../dev/sample-player';
import { openTestStore } from './open-test-store';
import { StandInStorage } from './stand-in-storage';

export const PURCHASE_TIME = '2025-01-15T09:30:00.000Z';

/** Different seeds give different sessions over the same days. */
export function pastSessions(count: number, seed = 1) {
  return sampleSessions(count, Date.parse('2025-06-10T12:00:00Z') + seed, seed);
}

/** Waits for the pending writes, which on the stand-in are all microtasks. It starts none. */
export function settle() {
  return new Promise(setImmediate);
}

/** The storage of a premium player who chose German and played these sessions. */
export async function storageOf(sessions: Session[]) {
  const storage = new StandInStorage();
  const store = await openTestStore({ storage });
  store.dispatch(premiumConfirmed(PURCHASE_TIME));
  store.dispatch(changeSettings({ language: 'de' }));
  await store.dispatch(mergeSessions(sessions));
  storage.calls = [];
  return storage;
}

export async function play(store: AppStore, facts: Partial<PlayedSession> = {}) {
  const played: PlayedSession = {
    categoryId: 'logic',
    level: 1,
    startedAt: new Date(Date.now() - 60_000).toISOString(),
    correct: 8,
    total: 10,
    avgReactionMs: 4200,
    measure: null,
    relaxed: false,
    ...facts,
  };
  store.dispatch(finishSession(played, []));
  const { session } = store.getState().lastResult!;
  await settle();
  return session;
}

export function createPickedFile(text: string) {
  return { size: Buffer.byteLength(text), text: async () => text };
}

export async function exportText(store: AppStore) {
  return (await store.dispatch(exportProgress()))!.text;
}

/** Resolves to the number of sessions added. */
export async function importText(store: AppStore, text: string) {
  const { progress } = await store.dispatch(planImport(createPickedFile(text)));
  return store.dispatch(importProgress(progress));
}

export async function loadSessions(store: AppStore) {
  return (await store.dispatch(loadHistory())).sessions;
}

export function getPersistentState(store: AppStore) {
  const { lastResult, review, storageStatus, ...state } = store.getState();
  return state;
}

export async function loadPersistentState(storage: StandInStorage) {
  return getPersistentState(await openTestStore({ storage }));
}
