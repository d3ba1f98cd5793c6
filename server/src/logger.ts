import { destination, pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config';

/**
 * Keeps an error's type, codes and stack frames. The message is dropped, because SMTP replies and
 * query errors quote email addresses and bound parameters.
 */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    responseCode: 'responseCode' in error ? error.responseCode : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
  };
}

export function createLogger(
  level: Config['logLevel'],
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, stream);
}
