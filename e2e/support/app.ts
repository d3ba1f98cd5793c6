import type { Page } from '@playwright/test';

import {
  PREVIEW_SETTINGS_KEY,
  PREVIEW_TOKEN_KEY,
  type PreviewSettings,
} from '../../dev/browser/previewSettings';
import { createSampleRecords } from '../../dev/sampleHistory';
import { createStoreWithRecords, TONIGHT, type TestStore } from '../../test/createTestStore';

const MENU_HANDLE = 'button[aria-label="Developer menu"]';

type Role = Parameters<Page['getByRole']>[0];

export function createSampleStore(nightCount = 92) {
  return createStoreWithRecords(createSampleRecords(nightCount, TONIGHT));
}

/** Opens the preview with the storage, token and time of `store`. A reload keeps later changes. */
export async function openApp(
  page: Page,
  { services }: TestStore,
  path = '/',
  settings: PreviewSettings = {},
) {
  const clockOffsetMs = services.clock.getNow().getTime() - Date.now();
  const token = await services.tokenStore.getToken();
  const localEntries = Object.fromEntries(services.storage.entries);
  const sessionEntries = {
    [PREVIEW_SETTINGS_KEY]: JSON.stringify({ clockOffsetMs, ...settings }),
    ...(token !== null && { [PREVIEW_TOKEN_KEY]: token }),
  };
  await page.addInitScript(
    (entries) => {
      if (sessionStorage.length > 0) return;
      Object.assign(localStorage, entries.localEntries);
      Object.assign(sessionStorage, entries.sessionEntries);
    },
    { localEntries, sessionEntries },
  );
  await page.goto(path);
  await page.addStyleTag({ content: `${MENU_HANDLE} { display: none }` });
  await page.getByRole('heading').first().waitFor();
}

/** Presses the topmost control with `name`: a sheet leaves the screen beneath it in the page. */
export async function pressControl(page: Page, name: string | RegExp, role: Role = 'button') {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export function findVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function runDevCommand(page: Page, label: string) {
  await page.locator(MENU_HANDLE).dispatchEvent('click');
  await pressControl(page, label);
}

export async function failStorageWrites(page: Page) {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage quota is exceeded.');
    };
  });
}
