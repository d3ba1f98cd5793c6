import createClient from 'openapi-fetch';

import { ApiError } from './ApiError';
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
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function createApiServices(config: ApiConfig, tokenStore: TokenStore): ApiServices {
  const client = createClient<paths>({ baseUrl: config.apiUrl });

  async function applyAction(
    action: SubscriptionAction,
    idempotencyKey: string,
  ): Promise<Subscription> {
    const headers = createAuthHeaders(await tokenStore.getToken());
    const params = { path: { action }, header: { 'Idempotency-Key': idempotencyKey } };
    return sendRequest((signal) =>
      client.POST('/subscription/{action}', { params, headers, signal }),
    );
  }

  const auth: AuthService = {
    requestCode: (email) =>
      sendRequest((signal) => client.POST('/auth/request-code', { body: { email }, signal })),
    verifyCode: (email, code) =>
      sendRequest((signal) => client.POST('/auth/verify', { body: { email, code }, signal })),
    async signOut(token) {
      const headers = createAuthHeaders(token);
      await sendRequest((signal) => client.POST('/auth/signout', { headers, signal }));
    },
    async deleteAccount() {
      const headers = createAuthHeaders(await tokenStore.getToken());
      await sendRequest((signal) => client.DELETE('/account', { headers, signal }));
    },
  };

  const subscription: SubscriptionService = {
    async getSubscription() {
      const headers = createAuthHeaders(await tokenStore.getToken());
      try {
        return await sendRequest((signal) => client.GET('/subscription', { headers, signal }));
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
