import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { EMAIL, getErrorCode, OTHER_EMAIL } from './support/client';
import { createDatabasePath, SELLER_API_KEY } from './support/environment';
import { START_TIME, startServerWithSubscriber, startTestServer } from './support/testServer';

it.each([
  ['put', '/seller/subscriptions/sub-1'],
  ['delete', '/seller/subscriptions/sub-1'],
  ['get', '/seller/events'],
] as const)('%s %s requires the seller API key', async (method, path) => {
  const { server, token: customerToken } = await startServerWithSubscriber();
  for (const token of [undefined, customerToken, SELLER_API_KEY.slice(0, -1)]) {
    expect((await server.sendRequest(method, path, { token })).status).toBe(401);
  }
});

describe('PUT /seller/subscriptions/{subscriptionId}', () => {
  it('replaces the schedule', async () => {
    const { server, token } = await startServerWithSubscriber();
    const schedule = { nextDelivery: '2027-08-01', intervalDays: 45 };
    await server.putSubscription(schedule);
    expect((await server.getSubscription(token)).body).toMatchObject(schedule);
  });

  it('stores subscriptionId verbatim', async () => {
    const server = await startTestServer();
    const subscriptionId = `shop/Contract/1';--%`;
    const { body } = await server.putSubscription({}, subscriptionId);
    expect(body.subscriptionId).toBe(subscriptionId);
  });

  it('moves access to a changed address', async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.putSubscription({ email: ` ${OTHER_EMAIL.toUpperCase()} ` });
    expect((await server.getSubscription(token)).status).toBe(404);
    expect((await server.getSubscription(await server.signIn(OTHER_EMAIL))).status).toBe(200);
  });

  it('does not replay an action to the previous address', async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.postAction(token, 'skip', 'key-1');
    await server.putSubscription({ email: OTHER_EMAIL });
    expect((await server.postAction(token, 'skip', 'key-1')).status).toBe(404);
  });

  it('supersedes a cancelled subscription, even when that is sent again', async () => {
    const { server, token } = await startServerWithSubscriber({ status: 'cancelled' });
    await server.putSubscription({}, 'sub-2');
    expect((await server.putSubscription({ status: 'cancelled' })).status).toBe(200);
    const { body } = await server.getSubscription(token);
    expect(body).toMatchObject({ subscriptionId: 'sub-2', status: 'active' });
  });

  it('shows the newest of several cancelled subscriptions', async () => {
    const { server, token } = await startServerWithSubscriber({ status: 'cancelled' });
    await server.putSubscription({}, 'sub-0');
    await server.postAction(token, 'cancel');
    expect((await server.getSubscription(token)).body.subscriptionId).toBe('sub-0');
  });

  it('reactivates a cancelled subscription', async () => {
    const { server, token } = await startServerWithSubscriber({ status: 'cancelled' });
    await server.putSubscription({ status: 'cancelled' }, 'sub-2');
    await server.putSubscription({ status: 'active' });
    expect((await server.getSubscription(token)).body.status).toBe('active');
  });

  it('refuses a second uncancelled subscription for an address', async () => {
    const { server } = await startServerWithSubscriber({ status: 'paused' });
    expect(getErrorCode(await server.putSubscription({}, 'sub-2'))).toBe('subscription_conflict');
  });

  it('keeps the schedule when paused with a null nextDelivery', async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.putSubscription({ status: 'paused', nextDelivery: null });
    expect((await server.postAction(token, 'resume')).body.nextDelivery).toBe('2027-06-20');
  });

  it('keeps the reorder limit', async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.postAction(token, 'reorder');
    await server.putSubscription();
    expect(getErrorCode(await server.postAction(token, 'reorder'))).toBe('reorder_too_soon');
  });

  it.each([
    ['email', 'ada'],
    ['status', 'expired'],
    ['nextDelivery', null],
    ['nextDelivery', '2027-02-29'],
    ['nextDelivery', '9999-12-31'],
    ['nextDelivery', '2027-06-20T00:00:00Z'],
    ['intervalDays', 0],
    ['intervalDays', 366],
    ['intervalDays', 1.5],
    ['intervalDays', '30'],
  ])('rejects %s = %j, naming the field', async (field, value) => {
    const server = await startTestServer();
    expect((await server.putSubscription({ [field]: value })).body.error).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(field),
    });
  });
});

describe('DELETE /seller/subscriptions/{subscriptionId}', () => {
  it('removes the subscription and keeps the customer signed in', async () => {
    const { server, token } = await startServerWithSubscriber();
    expect((await server.deleteSubscription()).status).toBe(204);
    expect(getErrorCode(await server.getSubscription(token))).toBe('subscription_not_found');
  });

  it('can be repeated', async () => {
    const { server } = await startServerWithSubscriber();
    await server.deleteSubscription();
    expect((await server.deleteSubscription()).status).toBe(204);
  });

  it('removes its events and keeps those of another subscription', async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.putSubscription({ email: OTHER_EMAIL }, 'sub-2');
    await server.postAction(token, 'skip');
    await server.postAction(await server.signIn(OTHER_EMAIL), 'pause');
    await server.postAction(token, 'cancel');
    await server.deleteSubscription();
    expect((await server.getEventPage('?limit=1')).body).toMatchObject({
      events: [{ id: 2, subscriptionId: 'sub-2' }],
      hasMore: false,
    });
  });

  it('keeps a cursor valid that points at a removed event', async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.postAction(token, 'skip');
    const { nextAfter } = (await server.getEventPage()).body;
    await server.deleteSubscription();
    await server.putSubscription({}, 'sub-2');
    await server.postAction(token, 'pause');
    const { body } = await server.getEventPage(`?after=${nextAfter}`);
    expect(body.events).toMatchObject([{ action: 'pause' }]);
  });

  it('leaves no copy of the address in the database file', async () => {
    const databasePath = createDatabasePath();
    const server = await startTestServer({ DATABASE_PATH: databasePath });
    await server.putSubscription();
    await server.deleteSubscription();
    await server.close();
    expect(readFileSync(databasePath).includes(EMAIL)).toBe(false);
  });

  it('rejects an invalid subscriptionId', async () => {
    const server = await startTestServer();
    expect(getErrorCode(await server.deleteSubscription('sub 1'))).toBe('invalid_request');
  });
});

describe('GET /seller/events', () => {
  it('lists an action with its resulting state', async () => {
    const { server, token } = await startServerWithSubscriber();
    const { body: subscription } = await server.postAction(token, 'skip');
    expect((await server.getEventPage()).body.events).toEqual([
      { id: 1, action: 'skip', createdAt: START_TIME, ...subscription },
    ]);
  });

  it.each([
    ['?limit=2', ['skip', 'pause'], 2, true],
    ['?after=2&limit=2', ['resume', 'cancel'], 4, false],
    ['?after=4', [], 4, false],
    ['?after=', ['skip', 'pause', 'resume', 'cancel'], 4, false],
  ])('returns the page %s', async (query, actions, nextAfter, hasMore) => {
    const { server, token } = await startServerWithSubscriber();
    for (const action of ['skip', 'pause', 'resume', 'cancel']) {
      await server.postAction(token, action);
    }
    const events = actions.map((action) => ({ action }));
    expect((await server.getEventPage(query)).body).toMatchObject({ events, nextAfter, hasMore });
  });

  it.each(['after=-1', 'after=x', 'after=1.5', 'after=1&after=2', 'limit=0', 'limit=501'])(
    'rejects %s',
    async (query) => {
      const server = await startTestServer();
      expect(getErrorCode(await server.getEventPage(`?${query}`))).toBe('invalid_request');
    },
  );
});
