import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/time';
import { EMAIL, getErrorCode, OTHER_EMAIL } from './support/client';
import { createDatabasePath } from './support/environment';
import { startTestServer, type TestServer } from './support/testServer';

/** Fails five times on each of two codes, one minute apart. */
async function lockAddress(server: TestServer): Promise<void> {
  for (let index = 0; index < 2; index += 1) {
    server.advanceClock(MINUTE_MS);
    await server.requestCode();
    await server.verifyIncorrectCodes(5);
  }
}

describe('code requests per address', () => {
  it('must be 60 seconds apart', async () => {
    const server = await startTestServer();
    await server.requestCode();
    server.advanceClock(15 * SECOND_MS);
    const response = await server.requestCode(EMAIL.toUpperCase());
    expect(response.headers['retry-after']).toBe('45');
    expect(response.body.error).toEqual({
      code: 'rate_limited',
      message: 'Too many requests. Try again in 45 seconds.',
      retryAfterSeconds: 45,
    });
  });

  it('are limited to five in any hour', async () => {
    const server = await startTestServer();
    for (let index = 0; index < 5; index += 1) {
      expect((await server.requestCode()).status).toBe(200);
      server.advanceClock(MINUTE_MS);
    }
    expect((await server.requestCode()).body.error.retryAfterSeconds).toBe(55 * 60);
    server.advanceClock(55 * MINUTE_MS);
    expect((await server.requestCode()).status).toBe(200);
  });

  it('send one mail when concurrent', async () => {
    const server = await startTestServer();
    await Promise.all(Array.from({ length: 10 }, () => server.requestCode()));
    expect(server.mailbox.onMail).toHaveBeenCalledOnce();
  });

  it('stay limited after account deletion', async () => {
    const server = await startTestServer();
    await server.sendRequest('delete', '/account', { token: await server.signIn() });
    expect(getErrorCode(await server.requestCode())).toBe('rate_limited');
  });
});

describe('failures per address', () => {
  it('allow a new code after one locked code', async () => {
    const server = await startTestServer();
    await server.requestCode();
    await server.verifyIncorrectCodes(15);
    server.advanceClock(MINUTE_MS);
    await expect(server.signIn()).resolves.toBeTypeOf('string');
  });

  it('lock verification and code requests at ten, across resends', async () => {
    const server = await startTestServer();
    await lockAddress(server);
    const expectedError = {
      code: 'code_locked',
      message: 'Too many wrong tries. Try again in 59 minutes.',
      retryAfterSeconds: 59 * 60,
    };
    expect((await server.verifyCode()).body.error).toEqual(expectedError);
    expect((await server.requestCode()).body.error).toEqual(expectedError);
  });

  it('stop locking the address after an hour', async () => {
    const server = await startTestServer();
    await lockAddress(server);
    server.advanceClock(HOUR_MS);
    await expect(server.signIn()).resolves.toBeTypeOf('string');
  });

  it('lock the address for the rest of 24 hours at twenty', async () => {
    const server = await startTestServer();
    await lockAddress(server);
    server.advanceClock(HOUR_MS);
    await lockAddress(server);
    expect((await server.requestCode()).body.error.message).toContain('23 hours');
  });

  it('do not lock another address', async () => {
    const server = await startTestServer();
    await lockAddress(server);
    await expect(server.signIn(OTHER_EMAIL)).resolves.toBeTypeOf('string');
  });

  it('survive a restart', async () => {
    const environment = { DATABASE_PATH: createDatabasePath() };
    const server = await startTestServer(environment);
    await lockAddress(server);
    await server.close();
    const restartedServer = await startTestServer(environment);
    expect(getErrorCode(await restartedServer.requestCode())).toBe('code_locked');
  });
});

describe('the limit per IP address', () => {
  it('applies to code requests across email addresses', async () => {
    const server = await startTestServer({ SIGN_IN_IP_LIMIT: '1' });
    await server.requestCode();
    expect((await server.requestCode(OTHER_EMAIL)).body.error).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    });
  });

  it('counts verifications separately from code requests', async () => {
    const server = await startTestServer({ SIGN_IN_IP_LIMIT: '1' });
    await server.signIn();
    expect(getErrorCode(await server.verifyCode('123456', OTHER_EMAIL))).toBe('rate_limited');
  });

  it.each([
    ['1', 200],
    ['loopback', 200],
    ['192.0.2.0/24', 429],
  ])('with TRUST_PROXY=%s gives a second forwarded client %i', async (proxy, expectedStatus) => {
    const server = await startTestServer({ SIGN_IN_IP_LIMIT: '1', TRUST_PROXY: proxy });
    await server.requestCode(EMAIL, { 'X-Forwarded-For': '203.0.113.1' });
    const response = await server.requestCode(OTHER_EMAIL, { 'X-Forwarded-For': '203.0.113.2' });
    expect(response.status).toBe(expectedStatus);
  });
});
