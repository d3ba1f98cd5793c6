import type { Page } from '@playwright/test';

import { createOnboardedStore } from '../../test/createTestStore';
import { openApp, pressControl, runDevCommand } from '../support/app';
import type { Scenes } from '../support/scenes';

async function openHealth(page: Page) {
  await openApp(page, await createOnboardedStore(), '/health');
}

async function connectHealth(page: Page, devCommand: string) {
  await openHealth(page);
  await runDevCommand(page, devCommand);
  await pressControl(page, 'Connect to Apple Health');
}

export const scenes: Scenes = {
  'not-connected': openHealth,
  connected: (page) => connectHealth(page, 'Health allowed'),
  denied: (page) => connectHealth(page, 'Health denied'),
  unavailable: (page) => connectHealth(page, 'Health unavailable'),
};
