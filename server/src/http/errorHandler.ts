import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { ApiError, ERROR_DEFINITIONS, type ErrorResponse } from '../errors';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // The body parser and the router mark a client's mistake with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('payload_too_large');
  return new ApiError(status >= 400 && status < 500 ? 'invalid_request' : 'internal_error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { code, message, retryAfterSeconds } = convertToApiError(error);
    if (code === 'internal_error') logger.error({ err: error }, 'unhandled error');
    if (code === 'unauthorized') response.setHeader('WWW-Authenticate', 'Bearer');
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response
      .status(ERROR_DEFINITIONS[code].status)
      .json({ error: { code, message, retryAfterSeconds } } satisfies ErrorResponse);
  };
}
