import { createDisplaySetter, PHONES } from './support/display';
import { test } from './support/fixtures';
import { applyFontScale } from './support/fontScale';
import { listScenes } from './support/scenes';

for (const { name, openScene } of listScenes()) {
  test(name, async ({ page }) => {
    const setDisplay = await createDisplaySetter(page);
    await setDisplay(PHONES.regular, 'light');
    await openScene(page);

    for (const phone of Object.values(PHONES)) {
      for (const colorScheme of ['light', 'dark'] as const) {
        await setDisplay(phone, colorScheme);
        await page.screenshot({ path: `screenshots/${name}.${phone.width}.${colorScheme}.png` });
      }
    }

    await setDisplay(PHONES.regular, 'light', { isFullLength: true });
    await page.screenshot({ path: `screenshots/${name}.full.png`, scale: 'css' });

    await setDisplay(PHONES.small, 'light');
    await applyFontScale(page, 2);
    await setDisplay(PHONES.small, 'light', { isFullLength: true });
    await applyFontScale(page, 2);
    await page.screenshot({ path: `screenshots/${name}.large-text.png`, scale: 'css' });
  });
}
