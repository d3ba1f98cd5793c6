import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { idempotencyKeys, sessions, signInCodes, signInEvents } from '../src/database/schema';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/time';
import { OTHER_EMAIL } from './support/client';
import { createDatabasePath } from './support/environment';
import { startServerWithSubscriber, startTestServer } from './support/testServer';

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('opens the database with %s = %s', async (pragma, expectedValue) => {
  const { context } = await startTestServer({ DATABASE_PATH: createDatabasePath() });
  expect(context.database.$client.pragma(pragma, { simple: true })).toBe(expectedValue);
});

describe('the hourly purge', () => {
  it.each([
    ['signInCodes', 10 * MINUTE_MS, signInCodes],
    ['signInEvents', DAY_MS, signInEvents],
    ['idempotencyKeys', 30 * DAY_MS, idempotencyKeys],
    ['sessions', 90 * DAY_MS, sessions],
  ])('deletes %s after %i ms and no earlier', async (_tableName, lifetimeMs, table) => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const { server, token } = await startServerWithSubscriber();
    await server.postAction(token, 'skip', 'key-1');
    await server.requestCode(OTHER_EMAIL);
    await server.verifyIncorrectCodes(1, OTHER_EMAIL);

    function countRowsAfter(durationMs: number) {
      server.advanceClock(durationMs);
      vi.advanceTimersByTime(HOUR_MS);
      return server.context.database.$count(table);
    }
    expect(await countRowsAfter(lifetimeMs - 1)).toBe(1);
    expect(await countRowsAfter(1)).toBe(0);
  });
});
