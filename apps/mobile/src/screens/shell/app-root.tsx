import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { AppStore } from '@/state/store';

import { AppProviders } from './app-providers';
import { StorageNotices, WhenLoaded } from './storage-watch';

/** The provider tree around the router. */
export function AppRoot({ store, children }: { store: AppStore; children: ReactNode }): ReactNode {
  return (
    <Provider store={store}>
      <WhenLoaded>
        <AppProviders>
          {children}
          <StorageNotices />
        </AppProviders>
      </WhenLoaded>
    </Provider>
  );
}
