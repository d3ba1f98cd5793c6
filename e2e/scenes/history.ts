import { createOnboardedStore } from '../../test/createTestStore';
import { createSampleStore, openApp, pressControl } from '../support/app';
import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  'this-month': async (page) => openApp(page, await createSampleStore(), '/history'),
  'new-user': async (page) => openApp(page, await createOnboardedStore(), '/history'),
  'day-with-check': async (page) => {
    await openApp(page, await createSampleStore(), '/history');
    await pressControl(page, 'Previous month');
    await pressControl(page, /habits?, mirror check$/, 'radio');
  },
  'month-picker': async (page) => {
    await openApp(page, await createSampleStore(3653), '/history');
    await pressControl(page, /choose a month$/);
  },
};
