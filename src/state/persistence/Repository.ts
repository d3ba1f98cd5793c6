import { decodeEntries, EMPTY_DATA, encodeChanges } from './deviceFormat';
import { JournaledStorage } from './JournaledStorage';
import { getSchemaVersion, runMigrations, VERSION_NAME } from './migrations';
import type { KeyValueStorage } from '../../services/storage';
import type { StoredData } from '../records/collections';
import { createDeviceState } from '../records/deviceState';

const KEY_PATTERN = /^tawny\.(\d+)\./;
const PRIVATE_KEY_PATTERN = /\.(device$|healthEvents\.)/;

function getKeyPrefix(generation: number): string {
  return `tawny.${generation}.`;
}

function getGeneration(key: string): number {
  return Number(KEY_PATTERN.exec(key)?.[1]);
}

function getCurrentGeneration(keys: readonly string[]): number {
  return Math.max(1, ...keys.map(getGeneration));
}

/**
 * Loads and saves `StoredData`. Every key names a generation and only the highest is in use, so
 * unreadable data can be set aside without reading or moving it. Calls must not overlap.
 */
export class Repository {
  private readonly storage: KeyValueStorage;
  private journaledStorage: JournaledStorage | null = null;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Writes nothing unless all stored data is valid. A first run stores `newDeviceId`. */
  async loadData(newDeviceId: string): Promise<{ data: StoredData; isFirstRun: boolean }> {
    this.journaledStorage = null;
    const generation = getCurrentGeneration(await this.listKeys());
    const journaledStorage = new JournaledStorage(this.storage, getKeyPrefix(generation));
    const { entries, changes } = runMigrations(await journaledStorage.readEntries());
    const storedData = decodeEntries(entries);

    const isFirstRun = storedData.device === EMPTY_DATA.device;
    const data = isFirstRun
      ? { ...storedData, device: createDeviceState(newDeviceId) }
      : storedData;
    await journaledStorage.writeEntries(changes);
    await journaledStorage.writeEntries(encodeChanges(storedData, data));
    this.journaledStorage = journaledStorage;
    return { data, isFirstRun };
  }

  async saveData(previous: StoredData, next: StoredData): Promise<void> {
    if (!this.journaledStorage) throw new Error('saveData requires a successful loadData.');
    await this.journaledStorage.writeEntries(encodeChanges(previous, next));
  }

  /** Omits health and account data. The value of a key that cannot be read is `null`. */
  async readRawEntries(): Promise<Record<string, string | null>> {
    const entries: Record<string, string | null> = {};
    for (const key of await this.listKeys()) {
      if (PRIVATE_KEY_PATTERN.test(key)) continue;
      const [entry] = await this.storage.multiGet([key]).catch(() => []);
      entries[key] = entry?.[1] ?? null;
    }
    return entries;
  }

  /** Makes the next `loadData` a first run, and leaves every stored value as it is. */
  async startGeneration(): Promise<void> {
    const generation = getCurrentGeneration(await this.listKeys()) + 1;
    await this.storage.setItem(getKeyPrefix(generation) + VERSION_NAME, String(getSchemaVersion()));
  }

  async removeOldGenerations(): Promise<void> {
    const keys = await this.listKeys();
    const generation = getCurrentGeneration(keys);
    const oldKeys = keys.filter((key) => getGeneration(key) < generation);
    if (oldKeys.length > 0) await this.storage.multiRemove(oldKeys);
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => KEY_PATTERN.test(key));
  }
}
