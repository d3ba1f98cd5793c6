import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'code_incorrect',
    'code_expired',
    'unauthorized',
    'not_found',
    'subscription_not_found',
    'action_not_allowed',
    'reorder_too_soon',
    'idempotency_key_reused',
    'subscription_conflict',
    'payload_too_large',
    'code_locked',
    'rate_limited',
    'internal_error',
    'mail_unavailable',
  ])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().describe('A sentence that the app can show.'),
      retryAfterSeconds: z.int().positive().optional().describe('Set when waiting will help.'),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const ERROR_DEFINITIONS: Record<ErrorCode, { status: number; message: string }> = {
  invalid_request: { status: 400, message: 'We couldn’t read that request.' },
  code_incorrect: { status: 400, message: 'That code isn’t right. Check it and try again.' },
  code_expired: { status: 400, message: 'That code has expired. Ask for a new one.' },
  unauthorized: { status: 401, message: 'Please sign in again.' },
  not_found: { status: 404, message: 'We couldn’t find what you asked for.' },
  subscription_not_found: {
    status: 404,
    message: 'There’s no subscription for this email address.',
  },
  action_not_allowed: { status: 409, message: 'That change can’t be made to your subscription.' },
  reorder_too_soon: {
    status: 409,
    message: 'You’ve already ordered an extra bottle in the last 24 hours.',
  },
  idempotency_key_reused: {
    status: 409,
    message: 'That request was already used for a different change. Please start again.',
  },
  subscription_conflict: {
    status: 409,
    message: 'This email address already has another subscription that is not cancelled.',
  },
  payload_too_large: { status: 413, message: 'That request is too large.' },
  code_locked: { status: 429, message: 'Too many wrong tries. Ask for a new code.' },
  rate_limited: { status: 429, message: 'Too many requests. Please try again later.' },
  internal_error: { status: 500, message: 'Something went wrong on our side. Please try again.' },
  mail_unavailable: {
    status: 503,
    message: 'We couldn’t send your code. Check the address and try again.',
  },
};

/** An expected failure, sent to the client in the shape of `errorResponseSchema`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, details: { message?: string; retryAfterSeconds?: number } = {}) {
    super(details.message ?? ERROR_DEFINITIONS[code].message);
    this.code = code;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}
