import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from '../../components/ui';
import { ServicesContext } from '../../services/ServicesContext';
import type { Services } from '../../services/types';
import { StoreContext, type AppStore } from '../../state';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  store: AppStore;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  useEffect(() => store.start(), [store]);
  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <ThemeProvider>
          <ToastProvider>{children}</ToastProvider>
        </ThemeProvider>
      </StoreContext>
    </ServicesContext>
  );
}
