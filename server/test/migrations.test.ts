import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createDatabasePath, createTemporaryDirectory } from './support/environment';
import { startTestServer } from './support/testServer';
import journal from '../drizzle/meta/_journal.json';
import { MIGRATIONS_DIRECTORY, openDatabase } from '../src/database/connection';

// Each fixture is a dump of a released database format, holding the same data as at START_TIME.
// A fixture is never edited: a new migration adds a dump of the previous one, migrated.
const FIXTURES_DIRECTORY = new URL('fixtures/', import.meta.url);
const FIXTURE_TOKEN = 'RNzA63USDZi_Qe9lQB92viX_RkCdXe5EQqrsvbHTrx4';
const FIXTURE_CODE = '256607';

function readTables(client: Sqlite.Database): Record<string, unknown[]> {
  const tableNames = client
    .prepare<[], string>("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all()
    .filter((name) => !/^(sqlite_|__drizzle)/.test(name));
  return Object.fromEntries(
    tableNames.map((name) => [name, client.prepare(`SELECT * FROM "${name}"`).all()]),
  );
}

function restoreFixture(fileName: string) {
  const databasePath = createDatabasePath();
  const client = new Sqlite(databasePath);
  client.exec(readFileSync(new URL(fileName, FIXTURES_DIRECTORY), 'utf8'));
  const tables = readTables(client);
  client.close();
  return { databasePath, tables };
}

function migrateDatabase(databasePath: string, migrationsDirectory?: string): Sqlite.Database {
  const client = openDatabase(databasePath, migrationsDirectory).$client;
  onTestFinished(() => void client.close());
  return client;
}

describe.each(readdirSync(FIXTURES_DIRECTORY))('the database %s', (fileName) => {
  function startFixtureServer() {
    return startTestServer({ DATABASE_PATH: restoreFixture(fileName).databasePath });
  }

  it('migrates with every row intact', () => {
    const { databasePath, tables } = restoreFixture(fileName);
    expect(Object.values(tables)).not.toContainEqual([]);
    const client = migrateDatabase(databasePath);
    expect(readTables(client)).toMatchObject(tables);
    expect(client.pragma('foreign_key_check')).toEqual([]);
  });

  it('accepts its token and replays its idempotency key', async () => {
    const server = await startFixtureServer();
    const { body } = await server.postAction(FIXTURE_TOKEN, 'skip', 'key-1');
    expect(body).toMatchObject({ subscriptionId: 'sub-1', nextDelivery: '2027-07-20' });
  });

  it('accepts its pending code', async () => {
    const server = await startFixtureServer();
    expect((await server.verifyCode(FIXTURE_CODE, 'bea@example.com')).status).toBe(200);
  });

  it('resumes its paused subscription', async () => {
    const server = await startFixtureServer();
    const { body } = await server.verifyCode(FIXTURE_CODE, 'bea@example.com');
    expect((await server.postAction(body.token, 'resume')).body.nextDelivery).toBe('2027-06-20');
  });

  it('continues its event sequence', async () => {
    const server = await startFixtureServer();
    await server.postAction(FIXTURE_TOKEN, 'cancel');
    expect(await server.listEventActions()).toEqual(['skip', 'reorder', 'cancel']);
  });
});

it('keeps child rows when a migration rebuilds their parent table', () => {
  const migrationsDirectory = createTemporaryDirectory();
  cpSync(MIGRATIONS_DIRECTORY, migrationsDirectory, { recursive: true });
  const entries = [journal.entries[0], { tag: 'rebuild', when: Number.MAX_SAFE_INTEGER }];
  writeFileSync(join(migrationsDirectory, 'meta/_journal.json'), JSON.stringify({ entries }));
  const statements = [
    'CREATE TABLE new_users (id text PRIMARY KEY, email text, created_at integer)',
    'INSERT INTO new_users SELECT * FROM users',
    'DROP TABLE users',
    'ALTER TABLE new_users RENAME TO users',
  ];
  writeFileSync(
    join(migrationsDirectory, 'rebuild.sql'),
    statements.join('--> statement-breakpoint'),
  );

  const { databasePath, tables } = restoreFixture('0000_initial.sql');
  expect(readTables(migrateDatabase(databasePath, migrationsDirectory))).toEqual(tables);
});

it('has increasing journal timestamps, because Drizzle skips a migration dated earlier', () => {
  const timestamps = journal.entries.map((entry) => entry.when);
  expect(timestamps).toEqual([...new Set(timestamps)].sort((left, right) => left - right));
});
