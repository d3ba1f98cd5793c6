import type { Page } from '@playwright/test';

export const PHONES = {
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

type Phone = (typeof PHONES)['regular'];

/** Long enough for a change of size or theme to be laid out. Scenes run with reduced motion. */
const LAYOUT_DELAY_MS = 250;

/** How much taller the viewport must be to show the screen's whole content. */
function measureScrollOverflow(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

export function waitForLayout(page: Page) {
  return page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function resizePage(page: Page, width: number, height: number) {
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
}

/** Returns a function that sets the page's size, safe-area insets and colour scheme. */
export async function createDisplaySetter(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async function setDisplay(
    { width, height, insets }: Phone,
    colorScheme: 'light' | 'dark',
    { isFullLength = false } = {},
  ) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await resizePage(page, width, height);
    if (isFullLength) await resizePage(page, width, height + (await measureScrollOverflow(page)));
  };
}
