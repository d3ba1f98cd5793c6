import { ApiError, type ApiErrorCode } from '../../services/api/ApiError';
import { UserError } from '../errors';

/** An `ApiError` as the `UserError` that actions reject with. */
export class RequestError extends UserError {
  override name = 'RequestError';
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(cause: ApiError) {
    super(cause.message, { cause });
    this.code = cause.code;
    this.retryAfterSeconds = cause.retryAfterSeconds;
  }
}

export function throwRequestError(error: unknown): never {
  throw error instanceof ApiError ? new RequestError(error) : error;
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Whether the request got no response. */
export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'unreachable');
}
