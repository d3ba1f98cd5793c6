import type { Page, Request } from '@playwright/test';

import { openApp } from './app';
import { ApiError } from '../../src/services/api/ApiError';
import type { SubscriptionAction } from '../../src/state';
import type { TestServices } from '../../test/createTestServices';
import type { TestStore } from '../../test/createTestStore';

const API_PATH = '/fake-api';

async function callFakeService({ auth, subscription }: TestServices, request: Request) {
  const endpoint = request.url().split('/').at(-1);
  const body = request.postDataJSON();
  if (endpoint === 'request-code') return auth.requestCode(body.email);
  if (endpoint === 'verify') return auth.verifyCode(body.email, body.code);
  if (endpoint !== 'subscription') {
    return subscription[endpoint as SubscriptionAction](request.headers()['idempotency-key'] ?? '');
  }
  const result = await subscription.getSubscription();
  if (!result) throw new ApiError('subscription_not_found', 'There’s no subscription.');
  return result;
}

/** Like `openApp`, with the fake services of `store` answering the page's API requests. */
export async function openAppWithFakeApi(page: Page, store: TestStore, path: string) {
  await page.route(`**${API_PATH}/**`, (route, request) =>
    callFakeService(store.services, request).then(
      (json) => route.fulfill({ json }),
      ({ code, message, retryAfterSeconds }: ApiError) =>
        route.fulfill({ status: 400, json: { error: { code, message, retryAfterSeconds } } }),
    ),
  );
  await openApp(page, store, path, { apiUrl: API_PATH });
}
