import { createOnboardedStore, logNights } from '../../test/createTestStore';
import { createSampleStore, failStorageWrites, openApp, pressControl } from '../support/app';
import type { Scenes } from '../support/scenes';

async function createStoreAfterNights(dropCounts: (number | null)[], capacityDrops = 600) {
  const store = await createOnboardedStore({ targetDepth: 3, capacityDrops });
  await logNights(store, dropCounts);
  return store;
}

export const scenes: Scenes = {
  building: async (page) => {
    await openApp(page, await createStoreAfterNights([4, 0, 3, null, 2, 0]));
  },
  capped: async (page) => openApp(page, await createOnboardedStore({ targetDepth: 4 })),
  rest: async (page) =>
    openApp(page, await createOnboardedStore({ targetDepth: 2, initialLevel: 3 })),
  logged: async (page) => {
    await openApp(page, await createSampleStore());
    await pressControl(page, 'Exfoliate', 'checkbox');
    await pressControl(page, /^Log /);
    await page
      .getByRole('heading', { name: 'Tonight' })
      .evaluate((title) => title.scrollIntoView(false));
  },
  'missed-and-low': async (page) =>
    openApp(page, await createStoreAfterNights([12, 1, 2, null], 30)),
  'first-log': async (page) => {
    await openApp(page, await createOnboardedStore());
    await pressControl(page, /^Log /);
  },
  'after-break': async (page) =>
    openApp(page, await createStoreAfterNights([12, null, null, null, null, null])),
  'plan-and-check-due': async (page) => {
    const store = await createStoreAfterNights([12, 1, 2, 0, 2, 1, 2, 1]);
    await store.actions.savePlan({ eventDate: '2027-06-22', targetDepth: 4 });
    await openApp(page, store);
  },
  'save-error': async (page) => {
    await openApp(page, await createStoreAfterNights([12]));
    await failStorageWrites(page);
    await pressControl(page, /^Log /);
  },
  backfill: async (page) => {
    await openApp(page, await createOnboardedStore());
    await pressControl(page, 'Back-fill');
    await pressControl(page, 'Swim', 'checkbox');
  },
  'backfill-empty': async (page) => {
    await openApp(page, await createStoreAfterNights([8, 1, 1, 1, 1, 1, 1]));
    await pressControl(page, 'Back-fill');
  },
  'edit-night': async (page) => {
    await openApp(page, await createStoreAfterNights([8, 1]));
    await pressControl(page, 'Thursday 10 June, 8 drops');
  },
};
