import type { Page } from '@playwright/test';

import { createPlanStore, followCounts } from '../../test/createPlanStore';
import { advanceDays, createOnboardedStore, logNights } from '../../test/createTestStore';
import { createSampleStore, openApp, pressControl } from '../support/app';
import type { Scenes } from '../support/scenes';

async function openSixDayPlan(page: Page, followedNightCount: number, path = '/plan') {
  const store = await createPlanStore(6, 4, { targetDepth: 3, initialLevel: 2 });
  await followCounts(store, followedNightCount);
  await openApp(page, store, path);
}

export const scenes: Scenes = {
  upcoming: (page) => openSixDayPlan(page, 0),
  'event-day': (page) => openSixDayPlan(page, 6),
  done: (page) => openSixDayPlan(page, 8),
  empty: async (page) => openApp(page, await createOnboardedStore(), '/plan'),
  rebuilt: async (page) => {
    const store = await createPlanStore(8, 3);
    await followCounts(store, 1);
    await logNights(store, [1, null]);
    await openApp(page, store, '/plan');
  },
  'sixty-days-low-bottle': async (page) => {
    const store = await createPlanStore(60, 4, { capacityDrops: 40 });
    await followCounts(store, 9);
    await openApp(page, store, '/plan');
  },
  'too-pale': async (page) => {
    const store = await createPlanStore(5, 4);
    advanceDays(store, 3);
    await openApp(page, store, '/plan');
  },
  'too-dark': async (page) =>
    openApp(page, await createPlanStore(3, 1, { initialLevel: 3 }), '/plan'),
  editor: async (page) => openApp(page, await createSampleStore(), '/plan-editor'),
  'editor-unreachable': async (page) => {
    await openApp(page, await createPlanStore(3, 1, { initialLevel: 3 }), '/plan-editor');
    await pressControl(page, /^Date/);
  },
  'editor-too-soon': (page) => openSixDayPlan(page, 4, '/plan-editor'),
};
