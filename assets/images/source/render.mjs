// Renders each SVG in this directory to a PNG in its parent directory. Needs ImageMagick.
// Usage: node assets/images/source/render.mjs [path to Chromium]
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const sourceDirectory = new URL('.', import.meta.url);
const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

for (const fileName of readdirSync(sourceDirectory).filter((name) => name.endsWith('.svg'))) {
  const outputUrl = new URL(`../${fileName.replace('.svg', '.png')}`, sourceDirectory);
  const outputPath = fileURLToPath(outputUrl);
  await page.goto(new URL(fileName, sourceDirectory).href);
  await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
  // Chromium dithers gradients, and the noise does not compress.
  execFileSync('convert', [outputPath, '-selective-blur', '3x3+1%', '-strip', outputPath]);
}
await browser.close();
