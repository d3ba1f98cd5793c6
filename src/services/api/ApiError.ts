import type { components } from './schema';

type ServerError = components['schemas']['ErrorResponse']['error'];

/** `timeout` and `unreachable` mean that no answer came, so the request may have been applied. */
export type ApiErrorCode = ServerError['code'] | 'timeout' | 'unreachable';

/** A failed request. `message` is written for the user. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createTimeoutError(): ApiError {
  return new ApiError('timeout', 'That took too long. Try again.');
}

export function createUnreachableError(): ApiError {
  return new ApiError('unreachable', 'We couldn’t connect. Check your connection and try again.');
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Please sign in again.');
}
