import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'src', 'targets'];

export function createTemporaryDirectory(): string {
  return fs.mkdtempSync(path.join(os.tmpdir(), 'tawny-build-'));
}

export function removeDirectory(directory: string): void {
  fs.rmSync(directory, { recursive: true, force: true });
}

export function readText(...pathSegments: string[]): string {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

/** Runs the Expo CLI and returns its output. The error of a failed run includes its stderr. */
export function runExpo(
  args: string[],
  { cwd = PROJECT_ROOT, env = {} }: { cwd?: string; env?: Record<string, string> } = {},
): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin/expo'), args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      NODE_ENV: 'production',
      ...env,
    },
  });
}

/** Prebuild writes into the project, so it runs on a copy in `directory`. */
export function prebuildCopy(directory: string, platform: 'ios' | 'android'): void {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install', '--platform', platform], { cwd: directory });
}
