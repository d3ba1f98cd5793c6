import { FakeHealthService } from '../../dev/FakeHealthService';
import { createOnboardedStore, TONIGHT } from '../../test/createTestStore';
import { createSampleStore, failStorageWrites, openApp, pressControl } from '../support/app';
import type { Scenes } from '../support/scenes';

async function createStoreWithHabits() {
  const store = await createOnboardedStore();
  store.services.health.workouts = new FakeHealthService(store.services.clock).workouts;
  await store.actions.connectHealth();
  await store.actions.addHabit({ date: TONIGHT, type: 'hotShower' });
  await store.actions.addHabit({ date: '2026-09-30', type: 'exfoliation' });
  return store;
}

export const scenes: Scenes = {
  empty: async (page) => openApp(page, await createOnboardedStore(), '/habits'),
  list: async (page) => openApp(page, await createStoreWithHabits(), '/habits'),
  'ten-years': async (page) => {
    await openApp(page, await createSampleStore(3653), '/habits');
    await pressControl(page, 'Add exfoliation');
  },
  'save-error': async (page) => {
    await openApp(page, await createOnboardedStore(), '/habits');
    await failStorageWrites(page);
    await pressControl(page, 'Add swim');
  },
  'earlier-day': async (page) => {
    await openApp(page, await createOnboardedStore(), '/habits');
    await pressControl(page, 'Add for an earlier day');
  },
  'edit-imported': async (page) => {
    await openApp(page, await createStoreWithHabits(), '/habits');
    await pressControl(page, /^Swim, From Apple Health/);
  },
  unknown: async (page) => openApp(page, await createOnboardedStore(), '/habit?habitId=unknown'),
};
