import { describe, expect, it } from 'vitest';

import { idempotencyKeys, sessions, users } from '../src/database/schema';
import { DAY_MS, MINUTE_MS } from '../src/time';
import { OTHER_EMAIL } from './support/client';
import { SELLER_API_KEY } from './support/environment';
import { startServerWithSubscriber } from './support/testServer';

describe('a token', () => {
  it.each([
    ['get', '/subscription'],
    ['post', '/subscription/skip'],
    ['post', '/auth/signout'],
    ['delete', '/account'],
  ] as const)('is required for %s %s', async (method, path) => {
    const { server } = await startServerWithSubscriber();
    for (const token of [undefined, 'unknown', SELLER_API_KEY]) {
      const response = await server.sendRequest(method, path, { token });
      expect(response).toMatchObject({ status: 401, headers: { 'www-authenticate': 'Bearer' } });
    }
  });

  it('expires after 90 days', async () => {
    const { server, token } = await startServerWithSubscriber();
    server.advanceClock(90 * DAY_MS - 1);
    expect((await server.getSubscription(token)).status).toBe(200);
    server.advanceClock(1);
    expect((await server.getSubscription(token)).status).toBe(401);
  });

  it('is revoked at sign-out, without affecting another device', async () => {
    const { server, token } = await startServerWithSubscriber();
    server.advanceClock(MINUTE_MS);
    const otherToken = await server.signIn();
    expect((await server.sendRequest('post', '/auth/signout', { token })).status).toBe(204);
    expect((await server.getSubscription(token)).status).toBe(401);
    expect((await server.getSubscription(otherToken)).status).toBe(200);
  });
});

describe('DELETE /account', () => {
  it('removes the user with every session and idempotency key', async () => {
    const { server, token } = await startServerWithSubscriber();
    server.advanceClock(MINUTE_MS);
    await server.postAction(await server.signIn(), 'skip', 'key-1');
    expect((await server.sendRequest('delete', '/account', { token })).status).toBe(204);
    for (const table of [users, sessions, idempotencyKeys]) {
      expect(await server.context.database.$count(table)).toBe(0);
    }
  });

  it('does not cancel deliveries', async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.sendRequest('delete', '/account', { token });
    server.advanceClock(MINUTE_MS);
    expect((await server.getSubscription(await server.signIn())).body.status).toBe('active');
  });

  it('keeps the events that the seller has yet to read', async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.postAction(token, 'cancel');
    await server.sendRequest('delete', '/account', { token });
    expect(await server.listEventActions()).toEqual(['cancel']);
  });

  it('does not affect another account', async () => {
    const { server, token } = await startServerWithSubscriber();
    await server.sendRequest('delete', '/account', { token: await server.signIn(OTHER_EMAIL) });
    expect((await server.getSubscription(token)).status).toBe(200);
  });
});
