import { findVisibleText, openApp, pressControl, runDevCommand } from './support/app';
import { expect, test } from './support/fixtures';
import { createOnboardedStore } from '../test/createTestStore';

test.beforeEach(async ({ page }) => openApp(page, await createOnboardedStore({ targetDepth: 2 })));

test('loads ten years of sample history', async ({ page }) => {
  await runDevCommand(page, 'Ten years');
  await pressControl(page, 'Replace');

  await expect(findVisibleText(page, 'target 3.0')).toBeVisible();
});

test('logs tonight from the widget stand-in', async ({ page }) => {
  await runDevCommand(page, 'Tap widget');

  await expect(findVisibleText(page, 'Logged for Thursday night')).toBeVisible();
});
