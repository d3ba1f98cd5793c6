import type { Unsubscribe } from '../unsubscribe';

export type CloudChangeReason = 'remoteChange' | 'quotaExceeded' | 'accountChange';

/**
 * The user's personal cloud: at most 1 MB, in at most 1,024 keys of at most 64 bytes. A key holds
 * letters, digits, `.` and `-`. Every method rejects when the store is unavailable.
 */
export interface CloudStore {
  /** `sync` reaches the user's other devices (iCloud); `backup` restores at install (Android). */
  readonly kind: 'sync' | 'backup';
  /** An empty result can be a pending download, so it never means deletion. */
  readEntries(): Promise<Record<string, string>>;
  writeEntry(key: string, value: string): Promise<void>;
  removeEntry(key: string): Promise<void>;
  addChangeListener(listener: (reason: CloudChangeReason) => void): Unsubscribe;
  /**
   * Makes the current account the one to sync with. After a change of account, reads and writes
   * reject and report `accountChange` until this is called. A store without accounts omits it.
   */
  acceptAccount?(): Promise<void>;
}
