import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { AppStore } from '@/state/store';
import { WindowProvider } from '@/theme/window-class';

import { AppProviders } from './app-providers';
import { WhenLoaded } from './storage-watch';

/** The provider tree around the router. */
export function AppRoot({ store, children }: { store: AppStore; children: ReactNode }): ReactNode {
  return (
    <Provider store={store}>
      <WhenLoaded>
        <WindowProvider>
          <AppProviders>{children}</AppProviders>
        </WindowProvider>
      </WhenLoaded>
    </Provider>
  );
}
