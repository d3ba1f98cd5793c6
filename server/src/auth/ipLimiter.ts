import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { createLimitError, IP_WINDOW_MS } from './limits';

export function createIpLimiter(limit: number): RequestHandler {
  return rateLimit({
    windowMs: IP_WINDOW_MS,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, response, next) => {
      const retryAfterSeconds = Math.max(1, Number(response.getHeader('Retry-After')));
      next(createLimitError('rate_limited', retryAfterSeconds));
    },
  });
}
