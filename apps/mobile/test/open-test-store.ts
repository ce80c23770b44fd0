import type { Services } from '@/services/services';
import { noUsage } from '@/services/usage';
import { flushStorage, openStore, type AppStore } from '@/state/store';

import { createTestStore } from '../dev/test-store';
import { StandInStorage } from './stand-in-storage';

/** Launches the app's store on stand-ins, and waits for it to load. Pass the same storage again to relaunch. */
export async function openTestStore(services: Partial<Services> = {}): Promise<AppStore> {
  const store = openStore({
    billing: createTestStore(null),
    storage: new StandInStorage(),
    usage: noUsage,
    nextSeed: () => 1,
    ...services,
  });
  await store.dispatch(flushStorage());
  return store;
}
