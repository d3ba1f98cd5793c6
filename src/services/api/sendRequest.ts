import * as v from 'valibot';

import {
  ApiError,
  createTimeoutError,
  createUnauthorizedError,
  createUnreachableError,
} from './ApiError';
import type { components } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

interface RequestResult<Data> {
  data?: Data;
  error?: Partial<components['schemas']['ErrorResponse']>;
  response: Response;
}

/**
 * Runs `request` with a timeout. Resolves to the response body, or rejects with an `ApiError`.
 * A proxy or a captive portal can answer with any status and body, which counts as unreachable.
 */
export async function sendRequest<Data>(
  schema: v.GenericSchema<Data>,
  request: (signal: AbortSignal) => Promise<RequestResult<NoInfer<Data>>>,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let result: RequestResult<Data>;
  try {
    result = await request(controller.signal);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // Expo's `fetch` does not name its abort error `AbortError`.
    throw controller.signal.aborted ? createTimeoutError() : createUnreachableError();
  } finally {
    clearTimeout(timer);
  }

  const body = v.safeParse(schema, result.data);
  if (result.response.ok && body.success) return body.output;
  const serverError = result.error?.error;
  if (typeof serverError?.message === 'string') {
    throw new ApiError(serverError.code, serverError.message, serverError.retryAfterSeconds);
  }
  throw result.response.status === 401 ? createUnauthorizedError() : createUnreachableError();
}
