import { addNetworkStateListener } from 'expo-network';

import type { Unsubscribe } from './unsubscribe';

export interface NetworkService {
  addConnectionListener(listener: (isConnected: boolean) => void): Unsubscribe;
}

export const deviceNetwork: NetworkService = {
  addConnectionListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
