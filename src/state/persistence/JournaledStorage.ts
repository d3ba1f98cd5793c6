import * as v from 'valibot';

import { parseStoredValue } from './parseStoredValue';
import { UnreadableDataError } from './UnreadableDataError';
import type { KeyValueStorage } from '../../services/storage';

/** Values by name. A name is a storage key without its prefix. */
export type Entries = Map<string, string>;

/** New values by name. `null` removes the entry. */
export type EntryChanges = Map<string, string | null>;

const JOURNAL_NAME = 'journal';
const STAGED_PREFIX = 'staged.';

const JournalSchema = v.object({ written: v.array(v.string()), removed: v.array(v.string()) });

function partitionNames(changes: EntryChanges): v.InferOutput<typeof JournalSchema> {
  const names = Array.from(changes.keys());
  return {
    written: names.filter((name) => changes.get(name) !== null),
    removed: names.filter((name) => changes.get(name) === null),
  };
}

function readJournal(entries: Entries): EntryChanges | null {
  const text = entries.get(JOURNAL_NAME);
  if (text === undefined) return null;
  const { written, removed } = parseStoredValue(JOURNAL_NAME, text, JournalSchema);
  const changes: EntryChanges = new Map(removed.map((name) => [name, null]));
  for (const name of written) {
    const value = entries.get(STAGED_PREFIX + name);
    if (value === undefined) {
      throw new UnreadableDataError('corrupt', `The staged value of "${name}" is missing.`);
    }
    changes.set(name, value);
  }
  return changes;
}

/**
 * Makes a change to several keys atomic. The new values are staged under other keys, one journal
 * key commits them, and they are then copied into place. Calls must not overlap.
 */
export class JournaledStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  /** Committed changes that have not all been copied into place. */
  private journal: EntryChanges | null = null;
  private readonly stagedNames = new Set<string>();

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
  }

  /** Reads the committed entries and writes nothing. */
  async readEntries(): Promise<Entries> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const entries: Entries = new Map();
    for (const [key, value] of await this.storage.multiGet(keys)) {
      if (value === null) throw new Error(`The listed key "${key}" has no value.`);
      entries.set(key.slice(this.keyPrefix.length), value);
    }

    this.journal = readJournal(entries);
    for (const name of entries.keys()) {
      if (name.startsWith(STAGED_PREFIX)) this.stagedNames.add(name);
    }
    for (const name of [JOURNAL_NAME, ...this.stagedNames]) entries.delete(name);
    for (const [name, value] of this.journal ?? []) {
      if (value === null) entries.delete(name);
      else entries.set(name, value);
    }
    return entries;
  }

  /** Resolves once `changes` are committed. After a rejection none of them is. */
  async writeEntries(changes: EntryChanges): Promise<void> {
    if (changes.size === 0) return;
    await this.flushJournal();
    if (changes.size === 1) return this.applyChanges(changes);

    try {
      for (const [name, value] of changes) {
        if (value === null) continue;
        this.stagedNames.add(STAGED_PREFIX + name);
        await this.setEntry(STAGED_PREFIX + name, value);
      }
      await this.setEntry(JOURNAL_NAME, JSON.stringify(partitionNames(changes)));
      this.journal = changes;
    } finally {
      // The outcome is already decided, and the next write repeats a failed flush.
      await this.flushJournal().catch(() => undefined);
    }
  }

  private async flushJournal(): Promise<void> {
    if (this.journal) {
      await this.applyChanges(this.journal);
      await this.removeEntries([JOURNAL_NAME]);
      this.journal = null;
    }
    await this.removeEntries(Array.from(this.stagedNames));
    this.stagedNames.clear();
  }

  private async applyChanges(changes: EntryChanges): Promise<void> {
    await this.removeEntries(partitionNames(changes).removed);
    for (const [name, value] of changes) {
      if (value !== null) await this.setEntry(name, value);
    }
  }

  private setEntry(name: string, value: string): Promise<void> {
    return this.storage.setItem(this.keyPrefix + name, value);
  }

  private async removeEntries(names: readonly string[]): Promise<void> {
    if (names.length === 0) return;
    await this.storage.multiRemove(names.map((name) => this.keyPrefix + name));
  }
}
