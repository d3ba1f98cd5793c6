import { onTestFinished } from 'vitest';

import { createClient } from './client';
import { createEnvironment, startMailbox } from './environment';
import { createApp } from '../../src/app';
import { parseConfig, type Environment } from '../../src/config';
import { createContext } from '../../src/context';
import type { SellerSubscription } from '../../src/seller/schemas';
import { startServer } from '../../src/server';

export const START_TIME = '2027-06-10T12:00:00.000Z';

/** Starts the server in this process, with real SMTP and a manual clock set to START_TIME. */
export async function startTestServer(overrides: Environment = {}) {
  const mailbox = await startMailbox();
  const logLines: string[] = [];
  let now = Date.parse(START_TIME);
  const context = createContext(parseConfig({ ...createEnvironment(mailbox.url), ...overrides }), {
    clock: () => now,
    logStream: { write: (line) => void logLines.push(line) },
  });
  const app = createApp(context);
  const { port, close } = await startServer(app, context);
  onTestFinished(close);
  const url = `http://127.0.0.1:${port}`;

  return {
    ...createClient(url, mailbox),
    app,
    url,
    context,
    mailbox,
    logLines,
    close,
    advanceClock(durationMs: number) {
      now += durationMs;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** By default the subscription is active, due on 2027-06-20 and repeats every 30 days. */
export async function startServerWithSubscriber(subscription: Partial<SellerSubscription> = {}) {
  const server = await startTestServer();
  await server.putSubscription(subscription);
  return { server, token: await server.signIn() };
}
