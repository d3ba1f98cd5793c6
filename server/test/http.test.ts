import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { EMAIL, getErrorCode } from './support/client';
import { SELLER_API_KEY } from './support/environment';
import { startServerWithSubscriber, startTestServer } from './support/testServer';

describe.each([
  ['post', '/auth/request-code'],
  ['post', '/auth/verify'],
  ['put', '/seller/subscriptions/sub-1'],
] as const)('%s %s', (method, path) => {
  it.each([
    ['a missing body', {}],
    ['truncated JSON', { body: '{"email":' }],
    ['null', { body: 'null' }],
    ['an array', { body: '[]' }],
    ['a field of the wrong type', { body: { email: [EMAIL] } }],
    ['plain text', { body: EMAIL, headers: { 'Content-Type': 'text/plain' } }],
    [
      'an unknown charset',
      { body: '{}', headers: { 'Content-Type': 'application/json; charset=x' } },
    ],
    ['corrupt gzip', { body: '{}', headers: { 'Content-Encoding': 'gzip' } }],
  ])('rejects %s', async (_description, options) => {
    const server = await startTestServer();
    const response = await server.sendRequest(method, path, { token: SELLER_API_KEY, ...options });
    expect(getErrorCode(response)).toBe('invalid_request');
  });

  it('rejects an oversized body', async () => {
    const server = await startTestServer();
    const body = { email: EMAIL, padding: 'x'.repeat(5000) };
    const response = await server.sendRequest(method, path, { token: SELLER_API_KEY, body });
    expect(response.status).toBe(413);
  });
});

it('rejects a malformed path parameter', async () => {
  const { server, token } = await startServerWithSubscriber();
  expect(getErrorCode(await server.postAction(token, '%E0%A4'))).toBe('invalid_request');
});

it('responds to an unknown route with the JSON error shape', async () => {
  const server = await startTestServer();
  expect(await supertest(server.url).get('/unknown')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found', message: expect.any(String) } },
  });
});

it('forbids caching and content sniffing', async () => {
  const { server, token } = await startServerWithSubscriber();
  expect((await server.getSubscription(token)).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

it('sends no CORS headers', async () => {
  const server = await startTestServer();
  const response = await supertest(server.url).get('/health').set('Origin', 'https://app.example');
  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});

describe('GET /health', () => {
  it('reports a readable database', async () => {
    const server = await startTestServer();
    expect((await server.sendRequest('get', '/health')).body).toEqual({ status: 'ok' });
  });

  it('reports an unreadable database without internal details', async () => {
    const server = await startTestServer();
    server.context.database.$client.close();
    expect((await server.sendRequest('get', '/health')).body.error).toEqual({
      code: 'internal_error',
      message: 'Something went wrong on our side. Please try again.',
    });
  });
});
