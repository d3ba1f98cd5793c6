import { createOnboardedStore } from '../../test/createTestStore';
import { findVisibleText, openApp } from '../support/app';
import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  corrupt: async (page) => {
    const store = await createOnboardedStore();
    const { entries } = store.services.storage;
    for (const [key, value] of entries) entries.set(key, value.slice(0, -2));
    await openApp(page, store);
  },
  'newer-version': async (page) => {
    const store = await createOnboardedStore();
    store.services.storage.entries.set('tawny.1.version', '999');
    await openApp(page, store);
    await findVisibleText(page, /newer version/).waitFor();
  },
  'read-failure': async (page) => {
    await page.addInitScript(() => {
      Storage.prototype.key = () => {
        throw new Error('Simulated read failure.');
      };
    });
    await openApp(page, await createOnboardedStore());
    await findVisibleText(page, /didn’t answer/).waitFor();
  },
  'render-error': async (page) => {
    await openApp(page, await createOnboardedStore(), '/learn');
    // The search calls `normalize` while rendering. React logs the error that it catches.
    await page.evaluate(() => {
      console.error = () => {};
      Object.assign(String.prototype, { normalize: undefined });
    });
    await page.getByPlaceholder('Search guides').fill('swim');
    await findVisibleText(page, 'Something went wrong').waitFor();
  },
};
