import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  /** The envelope recipients, separated by commas. */
  to: string;
  subject: string;
  text: string;
}

/** A handler that throws makes the listener reject the message. */
export type MailHandler = (mail: Mail) => unknown;

export interface SmtpListener {
  url: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on an ephemeral loopback port. It relays nothing. */
export async function startSmtpListener(onMail: MailHandler): Promise<SmtpListener> {
  async function receiveMail(stream: Readable, to: string): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    await onMail({ to, subject, text: text.trim() });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map((recipient) => recipient.address).join(', ');
      receiveMail(stream, to).then(() => callback(), callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
