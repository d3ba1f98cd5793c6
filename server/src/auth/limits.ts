import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { ApiError } from '../errors';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

/** At most `maxCount` events in any period of `windowMs`. */
export interface WindowLimit {
  maxCount: number;
  windowMs: number;
}

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_ATTEMPTS_PER_CODE = 5;
export const SESSION_LIFETIME_MS = 90 * DAY_MS;
export const IP_WINDOW_MS = 15 * MINUTE_MS;

export const ADDRESS_LIMITS = {
  request: [
    { maxCount: 1, windowMs: MINUTE_MS },
    { maxCount: 5, windowMs: HOUR_MS },
  ],
  failure: [
    { maxCount: 10, windowMs: HOUR_MS },
    { maxCount: 20, windowMs: DAY_MS },
  ],
} satisfies Record<string, WindowLimit[]>;

export function createLimitError(
  code: 'rate_limited' | 'code_locked',
  retryAfterSeconds: number,
): ApiError {
  const reason = code === 'code_locked' ? 'Too many wrong tries.' : 'Too many requests.';
  const delay = formatDistanceStrict(retryAfterSeconds * SECOND_MS, 0, { roundingMethod: 'ceil' });
  return new ApiError(code, { message: `${reason} Try again in ${delay}.`, retryAfterSeconds });
}
