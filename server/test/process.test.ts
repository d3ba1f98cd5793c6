import supertest from 'supertest';
import { expect, it } from 'vitest';

import { createClient } from './support/client';
import {
  createDatabasePath,
  createEnvironment,
  startMailbox,
  type Mailbox,
} from './support/environment';
import { spawnEntry } from './support/serverProcess';

async function spawnServer(mailbox: Mailbox, databasePath = createDatabasePath()) {
  const environment = { ...createEnvironment(mailbox.url), DATABASE_PATH: databasePath };
  const serverProcess = spawnEntry('src/main.ts', environment);
  const url = `http://127.0.0.1:${await serverProcess.waitForOutput(/"port":(\d+),/)}`;
  return { ...serverProcess, ...createClient(url, mailbox), url };
}

it('exits with code 1, naming a missing variable', async () => {
  const mailbox = await startMailbox();
  const environment = { ...createEnvironment(mailbox.url), AUTH_SECRET: undefined };
  expect(await spawnEntry('src/main.ts', environment).exitResult).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Invalid configuration:\n  AUTH_SECRET is required\n'),
  });
});

it('keeps an acknowledged action, its event and its idempotency key after SIGKILL', async () => {
  const mailbox = await startMailbox();
  const databasePath = createDatabasePath();
  const server = await spawnServer(mailbox, databasePath);
  await server.putSubscription({ nextDelivery: '2900-06-20' });
  const token = await server.signIn();
  expect((await server.postAction(token, 'skip', 'key-1')).status).toBe(200);
  await server.sendSignal('SIGKILL');

  const restartedServer = await spawnServer(mailbox, databasePath);
  expect((await restartedServer.getSubscription(token)).body.nextDelivery).toBe('2900-07-20');
  await restartedServer.postAction(token, 'skip', 'key-1');
  expect(await restartedServer.listEventActions()).toEqual(['skip']);
});

it.each(['SIGTERM', 'SIGINT'] as const)('finishes an in-flight request on %s', async (signal) => {
  const mailbox = await startMailbox();
  const server = await spawnServer(mailbox);
  const isListening = () =>
    supertest(server.url)
      .get('/health')
      .then(
        () => true,
        () => false,
      );
  // The SMTP reply, and with it the request, is pending until the server has stopped listening.
  mailbox.onMail.mockImplementationOnce(async () => {
    void server.sendSignal(signal);
    await expect.poll(isListening, { timeout: 30_000 }).toBe(false);
  });

  expect((await server.requestCode()).status).toBe(200);
  expect((await server.exitResult).exitCode).toBe(0);
});
