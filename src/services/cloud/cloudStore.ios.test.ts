import {
  CloudKVChangeReason,
  CloudKVStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';

import { cloudStore } from './cloudStore';

const sync = jest.spyOn(CloudKVStorage, 'sync');
const getAllItems = jest.spyOn(CloudKVStorage, 'getAllItems');
const setItem = jest.spyOn(CloudKVStorage, 'setItem');
const removeItem = jest.spyOn(CloudKVStorage, 'removeItem').mockResolvedValue();
const subscribe = jest.spyOn(CloudKVStorage, 'subscribeToExternalChanges').mockReturnValue();
const unsubscribe = jest.spyOn(CloudKVStorage, 'unsubscribeFromExternalChanges').mockReturnValue();

beforeEach(() => {
  jest.clearAllMocks();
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
