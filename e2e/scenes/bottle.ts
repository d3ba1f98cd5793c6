import type { Page } from '@playwright/test';

import { createUnauthorizedError } from '../../src/services/api/ApiError';
import { createOnboardedStore, logNights } from '../../test/createTestStore';
import { signInStore } from '../../test/state/account';
import { createSampleStore, findVisibleText, openApp, pressControl } from '../support/app';
import { openAppWithFakeApi } from '../support/fakeApi';
import type { Scenes } from '../support/scenes';

async function createStoreWithRemaining(remainingDrops: number) {
  const store = await createSampleStore();
  await store.actions.adjustRemaining(remainingDrops);
  return store;
}

async function openAsSubscriber(page: Page, remainingDrops: number, serviceFields = {}) {
  const store = await signInStore(await createStoreWithRemaining(remainingDrops));
  Object.assign(store.services.subscription, serviceFields);
  await openAppWithFakeApi(page, store, '/bottle');
}

async function openAfterNights(page: Page, dropCounts: number[], capacityDrops = 600) {
  const store = await createOnboardedStore({ capacityDrops });
  await logNights(store, dropCounts);
  await openApp(page, store, '/bottle');
}

export const scenes: Scenes = {
  'first-night': (page) => openAfterNights(page, []),
  'no-usage': (page) => openAfterNights(page, [0, 0, 0]),
  largest: (page) => openAfterNights(page, [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0], 5000),
  low: async (page) => openApp(page, await createStoreWithRemaining(14), '/bottle'),
  empty: async (page) => openApp(page, await createStoreWithRemaining(0), '/bottle'),
  'too-early': (page) => openAsSubscriber(page, 372),
  'too-early-to-skip': (page) => openAsSubscriber(page, 75),
  'on-track': (page) => openAsSubscriber(page, 40),
  'too-late': (page) => openAsSubscriber(page, 12),
  offline: (page) => openAsSubscriber(page, 372, { isOffline: true }),
  'session-expired': async (page) => {
    await openAsSubscriber(page, 372, { refusal: createUnauthorizedError() });
    await findVisibleText(page, 'Please sign in again').waitFor();
  },
  'new-sheet': async (page) => {
    await openAfterNights(page, []);
    await pressControl(page, 'New bottle');
  },
  'adjust-sheet': async (page) => {
    await openAfterNights(page, []);
    await pressControl(page, 'Adjust remaining');
    await pressControl(page, /^50%/, 'radio');
  },
  'adjust-error': async (page) => {
    await openAfterNights(page, []);
    await pressControl(page, 'Adjust remaining');
    await page.getByLabel('Drops left').fill('900');
    await pressControl(page, 'Save');
  },
  'default-size-sheet': async (page) => {
    await openApp(page, await createOnboardedStore(), '/settings');
    await pressControl(page, /^Default bottle size/);
  },
};
