import type { Page } from '@playwright/test';

import {
  ApiError,
  createTimeoutError,
  createUnreachableError,
} from '../../src/services/api/ApiError';
import { createOnboardedStore } from '../../test/createTestStore';
import { TEST_EMAIL } from '../../test/fakes/FakeAuthService';
import { pressControl } from '../support/app';
import { openAppWithFakeApi } from '../support/fakeApi';
import type { Scenes } from '../support/scenes';

const LONG_EMAIL = 'a-rather-long-mailbox-name@a-long-company-name.example.com';

async function openSignIn(page: Page) {
  const store = await createOnboardedStore();
  await openAppWithFakeApi(page, store, '/sign-in');
  return store.services.auth;
}

async function submitEmail(page: Page, email: string, error: ApiError | null = null) {
  const auth = await openSignIn(page);
  auth.error = error;
  await page.getByLabel('Email address').fill(email);
  await pressControl(page, 'Email me a code');
  return auth;
}

async function enterCode(page: Page, code: string, error: ApiError | null = null) {
  const auth = await submitEmail(page, TEST_EMAIL);
  const field = page.getByLabel('Six-digit code');
  await field.waitFor();
  auth.error = error;
  await field.fill(code);
}

export const scenes: Scenes = {
  address: openSignIn,
  'invalid-address': (page) => submitEmail(page, 'ada@example'),
  unreachable: (page) => submitEmail(page, TEST_EMAIL, createUnreachableError()),
  'rate-limited': (page) =>
    submitEmail(page, LONG_EMAIL, new ApiError('rate_limited', 'Too many requests.', 2400)),
  code: (page) => enterCode(page, '482'),
  'wrong-code': (page) => enterCode(page, '123456'),
  expired: (page) =>
    enterCode(
      page,
      '123456',
      new ApiError('code_expired', 'That code has expired. Ask for a new one.'),
    ),
  locked: (page) =>
    enterCode(
      page,
      '123456',
      new ApiError('code_locked', 'Too many wrong tries. Try again in 1 hour.', 3600),
    ),
  slow: (page) => enterCode(page, '123456', createTimeoutError()),
};
