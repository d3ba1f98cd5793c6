import type { Page } from '@playwright/test';

import { HABIT_TYPES, listDates } from '../../src/engine';
import { createOnboardedStore, logNights, TONIGHT } from '../../test/createTestStore';
import { createSampleStore, failStorageWrites, openApp, pressControl } from '../support/app';
import type { Scenes } from '../support/scenes';

async function openMirrorCheck(page: Page) {
  await openApp(page, await createSampleStore(), '/glow');
  await pressControl(page, 'Check against the mirror');
}

export const scenes: Scenes = {
  typical: async (page) => openApp(page, await createSampleStore(), '/glow'),
  'new-user': async (page) => openApp(page, await createOnboardedStore(), '/glow'),
  extreme: async (page) => {
    const store = await createOnboardedStore({ targetDepth: 4, initialLevel: 3 });
    await logNights(store, new Array(9).fill(12));
    for (const date of listDates(TONIGHT, 9)) {
      for (const type of HABIT_TYPES) await store.actions.addHabit({ date, type });
    }
    await openApp(page, store, '/glow');
  },
  'target-depth': async (page) => {
    await openApp(page, await createOnboardedStore({ targetDepth: 1 }), '/glow');
    await pressControl(page, /^Target depth/);
  },
  'mirror-check': openMirrorCheck,
  'mirror-check-error': async (page) => {
    await openMirrorCheck(page);
    await pressControl(page, /^2\.5/, 'radio');
    await pressControl(page, 'I used another tan or a remover', 'checkbox');
    await failStorageWrites(page);
    await pressControl(page, 'Save');
  },
};
