import createClient from 'openapi-fetch';

import { ApiError, createUnauthorizedError } from './ApiError';
import {
  CodeResponseSchema,
  EmptyResponseSchema,
  SessionSchema,
  SubscriptionSchema,
} from './responseSchemas';
import type { paths } from './schema';
import { sendRequest } from './sendRequest';
import type { AuthService, Subscription, SubscriptionAction, SubscriptionService } from './types';
import type { TokenStore } from '../tokenStore';

export interface ApiConfig {
  apiUrl: string;
  webAccountUrl: string;
}

interface ApiServices {
  auth: AuthService;
  subscription: SubscriptionService;
}

function createAuthHeaders(token: string | null): Record<string, string> {
  if (token === null) throw createUnauthorizedError();
  return { Authorization: `Bearer ${token}` };
}

export function createApiServices(config: ApiConfig, tokenStore: TokenStore): ApiServices {
  const client = createClient<paths>({ baseUrl: config.apiUrl });

  async function readAuthHeaders(): Promise<Record<string, string>> {
    return createAuthHeaders(await tokenStore.getToken());
  }

  function applyAction(action: SubscriptionAction, idempotencyKey: string): Promise<Subscription> {
    const params = { path: { action }, header: { 'Idempotency-Key': idempotencyKey } };
    return sendRequest(SubscriptionSchema, async (signal) =>
      client.POST('/subscription/{action}', { params, headers: await readAuthHeaders(), signal }),
    );
  }

  const auth: AuthService = {
    requestCode: (email) =>
      sendRequest(CodeResponseSchema, (signal) =>
        client.POST('/auth/request-code', { body: { email }, signal }),
      ),
    verifyCode: (email, code) =>
      sendRequest(SessionSchema, (signal) =>
        client.POST('/auth/verify', { body: { email, code }, signal }),
      ),
    signOut: (token) =>
      sendRequest(EmptyResponseSchema, (signal) =>
        client.POST('/auth/signout', { headers: createAuthHeaders(token), signal }),
      ),
    deleteAccount: () =>
      sendRequest(EmptyResponseSchema, async (signal) =>
        client.DELETE('/account', { headers: await readAuthHeaders(), signal }),
      ),
  };

  const subscription: SubscriptionService = {
    async getSubscription() {
      try {
        return await sendRequest(SubscriptionSchema, async (signal) =>
          client.GET('/subscription', { headers: await readAuthHeaders(), signal }),
        );
      } catch (error) {
        if (error instanceof ApiError && error.code === 'subscription_not_found') return null;
        throw error;
      }
    },
    skip: (idempotencyKey) => applyAction('skip', idempotencyKey),
    pause: (idempotencyKey) => applyAction('pause', idempotencyKey),
    resume: (idempotencyKey) => applyAction('resume', idempotencyKey),
    reorder: (idempotencyKey) => applyAction('reorder', idempotencyKey),
    cancel: (idempotencyKey) => applyAction('cancel', idempotencyKey),
    webAccountUrl: () => config.webAccountUrl,
  };

  return { auth, subscription };
}
