import { addNetworkStateListener } from 'expo-network';

import { deviceNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const subscription = { remove: jest.fn() };
const addListener = jest.mocked(addNetworkStateListener).mockReturnValue(subscription);

it.each([
  [true, true],
  [false, false],
  [undefined, false],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  deviceNetwork.addConnectionListener(listener);

  addListener.mock.lastCall![0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

it('removes the native listener on unsubscribe', () => {
  const unsubscribe = deviceNetwork.addConnectionListener(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
