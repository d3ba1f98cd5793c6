import type { Locator, Page } from '@playwright/test';

import { createSampleStore, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const DRAG_STEP_COUNT = 30;

async function openChart(page: Page) {
  await openApp(page, await createSampleStore(), '/glow');
  const chart = page.getByRole('slider', { name: /next two weeks/ });
  await chart.getByText('Today').waitFor();
  return chart;
}

function getCenter(locator: Locator) {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

async function dragFromCenter(chart: Locator, distanceX: number, distanceY: number) {
  const { x, y } = await getCenter(chart);
  const session = await chart.page().context().newCDPSession(chart.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const share = step / DRAG_STEP_COUNT;
    const touchPoints = [{ x: x + distanceX * share, y: y + distanceY * share }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a tap on the chart selects the day under it', async ({ page }) => {
  const chart = await openChart(page);
  await chart.getByText('Today').tap({ force: true });

  await expect(chart).toHaveAttribute('aria-valuetext', /^Today/);
});

test('a horizontal drag on the chart moves the selection', async ({ page }) => {
  const chart = await openChart(page);
  await dragFromCenter(chart, -150, 10);

  await expect(chart).toHaveAttribute('aria-valuetext', /^Today/);
});

test('a vertical drag on the chart scrolls the page and keeps the selection', async ({ page }) => {
  const chart = await openChart(page);
  const initialY = (await getCenter(chart)).y;
  await dragFromCenter(chart, 10, -150);

  await expect.poll(async () => (await getCenter(chart)).y).toBeLessThan(initialY - 100);
  await expect(chart).toHaveAttribute('aria-valuetext', /^Thursday 24 June/);
});
