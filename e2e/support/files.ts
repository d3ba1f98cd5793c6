import type { Page } from '@playwright/test';

import { pressControl } from './app';

/** Gives the open import sheet a file that holds `text`. */
export async function chooseBackupFile(page: Page, text: string) {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a file');
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'tawny-backup-2027-06-10.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
