import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished, vi } from 'vitest';

import { startSmtpListener, type MailHandler } from '../../dev/smtpListener';

export const SELLER_API_KEY = 'test-seller-api-key-0123456789abcdef';

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'tawny-server-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function createDatabasePath(): string {
  return join(createTemporaryDirectory(), 'test.sqlite');
}

export function extractCode(text = ''): string {
  const code = text.match(/code is (\d{6})\b/)?.[1];
  if (!code) throw new Error('text contains no sign-in code');
  return code;
}

export async function startMailbox() {
  const onMail = vi.fn<MailHandler>();
  const { url, close } = await startSmtpListener(onMail);
  onTestFinished(close);
  return { url, close, onMail, getLatestCode: () => extractCode(onMail.mock.lastCall?.[0].text) };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

export function createEnvironment(smtpUrl: string) {
  return {
    PORT: '0',
    HOST: '127.0.0.1',
    DATABASE_PATH: ':memory:',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Tawny <hello@tawny.example>',
    AUTH_SECRET: 'test-auth-secret-0123456789abcdef',
    SELLER_API_KEY,
  };
}
