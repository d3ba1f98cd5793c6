import { createOnboardedStore } from '../../test/createTestStore';
import { openApp } from '../support/app';
import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  corrupt: async (page) => {
    const store = await createOnboardedStore();
    const { entries } = store.services.storage;
    for (const [key, value] of entries) entries.set(key, value.slice(0, -2));
    await openApp(page, store);
  },
};
