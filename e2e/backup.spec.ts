import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createSampleStore, findVisibleText, openApp, pressControl } from './support/app';
import { chooseBackupFile } from './support/files';
import { expect, test } from './support/fixtures';

async function exportFile(page: Page, rowName: RegExp) {
  const downloadEvent = page.waitForEvent('download');
  await pressControl(page, rowName);
  const download = await downloadEvent;
  return readFile(await download.path(), 'utf8');
}

test('restores an exported backup from onboarding after all data is deleted', async ({ page }) => {
  await openApp(page, await createSampleStore());
  await pressControl(page, 'Settings');
  const expectedCsv = await exportFile(page, /^Export nights/);
  const backupText = await exportFile(page, /^Export a backup/);
  await pressControl(page, 'Delete all data');
  await pressControl(page, 'Delete everything');

  await pressControl(page, 'Restore from a backup');
  await chooseBackupFile(page, backupText);
  await expect(findVisibleText(page, /March 2027 to \d+ June 2027/)).toBeVisible();
  await pressControl(page, 'Import this backup');
  await expect(findVisibleText(page, 'Backup imported')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tonight', exact: true })).toBeVisible();

  await page.reload();
  await pressControl(page, 'Settings');
  expect(await exportFile(page, /^Export nights/)).toBe(expectedCsv);
});
