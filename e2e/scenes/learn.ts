import type { Page } from '@playwright/test';

import { createOnboardedStore } from '../../test/createTestStore';
import { openApp, pressControl } from '../support/app';
import type { Scenes } from '../support/scenes';

async function openPath(page: Page, path: string) {
  await openApp(page, await createOnboardedStore(), path);
}

async function searchGuides(page: Page, query: string) {
  await openPath(page, '/learn');
  await page.getByRole('searchbox').fill(query);
}

export const scenes: Scenes = {
  index: (page) => openPath(page, '/learn'),
  section: async (page) => {
    await openPath(page, '/learn');
    await pressControl(page, 'Ingredients', 'radio');
  },
  results: (page) => searchGuides(page, 'Swim color'),
  'no-results': (page) => searchGuides(page, 'a very long search about zebras and their stripes'),
  'article-steps': (page) => openPath(page, '/article/tonights-count'),
  'article-table': (page) => openPath(page, '/article/why-it-fades'),
  'article-unknown': (page) => openPath(page, '/article/unknown'),
};
