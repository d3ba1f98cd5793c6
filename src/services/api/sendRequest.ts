import { ApiError } from './ApiError';
import type { components } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

interface RequestResult<Data> {
  data?: Data;
  /** A proxy can answer in place of the server, with any body. */
  error?: Partial<components['schemas']['ErrorResponse']>;
  response: Response;
}

function createUnreachableError(): ApiError {
  return new ApiError('unreachable', 'We couldn’t connect. Check your connection and try again.');
}

/** Runs `request` with a timeout. Resolves to the response body, or rejects with an `ApiError`. */
export async function sendRequest<Data>(
  request: (signal: AbortSignal) => Promise<RequestResult<Data>>,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let result: RequestResult<Data>;
  try {
    result = await request(controller.signal);
  } catch {
    throw controller.signal.aborted
      ? new ApiError('timeout', 'That took too long. Try again.')
      : createUnreachableError();
  } finally {
    clearTimeout(timer);
  }

  if (result.response.ok) return result.data as Data;
  const serverError = result.error?.error;
  if (!serverError?.code) throw createUnreachableError();
  throw new ApiError(serverError.code, serverError.message, serverError.retryAfterSeconds);
}
