import { fileURLToPath } from 'node:url';

import Sqlite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

/** Opens or creates the database at `path` and applies pending migrations. */
export function openDatabase(path: string, migrationsDirectory = MIGRATIONS_DIRECTORY): Database {
  const client = new Sqlite(path);
  client.pragma('journal_mode = WAL');
  // FULL syncs the WAL at every commit, so an acknowledged action also survives power loss.
  client.pragma('synchronous = FULL');
  // Without it, a deleted address stays readable in the file's free space.
  client.pragma('secure_delete = ON');

  const database = drizzle(client);
  // A migration that rebuilds a table drops it, which would cascade to child rows. The pragma in
  // the generated SQL has no effect, because migrate() runs it inside a transaction.
  client.pragma('foreign_keys = OFF');
  migrate(database, { migrationsFolder: migrationsDirectory });
  client.pragma('foreign_keys = ON');
  return database;
}

/**
 * Runs `operation` holding the write lock, and rolls back if it throws. There is one connection,
 * so every query on `database` takes part. `operation` must be synchronous.
 */
export function runTransaction<Result>(database: Database, operation: () => Result): Result {
  return database.$client.transaction(operation).immediate();
}
