import type { IRouter, RequestHandler } from 'express';

import { areSecretsEqual } from '../auth/secrets';
import type { Context } from '../context';
import { ApiError } from '../errors';
import {
  eventQuerySchema,
  sellerSubscriptionSchema,
  subscriptionParametersSchema,
} from './schemas';
import { getBearerToken } from '../http/bearerToken';
import { parseInput, parseJsonBody } from '../http/input';

export function registerSellerRoutes(router: IRouter, { config, seller }: Context): void {
  const requireApiKey: RequestHandler = (request, _response, next) => {
    if (!areSecretsEqual(getBearerToken(request) ?? '', config.sellerApiKey)) {
      throw new ApiError('unauthorized', { message: 'The seller API key is missing or invalid.' });
    }
    next();
  };

  router.put(
    '/seller/subscriptions/:subscriptionId',
    requireApiKey,
    parseJsonBody,
    (request, response) => {
      const { subscriptionId } = parseInput(subscriptionParametersSchema, request.params);
      const input = parseInput(sellerSubscriptionSchema, request.body);
      response.json(seller.putSubscription(subscriptionId, input));
    },
  );

  router.delete('/seller/subscriptions/:subscriptionId', requireApiKey, (request, response) => {
    const { subscriptionId } = parseInput(subscriptionParametersSchema, request.params);
    seller.deleteSubscription(subscriptionId);
    response.status(204).end();
  });

  router.get('/seller/events', requireApiKey, (request, response) => {
    response.json(seller.listEvents(parseInput(eventQuerySchema, request.query)));
  });
}
