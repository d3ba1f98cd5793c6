import { AppState } from 'react-native';

import type { Unsubscribe } from './unsubscribe';

export interface LifecycleService {
  addForegroundListener(listener: () => void): Unsubscribe;
}

export const appLifecycle: LifecycleService = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },
};
