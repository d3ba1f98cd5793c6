import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Context } from './context';
import { purgeExpiredRows } from './database/purge';
import { HOUR_MS, SECOND_MS } from './time';

const PURGE_INTERVAL_MS = HOUR_MS;
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Stops listening, lets in-flight requests finish, then closes the database. Idempotent. */
  close(): Promise<void>;
}

export async function startServer(app: RequestListener, context: Context): Promise<RunningServer> {
  const { config, clock, database, logger } = context;
  const server = createServer(app).listen({ port: config.port, host: config.host });
  await once(server, 'listening');

  function runPurge(): void {
    try {
      purgeExpiredRows(database, clock());
    } catch (error) {
      logger.error({ err: error }, 'purge failed');
    }
  }
  runPurge();
  const purgeTimer = setInterval(runPurge, PURGE_INTERVAL_MS);

  async function stopServer(): Promise<void> {
    clearInterval(purgeTimer);
    // close() alone leaves a keep-alive connection open after its in-flight request finishes.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
    const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(shutdownTimer);
    database.$client.close();
  }

  let stopPromise: Promise<void> | undefined;
  return {
    port: (server.address() as AddressInfo).port,
    close: () => (stopPromise ??= stopServer()),
  };
}

export function closeOnSignal(server: Pick<RunningServer, 'close'>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
}
