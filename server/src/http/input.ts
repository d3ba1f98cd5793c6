import { json } from 'express';
import { z } from 'zod';

import { ApiError, ERROR_DEFINITIONS } from '../errors';

export const parseJsonBody = json({ limit: '4kb' });

export const emailSchema = z
  .string('Enter a valid email address.')
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email)
  .describe('An email address. It is trimmed and lower-cased before validation.');

/** Throws `invalid_request` with the message that `schema` declares for the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, {
    error: () => ERROR_DEFINITIONS.invalid_request.message,
  });
  if (result.success) return result.data;
  throw new ApiError('invalid_request', { message: result.error.issues[0]?.message });
}
