import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';

import { startDevServer } from '../dev/devServer';
import { createClient } from './support/client';
import { createDatabasePath, extractCode } from './support/environment';
import { spawnEntry } from './support/serverProcess';

async function startDevServerWithClient(databasePath = ':memory:') {
  let mailText = '';
  const server = await startDevServer({
    port: 0,
    host: '127.0.0.1',
    databasePath,
    onMail: (mail) => (mailText = mail.text),
  });
  onTestFinished(server.close);
  return { ...server, ...createClient(server.url, { getLatestCode: () => extractCode(mailText) }) };
}

it.each(['active', 'paused', 'cancelled'])('seeds %s@example.com', async (status) => {
  const server = await startDevServerWithClient();
  const token = await server.signIn(`${status}@example.com`);
  expect((await server.getSubscription(token)).body.status).toBe(status);
});

it('keeps sessions and changes across a restart', async () => {
  const databasePath = createDatabasePath();
  const server = await startDevServerWithClient(databasePath);
  const token = await server.signIn('active@example.com');
  await server.postAction(token, 'pause');
  await server.close();
  const restartedServer = await startDevServerWithClient(databasePath);
  expect((await restartedServer.getSubscription(token)).body.status).toBe('paused');
});

it('returns a valid seller API key', async () => {
  const { sendRequest, sellerApiKey } = await startDevServerWithClient();
  expect((await sendRequest('get', '/seller/events', { token: sellerApiKey })).status).toBe(200);
});

it('allows a CORS preflight from the browser preview', async () => {
  const { url } = await startDevServerWithClient();
  const response = await supertest(url).options('/subscription/skip').set({
    Origin: 'http://localhost:8081',
    'Access-Control-Request-Method': 'POST',
    'Access-Control-Request-Headers': 'authorization,idempotency-key',
  });
  expect(response.headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization,idempotency-key',
  });
});

it('prints a usable sign-in code when run as a process', async () => {
  const environment = { PORT: '0', HOST: '127.0.0.1', DATABASE_PATH: ':memory:' };
  const { waitForOutput } = spawnEntry('dev/main.ts', environment);
  const request = supertest(await waitForOutput(/^Tawny server listening on (\S+)\n/m));
  const email = 'active@example.com';
  await request.post('/auth/request-code').send({ email });
  const code = await waitForOutput(
    /^--- mail ---\nTo: active@example\.com\nSubject: .+\n\nYour Tawny sign-in code is (\d{6})$/m,
  );
  expect((await request.post('/auth/verify').send({ email, code })).status).toBe(200);
});
