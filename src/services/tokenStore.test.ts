import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

beforeEach(() => secureTokenStore.setToken('token'));

it('returns the stored token', async () => {
  expect(await secureTokenStore.getToken()).toBe('token');
});

it('returns null once the token is cleared', async () => {
  await secureTokenStore.clearToken();
  expect(await secureTokenStore.getToken()).toBeNull();
});

it('stores the token so that a backup cannot move it to another device', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('sessionToken', 'token', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});
