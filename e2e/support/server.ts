import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { test as base, expect } from './fixtures';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

export interface TestServer {
  url: string;
  sellerApiKey: string;
  /** Waits for the server's SMTP listener to receive a mail, and returns its code. */
  readSignInCode(): Promise<string>;
}

/** Adds `server`: the development server on an ephemeral loopback port, with a new database. */
export const test = base.extend<{ server: TestServer }>({
  server: async ({ page }, runTest) => {
    const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATABASE_PATH: ':memory:' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exitPromise = once(serverProcess, 'exit');
    let output = '';
    serverProcess.stdout.on('data', (chunk) => (output += chunk));

    async function waitForOutput(pattern: RegExp) {
      await expect.poll(() => output).toMatch(pattern);
      return pattern.exec(output)?.[1] ?? '';
    }

    try {
      await runTest({
        url: await waitForOutput(/listening on (\S+)\n/),
        sellerApiKey: await waitForOutput(/Seller API key: (\S+)\n/),
        readSignInCode: () => waitForOutput(/sign-in code is (\d{6})/),
      });
    } finally {
      // The app retries failed requests, so it must stop before the port is released.
      await page.close();
      serverProcess.kill();
      await exitPromise;
    }
  },
});
