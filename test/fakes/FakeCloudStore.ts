import { Emitter } from './Emitter';
import type { CloudChangeReason, CloudStore } from '../../src/services/cloud/types';
import type { Unsubscribe } from '../../src/services/unsubscribe';

const KEY_PATTERN = /^[A-Za-z0-9.-]{1,64}$/;
const MAX_KEY_COUNT = 1024;

/** One device's connection to a cloud. Devices that share `entries` share the cloud. */
export class FakeCloudStore implements CloudStore {
  kind: CloudStore['kind'] = 'sync';
  entries: Map<string, string>;
  isAvailable = true;
  quotaByteCount = 1024 * 1024;
  private readonly changes = new Emitter<CloudChangeReason>();

  constructor(entries = new Map<string, string>()) {
    this.entries = entries;
  }

  async readEntries(): Promise<Record<string, string>> {
    this.assertAvailable();
    return Object.fromEntries(this.entries);
  }

  /** Like iCloud, reports a write over the quota through the change listeners alone. */
  async writeEntry(key: string, value: string): Promise<void> {
    this.assertAvailable();
    if (!KEY_PATTERN.test(key)) throw new Error(`FakeCloudStore: invalid key "${key}".`);
    const nextEntries = new Map(this.entries).set(key, value);
    let byteCount = 0;
    for (const [entryKey, text] of nextEntries) byteCount += entryKey.length + text.length;

    if (byteCount > this.quotaByteCount || nextEntries.size > MAX_KEY_COUNT) {
      this.emitChange('quotaExceeded');
    } else {
      this.entries.set(key, value);
    }
  }

  async removeEntry(key: string): Promise<void> {
    this.assertAvailable();
    this.entries.delete(key);
  }

  addChangeListener(listener: (reason: CloudChangeReason) => void): Unsubscribe {
    return this.changes.addListener(listener);
  }

  emitChange(reason: CloudChangeReason): void {
    this.changes.emitEvent(reason);
  }

  private assertAvailable(): void {
    if (!this.isAvailable) throw new Error('FakeCloudStore: the store is unavailable.');
  }
}
