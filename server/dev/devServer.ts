import cors from 'cors';
import express from 'express';

import { startSmtpListener, type MailHandler } from './smtpListener';
import { seedTestSubscribers } from './testSubscribers';
import { createApp } from '../src/app';
import { generateToken } from '../src/auth/secrets';
import { parseConfig } from '../src/config';
import { createContext } from '../src/context';
import { startServer } from '../src/server';

export interface DevServerOptions {
  /** 0 selects an ephemeral port. */
  port: number;
  /** Defaults to all interfaces. */
  host?: string;
  /** A file path, or `:memory:`. */
  databasePath: string;
  onMail: MailHandler;
}

export interface DevServer {
  url: string;
  sellerApiKey: string;
  close(): Promise<void>;
}

function formatUrl(host: string | undefined, port: number): string {
  if (!host || host === '0.0.0.0' || host === '::') return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** Starts the production app with random secrets, local SMTP, test subscribers and CORS. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const smtpListener = await startSmtpListener(options.onMail);
  try {
    const config = parseConfig({
      PORT: String(options.port),
      HOST: options.host,
      DATABASE_PATH: options.databasePath,
      SMTP_URL: smtpListener.url,
      MAIL_FROM: 'Tawny <hello@tawny.example>',
      AUTH_SECRET: generateToken(),
      SELLER_API_KEY: generateToken(),
      // Every sign-in of a browser test run comes from one IP address.
      SIGN_IN_IP_LIMIT: '1000',
      LOG_LEVEL: 'warn',
    });
    const context = createContext(config);
    seedTestSubscribers(context);
    const server = await startServer(express().use(cors(), createApp(context)), context);

    return {
      url: formatUrl(config.host, server.port),
      sellerApiKey: config.sellerApiKey,
      async close() {
        await server.close();
        await smtpListener.close();
      },
    };
  } catch (error) {
    await smtpListener.close();
    throw error;
  }
}
