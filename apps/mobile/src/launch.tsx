import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { Deferred } from './components/deferred';
import { Preloader } from './preloader';
import { AppRoot } from './screens/shell/app-root';
import type { Services } from './services/services';
import { openStore } from './state/store';

const routes = require.context('./app');

/** Starts the app on the services that an entry point hands in. */
export function launch(services: Services): void {
  void preventAutoHideAsync();
  const store = openStore(services);

  function Root(): ReactNode {
    return (
      <AppRoot store={store}>
        <ExpoRoot context={routes} />
        <Deferred>
          <Preloader />
        </Deferred>
      </AppRoot>
    );
  }
  registerRootComponent(Root);
}
