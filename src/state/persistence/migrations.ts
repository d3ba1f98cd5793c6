import * as v from 'valibot';

import type { Entries, EntryChanges } from './JournaledStorage';
import { parseStoredValue } from './parseStoredValue';
import { UnreadableDataError } from './UnreadableDataError';

export interface Migration {
  /** The schema version that `migrateEntries` produces. */
  version: number;
  /** Edits `entries` in place. It must not use the record schemas, which change later. */
  migrateEntries(entries: Entries): void;
}

export const VERSION_NAME = 'version';

/** In ascending order of `version`, from 2. */
const MIGRATIONS: readonly Migration[] = [];

const VersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export function getSchemaVersion(migrations = MIGRATIONS): number {
  return migrations.at(-1)?.version ?? 1;
}

/** Returns `storedEntries` at the current schema version, and the changes that store them so. */
export function runMigrations(
  storedEntries: Entries,
  migrations = MIGRATIONS,
): { entries: Entries; changes: EntryChanges } {
  const schemaVersion = getSchemaVersion(migrations);
  const storedVersion =
    storedEntries.size === 0
      ? schemaVersion
      : parseStoredValue(VERSION_NAME, storedEntries.get(VERSION_NAME) ?? '', VersionSchema);
  if (storedVersion > schemaVersion) {
    throw new UnreadableDataError(
      'newerVersion',
      `The stored schema version ${storedVersion} is above the supported ${schemaVersion}.`,
    );
  }

  const entries = new Map(storedEntries);
  for (const { version, migrateEntries } of migrations) {
    if (version <= storedVersion) continue;
    try {
      migrateEntries(entries);
    } catch (cause) {
      throw new UnreadableDataError('corrupt', `Migration ${version} failed.`, { cause });
    }
  }
  entries.set(VERSION_NAME, String(schemaVersion));

  const changes: EntryChanges = new Map();
  for (const name of [...storedEntries.keys(), ...entries.keys()]) {
    const value = entries.get(name);
    if (value !== storedEntries.get(name)) changes.set(name, value ?? null);
  }
  return { entries, changes };
}
