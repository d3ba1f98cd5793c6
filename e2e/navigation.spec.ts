import { openApp, pressControl } from './support/app';
import { expect, test } from './support/fixtures';
import { createOnboardedStore } from '../test/createTestStore';

test('dragging a sheet down closes it', async ({ page }) => {
  await openApp(page, await createOnboardedStore());
  await pressControl(page, 'Back-fill');
  await page.getByRole('heading', { name: 'Back-fill a night' }).hover();
  await page.mouse.down();
  await page.mouse.move(100, 800, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Back stays on screen at the end of a long page', async ({ page }) => {
  await openApp(page, await createOnboardedStore(), '/settings');
  await page.getByRole('button', { name: 'Delete all data' }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('button', { name: 'Back', exact: true }).last()).toBeInViewport();
});

test('an unknown link opens Tonight', async ({ page }) => {
  await openApp(page, await createOnboardedStore(), '/no-such-screen');

  await expect(page.getByRole('button', { name: 'Log 8 drops' })).toBeVisible();
});
