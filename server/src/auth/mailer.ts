import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

import type { Config } from '../config';
import { ApiError } from '../errors';
import { MINUTE_MS, SECOND_MS } from '../time';
import { CODE_LIFETIME_MS } from './limits';

/** Applies to each step of the SMTP exchange. It is shorter than the app's request timeout. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface Mailer {
  /** Rejects with `mail_unavailable` unless the SMTP server accepts the message. */
  sendCode(email: string, code: string): Promise<void>;
}

export function createMailer({ smtpUrl, mailFrom }: Config, logger: Logger): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendCode(email, code) {
      try {
        await transport.sendMail({
          from: mailFrom,
          // The object form is never parsed as a list of recipients.
          to: { name: '', address: email },
          subject: 'Your Tawny sign-in code',
          text: [
            `Your Tawny sign-in code is ${code}`,
            `It works once, for the next ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
            'If you did not ask for it, you can ignore this email.',
          ].join('\n\n'),
        });
      } catch (error) {
        logger.error({ err: error }, 'SMTP delivery failed');
        throw new ApiError('mail_unavailable');
      }
    },
  };
}
