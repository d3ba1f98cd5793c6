import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from './features/shell/AppProviders';
import type { Services } from './services/types';
import { createAppStore } from './state';

/** Starts Tawny on `services`. `wrapper` is drawn around the screens, inside the providers. */
export function registerApp(services: Services, wrapper?: ComponentType<PropsWithChildren>): void {
  const store = createAppStore(services);
  const routes = require.context('../app');
  services.systemUi.keepSplashVisible();

  function App(): ReactElement {
    return (
      <AppProviders services={services} store={store}>
        <ExpoRoot context={routes} wrapper={wrapper} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
