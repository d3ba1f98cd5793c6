import type { Page } from '@playwright/test';

import { findVisibleText, openApp, pressControl } from './support/app';
import { expect } from './support/fixtures';
import { test, type TestServer } from './support/server';
import { PREVIEW_TOKEN_KEY } from '../dev/browser/previewSettings';
import { createTestServices } from '../test/createTestServices';
import { createOnboardedStore } from '../test/createTestStore';

function requestServer(server: TestServer, method: string, path: string, token: string | null) {
  return fetch(server.url + path, { method, headers: { Authorization: `Bearer ${token}` } });
}

async function listAppliedActions(server: TestServer) {
  const response = await requestServer(server, 'GET', '/seller/events', server.sellerApiKey);
  const { events }: { events: { action: string }[] } = await response.json();
  return events.map(({ action }) => action);
}

function readToken(page: Page) {
  return page.evaluate((key) => sessionStorage.getItem(key), PREVIEW_TOKEN_KEY);
}

async function confirmAction(page: Page, name: RegExp, confirmLabel: string, expectedText: string) {
  await pressControl(page, name);
  await pressControl(page, confirmLabel);
  await expect(findVisibleText(page, expectedText)).toBeVisible();
}

test.beforeEach(async ({ page, server }) => {
  const services = createTestServices();
  // The server dates its test subscribers from the real clock.
  services.clock.setNow(Date.now());
  await openApp(page, await createOnboardedStore({}, services), '/bottle', { apiUrl: server.url });

  await pressControl(page, /^Sign in for deliveries/);
  await page.getByLabel('Email address').fill('Active@Example.com');
  await pressControl(page, 'Email me a code');
  await page.getByLabel('Six-digit code').fill(await server.readSignInCode());
  await pressControl(page, /^Subscription, Active/);
});

test('signs in with an emailed code and runs every action', async ({ page, server }) => {
  await confirmAction(page, /^Skip this delivery/, 'Skip delivery', 'Delivery skipped');
  await confirmAction(page, /^Pause deliveries/, 'Pause', 'Deliveries paused');
  await confirmAction(page, /^Resume deliveries/, 'Resume', 'Deliveries resumed');
  await confirmAction(page, /^Reorder now/, 'Order a bottle', 'Extra bottle ordered');
  await confirmAction(
    page,
    /^Cancel subscription/,
    'Cancel subscription',
    'Subscription cancelled',
  );

  expect(await listAppliedActions(server)).toEqual([
    'skip',
    'pause',
    'resume',
    'reorder',
    'cancel',
  ]);
});

test('shows the message of a refusal', async ({ page }) => {
  await confirmAction(page, /^Reorder now/, 'Order a bottle', 'Extra bottle ordered');
  await confirmAction(page, /^Reorder now/, 'Order a bottle', 'in the last 24 hours');
});

test('applies a reorder once when it is retried after a lost response', async ({
  page,
  server,
}) => {
  await page.route(
    '**/subscription/reorder',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await confirmAction(page, /^Reorder now/, 'Order a bottle', 'We couldn’t confirm your order');

  await page.reload();
  await confirmAction(page, /^Try again/, 'Order a bottle', 'Extra bottle ordered');

  expect(await listAppliedActions(server)).toEqual(['reorder']);
});

test('asks for a new sign-in after the token is revoked', async ({ page, server }) => {
  await pressControl(page, /^Pause deliveries/);
  await requestServer(server, 'POST', '/auth/signout', await readToken(page));
  await pressControl(page, 'Pause');

  await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
  expect(await readToken(page)).toBeNull();
});
