import type { KeyValueStorage } from '../../src/services/storage';

export class FakeStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;
  /** The key of each successful `setItem`. */
  readonly writtenKeys: string[] = [];
  shouldFailReads = false;
  shouldFailWrites = false;
  /** How many more keys can be written or removed. A finite count simulates a crash. */
  remainingWriteCount = Infinity;

  constructor(entries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  async getAllKeys(): Promise<string[]> {
    return Array.from(this.entries.keys());
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    if (this.shouldFailReads) throw new Error('FakeStorage: the read failed.');
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.consumeWrite();
    this.entries.set(key, value);
    this.writtenKeys.push(key);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.consumeWrite();
      this.entries.delete(key);
    }
  }

  private consumeWrite(): void {
    if (this.shouldFailWrites || this.remainingWriteCount <= 0) {
      throw new Error('FakeStorage: the write failed.');
    }
    this.remainingWriteCount -= 1;
  }
}
