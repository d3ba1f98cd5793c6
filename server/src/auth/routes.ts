import type { IRouter } from 'express';

import type { Context } from '../context';
import { createIpLimiter } from './ipLimiter';
import { codeRequestSchema, verifyRequestSchema } from './schemas';
import { getBearerToken } from '../http/bearerToken';
import { parseInput, parseJsonBody } from '../http/input';

export function registerAuthRoutes(router: IRouter, { config, accounts, signIn }: Context): void {
  const limitCodeRequests = createIpLimiter(config.signInIpLimit);
  const limitVerifications = createIpLimiter(config.signInIpLimit);

  router.post('/auth/request-code', limitCodeRequests, parseJsonBody, async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    response.json(await signIn.requestCode(email));
  });

  router.post('/auth/verify', limitVerifications, parseJsonBody, (request, response) => {
    const { email, code } = parseInput(verifyRequestSchema, request.body);
    response.json(signIn.verifyCode(email, code));
  });

  router.post('/auth/signout', (request, response) => {
    accounts.revokeSession(accounts.requireSession(getBearerToken(request)));
    response.status(204).end();
  });

  router.delete('/account', (request, response) => {
    accounts.deleteAccount(accounts.requireSession(getBearerToken(request)).userId);
    response.status(204).end();
  });
}
