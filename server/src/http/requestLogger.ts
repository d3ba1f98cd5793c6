import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/**
 * Logs an allowlist of fields. The route pattern replaces the URL, so no text that a client
 * chooses reaches the log.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.headersSent ? response.statusCode : undefined,
          durationMs: Math.round(performance.now() - startedAt),
        },
        response.writableFinished ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
