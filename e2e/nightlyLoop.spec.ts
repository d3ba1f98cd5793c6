import { findVisibleText, openApp, pressControl, runDevCommand } from './support/app';
import { expect, test } from './support/fixtures';
import { createOnboardedStore, createTestStore } from '../test/createTestStore';

test('a new user onboards, logs, restarts and finds the log', async ({ page }) => {
  await openApp(page, await createTestStore());
  await pressControl(page, 'Get started');
  for (const title of [/How deep/, /How much self-tan/, /How many drops/]) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await pressControl(page, 'Continue');
  }
  await pressControl(page, /sunscreen/, 'checkbox');
  await pressControl(page, 'Show tonight’s drops');
  await pressControl(page, 'Log 8 drops');
  await expect(findVisibleText(page, '8 drops logged')).toBeVisible();

  await page.reload();

  await expect(findVisibleText(page, 'Logged for Thursday night')).toBeVisible();
});

test('a missed night is back-filled the next evening', async ({ page }) => {
  await openApp(page, await createOnboardedStore());
  await runDevCommand(page, '+1 day');
  await pressControl(page, 'Back-fill last night');
  await pressControl(page, 'Save Thursday night');

  await expect(page.getByRole('button', { name: 'Log 1 drop' })).toBeVisible();
});

test('Log is visible without scrolling at 375 x 667', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page, await createOnboardedStore());

  await expect(page.getByRole('button', { name: 'Log 8 drops' })).toBeInViewport({ ratio: 1 });
});
