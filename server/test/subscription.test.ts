import { describe, expect, it } from 'vitest';

import { actionSchema } from '../src/subscriptions/schemas';
import { DAY_MS, HOUR_MS } from '../src/time';
import { getErrorCode, OTHER_EMAIL } from './support/client';
import { startServerWithSubscriber, startTestServer } from './support/testServer';

describe('GET /subscription', () => {
  it('returns a subscription that was stored before the first sign-in', async () => {
    const { server, token } = await startServerWithSubscriber();
    expect((await server.getSubscription(token)).body).toEqual({
      subscriptionId: 'sub-1',
      status: 'active',
      nextDelivery: '2027-06-20',
      intervalDays: 30,
    });
  });

  it.each([
    ['2027-06-10', 30, '2027-06-10'],
    ['2027-06-09', 30, '2027-07-09'],
    ['2027-03-12', 30, '2027-06-10'],
    ['2027-01-01', 28, '2027-06-18'],
    ['2024-02-29', 365, '2028-02-28'],
  ])(
    'on 2027-06-10 rolls %s by %i days to %s',
    async (nextDelivery, intervalDays, expectedDate) => {
      const { server, token } = await startServerWithSubscriber({ nextDelivery, intervalDays });
      expect((await server.getSubscription(token)).body.nextDelivery).toBe(expectedDate);
    },
  );

  it.each([
    ['UTC', '2027-06-10'],
    ['Europe/London', '2027-07-10'],
  ])('at 23:30 UTC with TIME_ZONE=%s returns %s', async (timeZone, expectedDate) => {
    const server = await startTestServer({ TIME_ZONE: timeZone });
    await server.putSubscription({ nextDelivery: '2027-06-10' });
    server.advanceClock(11.5 * HOUR_MS);
    const { body } = await server.getSubscription(await server.signIn());
    expect(body.nextDelivery).toBe(expectedDate);
  });
});

describe('status and action pairs', () => {
  it.each([
    ['active', 'skip', 'active', '2027-07-20'],
    ['active', 'pause', 'paused', null],
    ['active', 'reorder', 'active', '2027-06-20'],
    ['active', 'cancel', 'cancelled', null],
    ['paused', 'resume', 'active', '2027-06-20'],
    ['paused', 'reorder', 'paused', null],
    ['paused', 'cancel', 'cancelled', null],
    ['cancelled', 'reorder', 'cancelled', null],
  ] as const)('%s + %s gives %s, due %s', async (initialStatus, action, status, nextDelivery) => {
    const { server, token } = await startServerWithSubscriber({ status: initialStatus });
    const expected = { subscriptionId: 'sub-1', status, nextDelivery, intervalDays: 30 };
    expect((await server.postAction(token, action)).body).toEqual(expected);
    expect((await server.getSubscription(token)).body).toEqual(expected);
    expect(await server.listEventActions()).toEqual([action]);
  });

  it.each([
    ['active', 'resume'],
    ['paused', 'skip'],
    ['paused', 'pause'],
    ['cancelled', 'skip'],
    ['cancelled', 'pause'],
    ['cancelled', 'resume'],
    ['cancelled', 'cancel'],
  ] as const)('%s + %s gives 409 and changes nothing', async (status, action) => {
    const { server, token } = await startServerWithSubscriber({ status });
    const { body: initialSubscription } = await server.getSubscription(token);
    expect(await server.postAction(token, action)).toMatchObject({
      status: 409,
      body: { error: { code: 'action_not_allowed', message: expect.stringContaining(status) } },
    });
    expect((await server.getSubscription(token)).body).toEqual(initialSubscription);
    expect(await server.listEventActions()).toEqual([]);
  });

  it.each(['refund', 'constructor'])('rejects the unknown action %s', async (action) => {
    const { server, token } = await startServerWithSubscriber();
    expect(getErrorCode(await server.postAction(token, action))).toBe('invalid_request');
  });
});

describe('skip', () => {
  it('starts from the rolled-forward date', async () => {
    const { server, token } = await startServerWithSubscriber({ nextDelivery: '2027-06-01' });
    expect((await server.postAction(token, 'skip')).body.nextDelivery).toBe('2027-07-31');
  });

  it('is refused beyond the maximum delivery date', async () => {
    const { server, token } = await startServerWithSubscriber({ nextDelivery: '2999-12-31' });
    expect(getErrorCode(await server.postAction(token, 'skip'))).toBe('action_not_allowed');
  });
});

describe('resume', () => {
  it.each([
    [9, '2027-06-20'],
    [10, '2027-07-20'],
    [45, '2027-08-19'],
  ])('after a pause of %i days is due on %s', async (pausedDays, expectedDate) => {
    const { server, token } = await startServerWithSubscriber();
    await server.postAction(token, 'pause');
    server.advanceClock(pausedDays * DAY_MS);
    expect((await server.postAction(token, 'resume')).body.nextDelivery).toBe(expectedDate);
  });

  it('does not restore a skipped delivery', async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.postAction(token, 'skip');
    await server.postAction(token, 'pause');
    expect((await server.postAction(token, 'resume')).body.nextDelivery).toBe('2027-07-20');
  });

  it('is due one interval from today when there is no schedule', async () => {
    const { server, token } = await startServerWithSubscriber({
      status: 'paused',
      nextDelivery: null,
    });
    expect((await server.postAction(token, 'resume')).body.nextDelivery).toBe('2027-07-10');
  });
});

describe('reorder', () => {
  it('is allowed once in 24 hours', async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.postAction(token, 'reorder');
    server.advanceClock(23 * HOUR_MS);
    expect(await server.postAction(token, 'reorder')).toMatchObject({
      status: 409,
      body: { error: { code: 'reorder_too_soon', retryAfterSeconds: 3600 } },
    });
    server.advanceClock(HOUR_MS);
    expect((await server.postAction(token, 'reorder')).status).toBe(200);
  });

  it('applies once when concurrent', async () => {
    const { server, token } = await startServerWithSubscriber();
    await Promise.all(Array.from({ length: 10 }, () => server.postAction(token, 'reorder')));
    expect(await server.listEventActions()).toEqual(['reorder']);
  });
});

describe('customer isolation', () => {
  it('gives 404 to a customer without a subscription', async () => {
    const { server } = await startServerWithSubscriber();
    const response = await server.getSubscription(await server.signIn(OTHER_EMAIL));
    expect(response.status).toBe(404);
  });

  it.each(actionSchema.options)('ignores a subscriptionId sent with %s', async (action) => {
    const { server } = await startServerWithSubscriber();
    const response = await server.sendRequest('post', `/subscription/${action}`, {
      token: await server.signIn(OTHER_EMAIL),
      body: { subscriptionId: 'sub-1' },
    });
    expect(getErrorCode(response)).toBe('subscription_not_found');
  });

  it("changes only the caller's subscription", async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.putSubscription({ email: OTHER_EMAIL }, 'sub-2');
    const { body } = await server.postAction(await server.signIn(OTHER_EMAIL), 'cancel');
    expect(body).toMatchObject({ subscriptionId: 'sub-2', status: 'cancelled' });
    expect((await server.getSubscription(token)).body.status).toBe('active');
  });
});
