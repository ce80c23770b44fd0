import { Profiler } from 'react';

import type { Session } from '@/rules/session';
import { AppRoot } from '@/screens/shell/app-root';
import type { Services } from '@/services/services';
import { premiumConfirmed } from '@/state/entitlement';
import { mergeSessions } from '@/state/history';
import { changeSettings } from '@/state/settings';
import type { AppStore, RootState } from '@/state/store';

import { sampleSessions } from '../../dev/sample-player';
import { openTestStore } from '../open-test-store';
import { clearHostCache } from './host-tree';

export interface PlayerData {
  premium?: boolean;
  /** Past sessions, or a count of sample sessions that end now. The first 80 samples pass all levels. */
  sessions?: Session[] | number;
  settings?: Partial<RootState['settings']>;
}

export async function createPlayerStore(
  services: Partial<Services>,
  { premium, sessions, settings }: PlayerData,
) {
  const store = await openTestStore(services);
  if (premium) store.dispatch(premiumConfirmed(new Date().toISOString()));
  if (settings) store.dispatch(changeSettings(settings));
  if (sessions) {
    const pastSessions = typeof sessions === 'number' ? sampleSessions(sessions, Date.now()) : sessions;
    await store.dispatch(mergeSessions(pastSessions));
  }
  return store;
}

export function createAppWrapper(store: AppStore) {
  return function AppWrapper({ children }) {
    return (
      <Profiler id="app" onRender={clearHostCache}>
        <AppRoot store={store}>{children}</AppRoot>
      </Profiler>
    );
  };
}
