import { lte } from 'drizzle-orm';

import { runTransaction, type Database } from './connection';
import { idempotencyKeys, sessions, signInCodes, signInEvents } from './schema';

export function purgeExpiredRows(database: Database, now: number): void {
  runTransaction(database, () => {
    for (const table of [sessions, signInCodes, signInEvents, idempotencyKeys]) {
      database.delete(table).where(lte(table.expiresAt, now)).run();
    }
  });
}
