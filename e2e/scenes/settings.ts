import type { Page } from '@playwright/test';

import { createOnboardedStore, createTestStore } from '../../test/createTestStore';
import { TEST_CODE } from '../../test/fakes/FakeAuthService';
import { exportText } from '../../test/state/backup';
import {
  createSampleStore,
  findVisibleText,
  openApp,
  pressControl,
  runDevCommand,
} from '../support/app';
import { chooseBackupFile } from '../support/files';
import type { Scenes } from '../support/scenes';

const LONG_EMAIL = 'a-rather-long-mailbox-name@correspondence.example.com';

async function openSettings(page: Page, isSyncEnabled = true) {
  await openApp(page, await createOnboardedStore({ isSyncEnabled }), '/settings');
}

/** Every request to the server fails, as it does offline. */
async function openSignedIn(page: Page) {
  const store = await createOnboardedStore();
  await store.actions.signIn(LONG_EMAIL, TEST_CODE);
  await page.route(/\/(subscription|account)$/, (route) => route.abort());
  await openApp(page, store, '/settings');
}

function scrollToText(page: Page, text: string) {
  return findVisibleText(page, text).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
}

async function showCloudFailure(page: Page, devCommand: string) {
  await openSettings(page);
  await runDevCommand(page, devCommand);
  await scrollToText(page, 'Your log is safe');
}

async function previewFile(page: Page, text: string) {
  await openSettings(page);
  await pressControl(page, /^Import a backup/);
  await chooseBackupFile(page, text);
  await findVisibleText(page, 'Choose another file').waitFor();
}

export const scenes: Scenes = {
  'signed-out': async (page) => openApp(page, await createSampleStore(), '/settings'),
  'signed-in': async (page) => {
    await openSignedIn(page);
    await scrollToText(page, 'Sign out');
  },
  'widget-help': async (page) => {
    await openSettings(page);
    await pressControl(page, /^Add a widget/);
  },
  'reminder-refused': async (page) => {
    await openSettings(page);
    await runDevCommand(page, 'Refuse notifications');
    await pressControl(page, 'Nightly reminder', 'switch');
    await pressControl(page, /^Reminder time/);
    await scrollToText(page, 'Notifications are off');
  },
  'sync-off': (page) => openSettings(page, false),
  'sync-unavailable': (page) => showCloudFailure(page, 'Cloud unavailable'),
  'sync-full': (page) => showCloudFailure(page, 'Cloud full'),
  'sync-paused': async (page) => {
    await openSettings(page);
    await runDevCommand(page, 'Change account');
    await pressControl(page, 'Not now');
    await scrollToText(page, 'If you carry on');
  },
  'disconnect-health': async (page) => {
    const store = await createOnboardedStore();
    await store.actions.connectHealth();
    await openApp(page, store, '/settings');
    await pressControl(page, /^Disconnect/);
  },
  'delete-account': async (page) => {
    await openSignedIn(page);
    await pressControl(page, 'Delete account');
  },
  'delete-account-offline': async (page) => {
    await openSignedIn(page);
    await pressControl(page, 'Delete account');
    await findVisibleText(page, 'Delete your account?').waitFor();
    await pressControl(page, 'Delete account');
    await page.getByRole('status').waitFor();
  },
  'delete-all': async (page) => {
    await openSettings(page);
    await pressControl(page, 'Delete all data');
  },
  restore: async (page) => {
    await openApp(page, await createTestStore());
    await pressControl(page, 'Restore from a backup');
  },
  'import-preview': async (page) =>
    previewFile(page, await exportText(await createSampleStore(3653))),
  'import-error': (page) => previewFile(page, 'night,drops'),
  privacy: async (page) => openApp(page, await createTestStore(), '/privacy'),
};
