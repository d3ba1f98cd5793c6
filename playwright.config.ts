import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';

const PREVIEW_PORT = 8089;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'tests', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npx expo start dev --dev-client --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
