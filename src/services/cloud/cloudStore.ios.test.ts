import {
  CloudKVChangeReason,
  CloudKVStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';

import { cloudStore } from './cloudStore';
import type * as FakeStorageModule from '../../../test/fakes/FakeStorage';
import { deviceStorage } from '../storage';
import { storageModule } from '../storageModule';

jest.mock('../storage', () => {
  const { FakeStorage } = jest.requireActual<typeof FakeStorageModule>(
    '../../../test/fakes/FakeStorage',
  );
  return { deviceStorage: new FakeStorage() };
});
jest.mock('../storageModule', () => ({
  storageModule: { getCloudIdentity: jest.fn(), isCurrentCloudIdentity: jest.fn() },
}));

const sync = jest.spyOn(CloudKVStorage, 'sync');
const getAllItems = jest.spyOn(CloudKVStorage, 'getAllItems');
const setItem = jest.spyOn(CloudKVStorage, 'setItem');
const removeItem = jest.spyOn(CloudKVStorage, 'removeItem').mockResolvedValue();
const subscribe = jest.spyOn(CloudKVStorage, 'subscribeToExternalChanges').mockReturnValue();
const unsubscribe = jest.spyOn(CloudKVStorage, 'unsubscribeFromExternalChanges').mockReturnValue();

function setIdentity(currentIdentity: string | null) {
  const { getCloudIdentity, isCurrentCloudIdentity } = jest.mocked(storageModule);
  getCloudIdentity.mockReturnValue(currentIdentity);
  isCurrentCloudIdentity.mockImplementation((identity) => identity === currentIdentity);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await deviceStorage.multiRemove(await deviceStorage.getAllKeys());
  setIdentity('first');
  getAllItems.mockResolvedValue({});
  sync.mockResolvedValue(true);
  setItem.mockResolvedValue();
});

it.each<Record<string, string>>([{}, { 'a.2027-06': '[1]' }])('reads %j', async (entries) => {
  getAllItems.mockResolvedValue(entries);
  expect(await cloudStore.readEntries()).toEqual(entries);
});

it('writes an entry', async () => {
  await cloudStore.writeEntry('key', 'value');
  expect(setItem).toHaveBeenCalledWith('key', 'value');
});

it('removes an entry', async () => {
  await cloudStore.removeEntry('key');
  expect(removeItem).toHaveBeenCalledWith('key');
});

it('rejects every call while the store is unavailable', async () => {
  sync.mockResolvedValue(false);
  await expect(cloudStore.readEntries()).rejects.toThrow('unavailable');
  await expect(cloudStore.writeEntry('key', 'value')).rejects.toThrow('unavailable');
  await expect(cloudStore.removeEntry('key')).rejects.toThrow('unavailable');
});

it('is unavailable while the phone is signed out of iCloud', async () => {
  setIdentity(null);
  await expect(cloudStore.readEntries()).rejects.toThrow('unavailable');
});

it('treats the first sign-in of a signed-out installation as a change of account', async () => {
  setIdentity(null);
  await cloudStore.readEntries().catch(() => {});
  setIdentity('first');
  await expect(cloudStore.readEntries()).rejects.toThrow('has changed');
});

describe('after a change of account that sent no event', () => {
  beforeEach(async () => {
    await cloudStore.readEntries();
    setIdentity('second');
  });

  it('rejects every call', async () => {
    await expect(cloudStore.readEntries()).rejects.toThrow('has changed');
    await expect(cloudStore.writeEntry('key', 'value')).rejects.toThrow('has changed');
    await expect(cloudStore.removeEntry('key')).rejects.toThrow('has changed');
  });

  it('reports the change', async () => {
    const listener = jest.fn();
    cloudStore.addChangeListener(listener);
    await cloudStore.readEntries().catch(() => {});
    expect(listener).toHaveBeenCalledWith('accountChange');
  });

  it('reads once the account is accepted', async () => {
    await cloudStore.acceptAccount?.();
    expect(await cloudStore.readEntries()).toEqual({});
  });

  it('accepts no account while the phone is signed out', async () => {
    setIdentity(null);
    await cloudStore.acceptAccount?.();
    setIdentity('second');
    await expect(cloudStore.readEntries()).rejects.toThrow('has changed');
  });
});

it('rejects a write over the quota and reports the reason', async () => {
  const listener = jest.fn();
  cloudStore.addChangeListener(listener);
  setItem.mockRejectedValue(
    new CloudStorageError('quota exceeded', CloudStorageErrorCode.KV_QUOTA_EXCEEDED),
  );
  await expect(cloudStore.writeEntry('key', 'value')).rejects.toThrow('quota exceeded');
  expect(listener).toHaveBeenCalledWith('quotaExceeded');
});

it.each([
  [CloudKVChangeReason.ServerChange, 'remoteChange'],
  [CloudKVChangeReason.InitialSync, 'remoteChange'],
  [CloudKVChangeReason.QuotaViolation, 'quotaExceeded'],
  [CloudKVChangeReason.AccountChange, 'accountChange'],
])('reports %s as %s', (reason, expectedReason) => {
  const listener = jest.fn();
  cloudStore.addChangeListener(listener);
  subscribe.mock.lastCall?.[0]({ reason, changedKeys: [] });
  expect(listener).toHaveBeenCalledWith(expectedReason);
});

it('unsubscribes the handler that it subscribed', () => {
  cloudStore.addChangeListener(jest.fn())();
  expect(unsubscribe).toHaveBeenCalledWith(subscribe.mock.lastCall?.[0]);
});
