import type { Page } from '@playwright/test';

import type { FakeSubscriptionService } from '../../dev/FakeSubscriptionService';
import { ApiError } from '../../src/services/api/ApiError';
import { createOnboardedStore } from '../../test/createTestStore';
import { TEST_CODE, TEST_EMAIL } from '../../test/fakes/FakeAuthService';
import { createSignedInStore } from '../../test/state/account';
import { findVisibleText, openApp, pressControl } from '../support/app';
import { openAppWithFakeApi } from '../support/fakeApi';
import type { Scenes } from '../support/scenes';

type ServiceFields = Partial<FakeSubscriptionService>;

async function createStoreWithoutCache() {
  const store = await createOnboardedStore();
  await store.actions.signIn(TEST_EMAIL, TEST_CODE);
  return store;
}

async function openSubscription(
  page: Page,
  fields: ServiceFields,
  expectedText: string,
  createStore = createSignedInStore,
) {
  const store = await createStore();
  const service = Object.assign(store.services.subscription, fields);
  await openAppWithFakeApi(page, store, '/subscription');
  await findVisibleText(page, expectedText).waitFor();
  return service;
}

async function skipDelivery(page: Page, fields: ServiceFields, expectedText: string) {
  const service = await openSubscription(page, {}, 'Active');
  await pressControl(page, /^Skip this delivery/);
  Object.assign(service, fields);
  await pressControl(page, 'Skip delivery');
  await findVisibleText(page, expectedText).waitFor();
  return service;
}

export const scenes: Scenes = {
  active: (page) => openSubscription(page, { scheduleStartDate: '2027-09-22' }, '22 September'),
  paused: (page) => openSubscription(page, { status: 'paused' }, 'Paused'),
  cancelled: async (page) => {
    await openSubscription(page, { status: 'cancelled' }, 'Cancelled');
    await pressControl(page, /^Reorder now/);
    await pressControl(page, 'Order a bottle');
    await findVisibleText(page, 'You ordered').waitFor();
  },
  none: (page) => openSubscription(page, { status: null }, 'No subscription found'),
  loading: (page) =>
    openSubscription(page, { latencyMs: 9_000 }, 'One moment', createStoreWithoutCache),
  offline: (page) => openSubscription(page, { isOffline: true }, 'Offline'),
  'offline-uncached': (page) =>
    openSubscription(page, { isOffline: true }, 'Offline', createStoreWithoutCache),
  'server-error': (page) =>
    openSubscription(page, { refusal: new ApiError('internal_error', 'Failed.') }, 'can’t check'),
  refused: (page) => skipDelivery(page, { status: 'paused' }, 'already paused'),
  unconfirmed: (page) => skipDelivery(page, { shouldDropResponses: true }, 'couldn’t confirm'),
  recovered: async (page) => {
    const service = await skipDelivery(page, { shouldDropResponses: true }, 'couldn’t confirm');
    service.shouldDropResponses = false;
    await findVisibleText(page, 'went through').waitFor();
  },
  'signed-out': async (page) => openApp(page, await createOnboardedStore(), '/subscription'),
};
