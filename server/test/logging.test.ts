import supertest from 'supertest';
import { expect, it } from 'vitest';

import { serializeError } from '../src/logger';
import { EMAIL } from './support/client';
import { SELLER_API_KEY } from './support/environment';
import { startServerWithSubscriber, startTestServer } from './support/testServer';

it('logs the method, route pattern and status of a request', async () => {
  const { server, token } = await startServerWithSubscriber();
  await server.postAction(token, 'resume');
  await server.close();
  expect(server.logLines.at(-1)).toContain(
    '"method":"POST","route":"/subscription/:action","status":409',
  );
});

it('logs no token, key, code or address', async () => {
  const { server, token } = await startServerWithSubscriber();
  await server.sendRequest('get', `/subscription?email=${EMAIL}`, { token });
  await server.sendRequest('post', '/auth/verify', { body: `{"email":${EMAIL}}` });
  await supertest(server.url).get(`/${EMAIL}`);
  await server.close();

  const log = server.logLines.join('');
  expect(server.logLines).toHaveLength(6);
  for (const value of [token, SELLER_API_KEY, EMAIL, '127.0.0.1']) expect(log).not.toContain(value);
  expect(log).not.toMatch(new RegExp(`\\b${server.mailbox.getLatestCode()}\\b`));
});

it('logs an SMTP rejection without the address that it quotes', async () => {
  const server = await startTestServer();
  server.mailbox.onMail.mockRejectedValueOnce(new Error(`mailbox ${EMAIL} is full`));
  await server.requestCode();
  expect(server.logLines[0]).toContain('"code":"EMESSAGE","responseCode":450');
  expect(server.logLines.join('')).not.toContain(EMAIL);
});

it('serializes stack frames but no line of a multi-line error message', () => {
  const serialized = JSON.stringify(serializeError(new Error(`failed\n    at ${EMAIL}`)));
  expect(serialized).toContain('logging.test.ts');
  expect(serialized).not.toContain(EMAIL);
});
