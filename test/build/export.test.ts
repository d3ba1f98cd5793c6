import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, readText, removeDirectory, runExpo } from './project';

const outputDirectory = createTemporaryDirectory();

/** Paths from the project root, such as `/src/engine/index.ts`. */
function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readText(bundleDirectory, fileName)).sources);
}

beforeAll(() => {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeArgs,
  ]);
}, 600_000);

afterAll(() => removeDirectory(outputDirectory));

describe.each([
  { platform: 'ios', foreignPackages: /react-native-(android-widget|health-connect)\// },
  {
    platform: 'android',
    foreignPackages: /react-native-(healthkit|cloud-storage)\/|apple-targets\//,
  },
])('the $platform bundle', ({ platform, foreignPackages }) => {
  it('holds the production services and the routes', () => {
    expect(listBundledModules(platform)).toEqual(
      expect.arrayContaining(['/src/services/createProductionServices.ts', '/app/_layout.tsx']),
    );
  });

  it('holds no development or test module', () => {
    const pattern = /^\/(dev|test|e2e|bench|server)\/|^\/(app|src)\/.*\.test\./;
    expect(listBundledModules(platform).filter((name) => pattern.test(name))).toEqual([]);
  });

  it('holds no library of the other platform', () => {
    expect(listBundledModules(platform).filter((name) => foreignPackages.test(name))).toEqual([]);
  });
});
