import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { openApp, pressControl } from './support/app';
import { createDisplaySetter, PHONES } from './support/display';
import { expect, test } from './support/fixtures';
import { applyFontScale, listClippedText } from './support/fontScale';
import { listScenes } from './support/scenes';
import { MIN_TOUCH_SIZE } from '../src/constants/layout';
import { createOnboardedStore } from '../test/createTestStore';

const CONTROLS = 'button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=slider]';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
          .map((control) => control.ariaLabel),
      MIN_TOUCH_SIZE,
    );
}

for (const { name, openScene } of listScenes()) {
  test(`${name} is accessible`, async ({ page }) => {
    const setDisplay = await createDisplaySetter(page);
    await setDisplay(PHONES.regular, 'light');
    await openScene(page);

    for (const colorScheme of ['light', 'dark'] as const) {
      await setDisplay(PHONES.regular, colorScheme, { isFullLength: true });
      expect.soft(await listSeriousViolations(page), colorScheme).toEqual([]);
    }

    await setDisplay(PHONES.small, 'light');
    expect.soft(await listSmallControls(page), 'small controls').toEqual([]);
    await applyFontScale(page, 2);
    expect(await listClippedText(page), 'clipped text').toEqual([]);
  });
}

test('Log is reachable at 320 pt with doubled text and a count of 12', async ({ page }) => {
  await page.setViewportSize(PHONES.small);
  await openApp(page, await createOnboardedStore({ targetDepth: 4 }));
  await applyFontScale(page, 2);
  await pressControl(page, 'Log 12 drops');

  await expect(page.getByRole('button', { name: 'Tonight, 12 drops' })).toBeAttached();
});
