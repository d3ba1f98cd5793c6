import { fileURLToPath } from 'node:url';

import { startDevServer } from './devServer';
import type { Mail } from './smtpListener';
import { TEST_SUBSCRIBERS } from './testSubscribers';
import { closeOnSignal } from '../src/server';

// Tests that spawn this entry parse its output, so the formats are an interface.

function printMail({ to, subject, text }: Mail): void {
  console.log(`--- mail ---\nTo: ${to}\nSubject: ${subject}\n\n${text}\n--- end of mail ---`);
}

const server = await startDevServer({
  port: Number(process.env.PORT || 4000),
  host: process.env.HOST,
  databasePath: process.env.DATABASE_PATH || fileURLToPath(new URL('dev.sqlite', import.meta.url)),
  onMail: printMail,
});
closeOnSignal(server);

console.log(
  [
    'Test subscribers (any other address has no subscription; sign-in codes are printed here):',
    ...TEST_SUBSCRIBERS.map(({ email }) => `  ${email}`),
    `Seller API key: ${server.sellerApiKey}`,
    `Tawny server listening on ${server.url}`,
  ].join('\n'),
);
