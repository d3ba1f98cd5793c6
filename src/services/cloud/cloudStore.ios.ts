import {
  CloudKVChangeReason,
  type CloudKVExternalChangeEvent,
  CloudKVStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';

import type { CloudChangeReason, CloudStore } from './types';
import { deviceStorage } from '../storage';
import { storageModule } from '../storageModule';

/** The device storage key of the iCloud identity that this installation syncs with. */
const ACCEPTED_IDENTITY_KEY = 'acceptedCloudIdentity';
/** Saved for a signed-out phone, so that its first sign-in counts as a change of account. */
const NO_IDENTITY = 'none';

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

function emitChange(reason: CloudChangeReason): void {
  changeListeners.forEach((listener) => listener(reason));
}

function acceptAccount(): Promise<void> {
  const identity = storageModule.getCloudIdentity() ?? NO_IDENTITY;
  return deviceStorage.setItem(ACCEPTED_IDENTITY_KEY, identity);
}

function isCurrentIdentity(identity: string): boolean {
  return identity !== NO_IDENTITY && storageModule.isCurrentCloudIdentity(identity);
}

async function assertAvailable(): Promise<void> {
  const [entry] = await deviceStorage.multiGet([ACCEPTED_IDENTITY_KEY]);
  const acceptedIdentity = entry?.[1];
  if (!acceptedIdentity) await acceptAccount();

  // Without an account, the key-value store still accepts writes and `sync` still succeeds.
  if (!storageModule.getCloudIdentity() || !(await CloudKVStorage.sync())) {
    throw new Error('The iCloud key-value store is unavailable.');
  }
  // The event for a change made while the app was closed can be sent before any listener exists.
  if (acceptedIdentity && !isCurrentIdentity(acceptedIdentity)) {
    emitChange('accountChange');
    throw new Error('The iCloud account has changed, and acceptAccount has not been called.');
  }
}

export const cloudStore: CloudStore = {
  kind: 'sync',
  acceptAccount,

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
      if (isQuotaError(error)) emitChange('quotaExceeded');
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
