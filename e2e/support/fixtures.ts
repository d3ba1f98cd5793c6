import { test as base, expect } from '@playwright/test';

// Stores are seeded in Node, which must use the browser's time zone.
process.env.TZ = 'Europe/London';

/** The router's use of a prop that react-native-web deprecates, and a notice from Reanimated. */
const LIBRARY_WARNING = /props\.pointerEvents is deprecated|Reduced motion setting is enabled/;
/** react-native-svg's web build misspells this prop for the gauge's rotated group. */
const SVG_ORIGIN_WARNING = /^Invalid DOM property .* transform-origin transformOrigin$/;
/** Chromium logs every failed request, including those that a test causes. */
const REQUEST_FAILURE = /^Failed to load resource/;

/** Playwright's `test`, which also fails on any warning or error in the page's console. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const text = message.text();
      const isExpected =
        LIBRARY_WARNING.test(text) || SVG_ORIGIN_WARNING.test(text) || REQUEST_FAILURE.test(text);
      if (['warning', 'error'].includes(message.type()) && !isExpected) problems.push(text);
    });
    // Without Metro's sockets, an edit to a source file cannot reload the page during a test.
    await page.routeWebSocket(/./, () => {});
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
