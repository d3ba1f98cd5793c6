import supertest, { type Response } from 'supertest';
import { expect } from 'vitest';

import { assertResponseMatchesContract } from './contract';
import { SELLER_API_KEY, type Mailbox } from './environment';
import type { SellerSubscription } from '../../src/seller/schemas';

export const EMAIL = 'ada@example.com';
export const OTHER_EMAIL = 'bea@example.com';

export type Method = 'get' | 'post' | 'put' | 'delete';

interface RequestOptions {
  token?: string;
  body?: object | string;
  headers?: Record<string, string>;
}

export function getErrorCode(response: Response): string | undefined {
  return response.body.error?.code;
}

/** An API client that checks every response against openapi.json. */
export function createClient(url: string, mailbox: Pick<Mailbox, 'getLatestCode'>) {
  async function sendRequest(method: Method, path: string, options: RequestOptions = {}) {
    const request = supertest(url)
      [method](path)
      .type('json')
      .set(options.headers ?? {});
    if (options.token) request.auth(options.token, { type: 'bearer' });
    const response = await request.send(options.body);
    assertResponseMatchesContract(method, path, response);
    return response;
  }

  function requestCode(email = EMAIL, headers?: Record<string, string>) {
    return sendRequest('post', '/auth/request-code', { body: { email }, headers });
  }

  function verifyCode(code = mailbox.getLatestCode(), email = EMAIL) {
    return sendRequest('post', '/auth/verify', { body: { email, code } });
  }

  function getEventPage(query = '') {
    return sendRequest('get', `/seller/events${query}`, { token: SELLER_API_KEY });
  }

  return {
    sendRequest,
    requestCode,
    verifyCode,
    getEventPage,

    async signIn(email = EMAIL): Promise<string> {
      await requestCode(email);
      const response = await verifyCode(mailbox.getLatestCode(), email);
      expect(response.status).toBe(200);
      return response.body.token;
    },

    /** Sends `attemptCount` concurrent verifications, each with an incorrect code. */
    verifyIncorrectCodes(attemptCount: number, email = EMAIL) {
      const code = mailbox.getLatestCode() === '000000' ? '000001' : '000000';
      return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(code, email)));
    },

    getSubscription(token: string) {
      return sendRequest('get', '/subscription', { token });
    },

    postAction(token: string, action: string, idempotencyKey?: string) {
      const headers =
        idempotencyKey === undefined ? undefined : { 'Idempotency-Key': idempotencyKey };
      return sendRequest('post', `/subscription/${action}`, { token, headers });
    },

    putSubscription(
      overrides: Partial<Record<keyof SellerSubscription, unknown>> = {},
      subscriptionId = 'sub-1',
    ) {
      const defaults = {
        email: EMAIL,
        status: 'active',
        nextDelivery: '2027-06-20',
        intervalDays: 30,
      };
      return sendRequest('put', `/seller/subscriptions/${encodeURIComponent(subscriptionId)}`, {
        token: SELLER_API_KEY,
        body: { ...defaults, ...overrides },
      });
    },

    deleteSubscription(subscriptionId = 'sub-1') {
      const path = `/seller/subscriptions/${encodeURIComponent(subscriptionId)}`;
      return sendRequest('delete', path, { token: SELLER_API_KEY });
    },

    async listEventActions(): Promise<string[]> {
      const { body } = await getEventPage();
      return body.events.map((event: { action: string }) => event.action);
    },
  };
}
