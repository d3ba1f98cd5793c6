import { createTestStore } from '../../test/createTestStore';
import { openApp, pressControl } from '../support/app';
import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  welcome: async (page) => openApp(page, await createTestStore()),
  target: async (page) => openApp(page, await createTestStore(), '/onboarding/target'),
  color: async (page) => openApp(page, await createTestStore(), '/onboarding/color'),
  capacity: async (page) => openApp(page, await createTestStore(), '/onboarding/capacity'),
  'capacity-error': async (page) => {
    await openApp(page, await createTestStore(), '/onboarding/capacity');
    await page.getByLabel('Bottle size').fill('9000');
    await pressControl(page, 'Continue');
  },
  safety: async (page) => openApp(page, await createTestStore(), '/onboarding/safety'),
};
