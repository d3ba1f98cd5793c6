import {
  CloudKVChangeReason,
  type CloudKVExternalChangeEvent,
  CloudKVStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';

import type { CloudChangeReason, CloudStore } from './types';

const CHANGE_REASONS: Record<CloudKVChangeReason, CloudChangeReason> = {
  [CloudKVChangeReason.ServerChange]: 'remoteChange',
  [CloudKVChangeReason.InitialSync]: 'remoteChange',
  [CloudKVChangeReason.QuotaViolation]: 'quotaExceeded',
  [CloudKVChangeReason.AccountChange]: 'accountChange',
};

const changeListeners = new Set<(reason: CloudChangeReason) => void>();

function isQuotaError(error: unknown): boolean {
  return (
    error instanceof CloudStorageError && error.code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED
  );
}

/**
 * `CloudStorage.isCloudAvailable` cannot serve here: it reads the ubiquity identity token, which
 * can be nil for a signed-in user when the app has no documents container.
 */
async function assertAvailable(): Promise<void> {
  if (!(await CloudKVStorage.sync())) throw new Error('The iCloud key-value store is unavailable.');
}

export const cloudStore: CloudStore = {
  kind: 'sync',

  async readEntries() {
    await assertAvailable();
    return CloudKVStorage.getAllItems();
  },

  async writeEntry(key, value) {
    await assertAvailable();
    try {
      await CloudKVStorage.setItem(key, value);
    } catch (error) {
      // The library rejects an oversized write itself, so iCloud sends no quota event for it.
      if (isQuotaError(error)) changeListeners.forEach((listener) => listener('quotaExceeded'));
      throw error;
    }
  },

  async removeEntry(key) {
    await assertAvailable();
    await CloudKVStorage.removeItem(key);
  },

  addChangeListener(listener) {
    const handleChange = ({ reason }: CloudKVExternalChangeEvent): void =>
      listener(CHANGE_REASONS[reason]);
    changeListeners.add(listener);
    CloudKVStorage.subscribeToExternalChanges(handleChange);
    return () => {
      changeListeners.delete(listener);
      CloudKVStorage.unsubscribeFromExternalChanges(handleChange);
    };
  },
};
