import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

/** Functions that each bring the app into one state worth seeing, by the state's name. */
export type Scenes = Record<string, (page: Page) => Promise<unknown>>;

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');

/** Lists the `scenes` that the files in e2e/scenes export. Each name starts with its file's. */
export function listScenes() {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENE_DIRECTORY).flatMap((fileName) => {
    const scenes: Scenes = loadModule(path.join(SCENE_DIRECTORY, fileName)).scenes;
    return Object.entries(scenes).map(([name, openScene]) => ({
      name: `${path.parse(fileName).name}-${name}`,
      openScene,
    }));
  });
}
