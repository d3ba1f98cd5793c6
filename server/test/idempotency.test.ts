import { expect, it } from 'vitest';

import { purgeExpiredRows } from '../src/database/purge';
import { actionSchema } from '../src/subscriptions/schemas';
import { DAY_MS } from '../src/time';
import { getErrorCode, OTHER_EMAIL } from './support/client';
import { startServerWithSubscriber } from './support/testServer';

const KEY = `a "key"; with 'punctuation'`;

it.each(actionSchema.options)('applies a retried %s once', async (action) => {
  const status = action === 'resume' ? 'paused' : 'active';
  const { server, token } = await startServerWithSubscriber({ status });
  const { body } = await server.postAction(token, action, KEY);
  expect(await server.postAction(token, action, KEY)).toMatchObject({ status: 200, body });
  expect(await server.listEventActions()).toEqual([action]);
});

it('applies concurrent retries once', async () => {
  const { server, token } = await startServerWithSubscriber();
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => server.postAction(token, 'skip', KEY)),
  );
  expect(responses.map(({ body }) => body.nextDelivery)).toEqual(Array(10).fill('2027-07-20'));
});

it('recognises a retry from a new session 29 days later', async () => {
  const { server, token } = await startServerWithSubscriber();
  await server.postAction(token, 'reorder', KEY);
  server.advanceClock(29 * DAY_MS);
  purgeExpiredRows(server.context.database, server.context.clock());
  expect((await server.postAction(await server.signIn(), 'reorder', KEY)).status).toBe(200);
  expect(await server.listEventActions()).toEqual(['reorder']);
});

it('returns the current subscription for a retry', async () => {
  const { server, token } = await startServerWithSubscriber();
  await server.postAction(token, 'skip', KEY);
  await server.postAction(token, 'pause');
  expect((await server.postAction(token, 'skip', KEY)).body.status).toBe('paused');
});

it.each([
  ['key-1', 'key-2'],
  [undefined, undefined],
])('applies two skips with the keys %s and %s', async (firstKey, secondKey) => {
  const { server, token } = await startServerWithSubscriber();
  await server.postAction(token, 'skip', firstKey);
  expect((await server.postAction(token, 'skip', secondKey)).body.nextDelivery).toBe('2027-08-19');
});

it('refuses a key that was used for another action', async () => {
  const { server, token } = await startServerWithSubscriber();
  await server.postAction(token, 'skip', KEY);
  expect(getErrorCode(await server.postAction(token, 'cancel', KEY))).toBe(
    'idempotency_key_reused',
  );
  expect(await server.listEventActions()).toEqual(['skip']);
});

it('scopes keys to the customer', async () => {
  const { server, token } = await startServerWithSubscriber();
  await server.putSubscription({ email: OTHER_EMAIL }, 'sub-2');
  await server.postAction(await server.signIn(OTHER_EMAIL), 'skip', KEY);
  expect((await server.postAction(token, 'skip', KEY)).body.nextDelivery).toBe('2027-07-20');
});

it('does not store the key of a refused action', async () => {
  const { server, token } = await startServerWithSubscriber({ status: 'paused' });
  await server.postAction(token, 'skip', KEY);
  await server.postAction(token, 'resume');
  expect((await server.postAction(token, 'skip', KEY)).body.nextDelivery).toBe('2027-07-20');
});

it('rolls back the key and the change when the event cannot be stored', async () => {
  const { server, token } = await startServerWithSubscriber();
  const client = server.context.database.$client;
  client.exec('ALTER TABLE subscription_events RENAME TO unavailable');
  expect(getErrorCode(await server.postAction(token, 'skip', KEY))).toBe('internal_error');
  client.exec('ALTER TABLE unavailable RENAME TO subscription_events');
  expect((await server.postAction(token, 'skip', KEY)).body.nextDelivery).toBe('2027-07-20');
  expect(await server.listEventActions()).toEqual(['skip']);
});

it.each([0, 256])('rejects a key of %i characters', async (keyLength) => {
  const { server, token } = await startServerWithSubscriber();
  const response = await server.postAction(token, 'skip', 'k'.repeat(keyLength));
  expect(getErrorCode(response)).toBe('invalid_request');
});
