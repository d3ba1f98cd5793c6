import express, { type Express } from 'express';
import helmet from 'helmet';

import { registerAuthRoutes } from './auth/routes';
import type { Context } from './context';
import { ApiError } from './errors';
import { registerHealthRoute } from './health';
import { createErrorHandler } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { registerSellerRoutes } from './seller/routes';
import { registerSubscriptionRoutes } from './subscriptions/routes';

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.config.trustProxy);
  app.disable('x-powered-by');
  // Every response is `no-store`, so no client could use an ETag.
  app.disable('etag');

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  registerSubscriptionRoutes(app, context);
  registerAuthRoutes(app, context);
  registerSellerRoutes(app, context);
  registerHealthRoute(app, context);

  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use(createErrorHandler(context.logger));
  return app;
}
