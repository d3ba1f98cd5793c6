import type { IRouter } from 'express';

import type { Context } from '../context';
import { actionParametersSchema, idempotencyKeySchema } from './schemas';
import { getBearerToken } from '../http/bearerToken';
import { parseInput } from '../http/input';

export function registerSubscriptionRoutes(router: IRouter, context: Context): void {
  const { accounts, subscriptions } = context;

  router.get('/subscription', (request, response) => {
    const session = accounts.requireSession(getBearerToken(request));
    response.json(subscriptions.getSubscription(session));
  });

  router.post('/subscription/:action', (request, response) => {
    const session = accounts.requireSession(getBearerToken(request));
    const { action } = parseInput(actionParametersSchema, request.params);
    const idempotencyKey = parseInput(idempotencyKeySchema, request.get('Idempotency-Key'));
    response.json(subscriptions.applyAction(session, action, idempotencyKey));
  });
}
