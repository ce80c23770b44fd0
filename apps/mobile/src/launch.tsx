import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { AppProviders } from './screens/shell/app-providers';
import { StorageNotices, WhenLoaded } from './screens/shell/storage-watch';
import type { Services } from './services/services';
import { openStore } from './state/store';

const routes = require.context('./app');

/** Starts the app on the services that an entry point hands in. */
export function launch(services: Services): void {
  void preventAutoHideAsync();
  const store = openStore(services);

  function Root(): ReactNode {
    return (
      <Provider store={store}>
        <WhenLoaded>
          <AppProviders>
            <ExpoRoot context={routes} />
            <StorageNotices />
          </AppProviders>
        </WhenLoaded>
      </Provider>
    );
  }
  registerRootComponent(Root);
}
